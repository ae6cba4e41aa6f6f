import { DATED_COLLECTION_NAMES } from '../../domain/document/collections';
import { createPageTable, listPages } from './pageTable';
import { getPageKey, getUnusedSlot, SLOTS } from './storageKeys';
import { probeKey } from './storageValues';

/** Page indexes read at a time. A batch without a page ends the scan; shorter gaps do not. */
const BATCH_PAGE_COUNT = 10;

function probeBatch(storage, rootKey, collectionName, startIndex) {
  const pages = Array.from({ length: BATCH_PAGE_COUNT }).flatMap((_, offset) =>
    SLOTS.map((slot) => ({ collectionName, pageIndex: startIndex + offset, slot })),
  );
  return Promise.all(
    pages.map(async (page) => ({ page, ...(await probeKey(storage, getPageKey(rootKey, page))) })),
  );
}

/**
 * Finds the pages that follow those of pageTable by trying their keys, since storage cannot list
 * keys. Resolves to { probes, isComplete }: a { page, key, text, hasFailed } for each key that
 * exists or could not be read, in ascending order, and whether the end of each collection was seen.
 */
export async function scanPages(storage, rootKey, pageTable = createPageTable()) {
  const probes = [];
  let isComplete = true;
  for (const collectionName of DATED_COLLECTION_NAMES) {
    let startIndex = pageTable[collectionName].length;
    let batch;
    do {
      batch = await probeBatch(storage, rootKey, collectionName, startIndex);
      probes.push(...batch.filter(({ text, hasFailed }) => text !== null || hasFailed));
      startIndex += BATCH_PAGE_COUNT;
    } while (batch.some(({ text }) => text !== null));
    isComplete &&= batch.some(({ hasFailed }) => !hasFailed);
  }
  return { probes, isComplete };
}

/** Resolves to each page key that may exist but is not in pageTable, in ascending order. */
export async function findUnlistedKeys(storage, rootKey, pageTable) {
  const { probes, isComplete } = await scanPages(storage, rootKey, pageTable);
  if (!isComplete) {
    throw new Error(`Could not scan the pages of ${rootKey}: reads are failing`);
  }
  const unusedSlotKeys = listPages(pageTable).map((page) =>
    getPageKey(rootKey, { ...page, slot: getUnusedSlot(page.slot) }),
  );
  return [...unusedSlotKeys, ...probes.map(({ key }) => key)];
}
