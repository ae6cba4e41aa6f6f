import { createRange } from '../../utils/arrays';
import { getPageKey, SLOTS } from './storageKeys';
import { settleRead } from './storageValues';

/** Resolves to each of pages that exists or could not be read, with its `text` and `hasFailed`. */
export async function readPages(storage, rootKey, pages) {
  const results = await Promise.all(
    pages.map(async (page) => ({
      ...page,
      ...(await settleRead(storage.get(getPageKey(rootKey, page)))),
    })),
  );
  return results.filter(({ text, hasFailed }) => text !== null || hasFailed);
}

/**
 * Like readPages, for the pages that follow those of pageTable, in ascending order. Storage cannot list
 * its keys, so they are tried batchPageCount indexes at a time, until a batch has no page.
 */
export async function scanPages(storage, rootKey, pageTable, batchPageCount = 10) {
  async function scanCollection(collectionName, startIndex) {
    const candidates = createRange(startIndex, batchPageCount).flatMap((pageIndex) =>
      SLOTS.map((slot) => ({ collectionName, pageIndex, slot })),
    );
    const pages = await readPages(storage, rootKey, candidates);
    if (pages.every(({ hasFailed }) => hasFailed)) return pages;
    return [...pages, ...(await scanCollection(collectionName, startIndex + batchPageCount))];
  }

  const pagesByCollection = await Promise.all(
    Object.entries(pageTable).map(([name, pages]) => scanCollection(name, pages.length)),
  );
  return pagesByCollection.flat();
}

/** Descending, so that an interruption leaves no gap that hides the rest from the next scan. */
export async function removePages(storage, rootKey, ascendingPages) {
  for (const page of [...ascendingPages].reverse()) {
    await storage.remove(getPageKey(rootKey, page));
  }
}
