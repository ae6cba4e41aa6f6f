/**
 * A page table maps the name of each dated collection to its pages, in order. A page is
 * { collectionName, pageIndex, slot, writtenLength, records }; records is absent until the page has
 * been read. The root stores the table as pageSlots, one letter a page: { treatments: 'aab' }, and as
 * pageLengths, which schemaVersion 1 lacks: { 'treatments/0/a': 121034 }.
 */
import { z } from 'zod';

import { DATED_COLLECTION_NAMES } from '../../domain/document/collections';
import { mapValues } from '../../utils/objects';
import { getPagePath, getUnusedSlot } from './storageKeys';
import { serializeValue } from './storageValues';

export const PAGE_RECORD_COUNT = 200;

const rootSchema = z.object({
  meta: z.object({}),
  pageSlots: z
    .partialRecord(z.enum(DATED_COLLECTION_NAMES), z.string().regex(/^[ab]+$/))
    .default({}),
  pageLengths: z.record(z.string(), z.int()).default({}),
});

/** Returns the table that holds each of pages at its pageIndex. */
export function createPageTable(pages = []) {
  const pageTable = Object.fromEntries(DATED_COLLECTION_NAMES.map((name) => [name, []]));
  for (const page of pages) {
    pageTable[page.collectionName][page.pageIndex] = page;
  }
  return pageTable;
}

/** Returns the table that root lists, or null when root is malformed. */
export function parsePageTable(root) {
  const { pageSlots, pageLengths } = rootSchema.safeParse(root).data ?? {};
  if (!pageSlots) return null;
  const pages = Object.entries(pageSlots).flatMap(([collectionName, slots]) =>
    [...slots].map((slot, pageIndex) => ({ collectionName, pageIndex, slot })),
  );
  return createPageTable(
    pages.map((page) => ({ ...page, writtenLength: pageLengths[getPagePath(page)] })),
  );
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
function hasSamePage(storedRecords, records, startIndex) {
  const endIndex = startIndex + PAGE_RECORD_COUNT;
  for (let index = startIndex; index < endIndex; index++) {
    if (storedRecords[index] !== records[index]) return false;
  }
  return true;
}

/**
 * Returns the table for content. It shares the pages that are as in storedContent; a changed one gets
 * its unused slot.
 */
export function planPageTable(content, storedPageTable, storedContent = {}) {
  return mapValues(storedPageTable, (storedPages, collectionName) => {
    const records = content[collectionName] ?? [];
    const storedRecords = storedContent[collectionName] ?? [];
    if (records === storedRecords) return storedPages;

    const pageCount = Math.floor(records.length / PAGE_RECORD_COUNT);
    return Array.from({ length: pageCount }, (_, pageIndex) => {
      const storedPage = storedPages[pageIndex];
      const startIndex = pageIndex * PAGE_RECORD_COUNT;
      if (storedPage && hasSamePage(storedRecords, records, startIndex)) return storedPage;
      return {
        collectionName,
        pageIndex,
        slot: getUnusedSlot(storedPage?.slot),
        records: records.slice(startIndex, startIndex + PAGE_RECORD_COUNT),
      };
    });
  });
}

/** Returns the text of page, and sets the writtenLength that buildRoot stores. */
export function serializePage(page) {
  const text = serializeValue(page.records);
  page.writtenLength = text.length;
  return text;
}

/**
 * Checks the text of page and the records read from it. A cut can leave valid JSON, but not its length.
 * A checksum would cost more than parsing, since Hermes has no JIT.
 */
export function isPageIntact(page, { text, records }) {
  const hasWrittenLength = page.writtenLength === undefined || page.writtenLength === text?.length;
  return hasWrittenLength && Array.isArray(records) && records.length === PAGE_RECORD_COUNT;
}

function listPagedCollections(pageTable) {
  return Object.entries(pageTable).filter(([, pages]) => pages.length > 0);
}

/** Returns content without the records that are in pages, and with pageTable if it has any. */
export function buildRoot(content, pageTable) {
  const pagedCollections = listPagedCollections(pageTable);
  if (pagedCollections.length === 0) return content;

  const root = { ...content, pageSlots: {}, pageLengths: {} };
  for (const [collectionName, pages] of pagedCollections) {
    root[collectionName] = content[collectionName].slice(pages.length * PAGE_RECORD_COUNT);
    root.pageSlots[collectionName] = pages.map(({ slot }) => slot).join('');
    for (const page of pages) root.pageLengths[getPagePath(page)] = page.writtenLength;
  }
  return root;
}

/** The inverse of buildRoot. Throws when the root lacks the remainder of a paged collection. */
export function assembleContent(root, pageTable) {
  const { pageSlots, pageLengths, ...content } = root;
  for (const [collectionName, pages] of listPagedCollections(pageTable)) {
    if (!Array.isArray(root[collectionName])) {
      throw new TypeError(`root.${collectionName} must be an array`);
    }
    content[collectionName] = [].concat(...pages.map((page) => page.records), root[collectionName]);
  }
  return content;
}
