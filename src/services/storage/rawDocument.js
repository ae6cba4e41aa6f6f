/**
 * A raw document is a paged document as unparsed text, so that it can also be a damaged one:
 * { rootText, pages: [{ collectionName, pageIndex, slot, text }] }. A text is null when it is unreadable.
 */
import { DATED_COLLECTION_NAMES } from '../../domain/document/collections';
import { mapValues } from '../../utils/objects';
import { readPages, scanPages } from './pageScan';
import {
  buildRoot,
  createPageTable,
  listPages,
  parsePageTable,
  planPageTable,
  serializePage,
} from './pageTable';
import { getPageKey, getPagePath, parsePageKey } from './storageKeys';
import { parseValue, serializeValue } from './storageValues';

/** Without a root to list them, pages are found beyond a gap of up to this many. */
const MAX_GAP_PAGE_COUNT = 100;

export function createRawDocument(content) {
  const pageTable = planPageTable(content, createPageTable());
  const pages = listPages(pageTable).map((page) => ({ ...page, text: serializePage(page) }));
  return { rootText: serializeValue(buildRoot(content, pageTable)), pages };
}

/** Resolves to the raw document of rootText, with the pages that it lists or else all that exist. */
export async function readRawDocument(storage, rootKey, rootText) {
  const pageTable = parsePageTable(parseValue(rootText));
  const pages = pageTable
    ? await readPages(storage, rootKey, listPages(pageTable))
    : await scanPages(storage, rootKey, createPageTable(), MAX_GAP_PAGE_COUNT);
  return { rootText, pages };
}

/** Returns the table that the root lists, or else that the pages imply. A missing page has no text. */
export function getPageTable({ rootText, pages }) {
  const textsByPath = new Map(pages.map((page) => [getPagePath(page), page.text]));
  const pageTable = parsePageTable(parseValue(rootText)) ?? createPageTable(pages);
  return mapValues(pageTable, (sparsePages, collectionName) =>
    Array.from(sparsePages, (listedPage, pageIndex) => {
      const page = listedPage ?? { collectionName, pageIndex, slot: 'a' };
      return { ...page, text: textsByPath.get(getPagePath(page)) ?? null };
    }),
  );
}

/** Returns { [key]: text } for the root and each page that has a text. */
export function toStoredValues(rootKey, { rootText, pages }) {
  const entries = [
    [rootKey, rootText],
    ...pages.map((page) => [getPageKey(rootKey, page), page.text]),
  ];
  return Object.fromEntries(entries.filter(([, text]) => text !== null));
}

/** The inverse of toStoredValues. It ignores other keys, and values that are not strings. */
export function fromStoredValues(rootKey, storedValues) {
  const getText = (key) => (typeof storedValues[key] === 'string' ? storedValues[key] : null);
  const pages = Object.keys(storedValues)
    .map((key) => ({ ...parsePageKey(rootKey, key), text: getText(key) }))
    .filter(({ collectionName }) => DATED_COLLECTION_NAMES.includes(collectionName));
  return { rootText: getText(rootKey), pages };
}
