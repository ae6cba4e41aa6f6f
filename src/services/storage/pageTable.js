/**
 * A page table maps the name of a paged collection to its pages, in order. A page is
 * { collectionName, pageIndex, slot, records }; records is absent until the page has been read.
 * In the root, the table is stored as pageSlots, one letter a page: { treatments: 'aab' }.
 */
import { z } from 'zod';

import { mapValues } from '../../utils/objects';
import { getUnusedSlot } from './storageKeys';

export const PAGE_RECORD_COUNT = 200;

const rootSchema = z.object({
  meta: z.object({}),
  pageSlots: z.record(z.string(), z.string().regex(/^[ab]+$/)).default({}),
});

/** Returns the table of collectionNames that holds each of pages at its pageIndex. */
export function createPageTable(collectionNames, pages = []) {
  const pageTable = Object.fromEntries(collectionNames.map((name) => [name, []]));
  for (const page of pages) {
    pageTable[page.collectionName][page.pageIndex] = page;
  }
  return pageTable;
}

/** Returns the table that root lists, or null when root is malformed. */
export function parsePageTable(collectionNames, root) {
  const pageSlots = rootSchema.safeParse(root).data?.pageSlots;
  if (!pageSlots || !Object.keys(pageSlots).every((name) => collectionNames.includes(name))) {
    return null;
  }
  const pages = Object.entries(pageSlots).flatMap(([collectionName, slots]) =>
    [...slots].map((slot, pageIndex) => ({ collectionName, pageIndex, slot })),
  );
  return createPageTable(collectionNames, pages);
}

export function listPages(pageTable) {
  return Object.values(pageTable).flat();
}

/** Returns the pages of pageTable that otherPageTable does not share. */
export function subtractPages(pageTable, otherPageTable) {
  return listPages(pageTable).filter(
    (page) => otherPageTable[page.collectionName][page.pageIndex] !== page,
  );
}

// Records are immutable, so identity is equality. A save runs this on every page, and
// without a JIT a plain loop is several times faster than every().
function hasSameRecords(pageRecords, records, startIndex) {
  const recordCount = pageRecords.length;
  for (let index = 0; index < recordCount; index += 1) {
    if (pageRecords[index] !== records[startIndex + index]) {
      return false;
    }
  }
  return true;
}

/** Returns the table for content. It shares unchanged pages; a changed one gets its unused slot. */
export function planPageTable(content, storedPageTable) {
  return mapValues(storedPageTable, (storedPages, collectionName) => {
    const records = content[collectionName] ?? [];
    const pageCount = Math.floor(records.length / PAGE_RECORD_COUNT);
    return Array.from({ length: pageCount }, (_, pageIndex) => {
      const storedPage = storedPages[pageIndex];
      const startIndex = pageIndex * PAGE_RECORD_COUNT;
      if (storedPage?.records && hasSameRecords(storedPage.records, records, startIndex)) {
        return storedPage;
      }
      return {
        collectionName,
        pageIndex,
        slot: getUnusedSlot(storedPage?.slot),
        records: records.slice(startIndex, startIndex + PAGE_RECORD_COUNT),
      };
    });
  });
}

function listPagedCollections(pageTable) {
  return Object.entries(pageTable).filter(([, pages]) => pages.length > 0);
}

/** Returns content without the records that are in pages, and with pageSlots if there are any. */
export function buildRoot(content, pageTable) {
  const root = { ...content, pageSlots: undefined };
  for (const [collectionName, pages] of listPagedCollections(pageTable)) {
    root[collectionName] = content[collectionName].slice(pages.length * PAGE_RECORD_COUNT);
    root.pageSlots = {
      ...root.pageSlots,
      [collectionName]: pages.map(({ slot }) => slot).join(''),
    };
  }
  return root;
}

/** The inverse of buildRoot. Throws when a page or the root's remainder is incomplete. */
export function assembleContent(root, pageTable) {
  const { pageSlots, ...content } = root;
  for (const [collectionName, pages] of listPagedCollections(pageTable)) {
    const recordsByPage = pages.map((page) => page.records);
    const arePagesFull = recordsByPage.every(
      (records) => Array.isArray(records) && records.length === PAGE_RECORD_COUNT,
    );
    if (!arePagesFull || !Array.isArray(root[collectionName])) {
      throw new TypeError(
        `${collectionName} does not match pageSlots (${pageSlots[collectionName]})`,
      );
    }
    content[collectionName] = [].concat(...recordsByPage, root[collectionName]);
  }
  return content;
}
