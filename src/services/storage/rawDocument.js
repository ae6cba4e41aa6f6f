/**
 * A raw document is a paged document as unparsed text, so that it can also be a damaged one:
 * { rootText, pages: [{ collectionName, pageIndex, slot, text }] }. A text is null when it is unreadable.
 * A location is { rootKey, collectionNames }, where collectionNames are the collections to page.
 */
import { mapValues } from '../../utils/objects';
import { readPages, scanPages } from './pageScan';
import { buildRoot, createPageTable, listPages, parsePageTable, planPageTable } from './pageTable';
import { getPageKey, parsePageKey } from './storageKeys';
import { parseValue, serializeValue } from './storageValues';

/** Without a root to list them, pages are found beyond a gap of up to this many. */
const MAX_GAP_PAGE_COUNT = 100;

export function createRawDocument(collectionNames, content) {
  const pageTable = planPageTable(content, createPageTable(collectionNames));
  return {
    rootText: serializeValue(buildRoot(content, pageTable)),
    pages: listPages(pageTable).map((page) => ({ ...page, text: serializeValue(page.records) })),
  };
}

/** Resolves to the raw document of rootText, with the pages that it lists or else all that exist. */
export async function readRawDocument(storage, { rootKey, collectionNames }, rootText) {
  const pageTable = parsePageTable(collectionNames, parseValue(rootText));
  const pages = pageTable
    ? await readPages(storage, rootKey, listPages(pageTable))
    : await scanPages(storage, rootKey, createPageTable(collectionNames), MAX_GAP_PAGE_COUNT);
  return { rootText, pages };
}

/** Returns the table that the root lists, or else that the pages imply. A missing page has no text. */
export function getPageTable(collectionNames, { rootText, pages }) {
  const textsByKey = new Map(pages.map((page) => [getPageKey('', page), page.text]));
  const pageTable =
    parsePageTable(collectionNames, parseValue(rootText)) ??
    createPageTable(collectionNames, pages);
  return mapValues(pageTable, (sparsePages, collectionName) =>
    Array.from(sparsePages, ({ slot = 'a' } = {}, pageIndex) => {
      const page = { collectionName, pageIndex, slot };
      return { ...page, text: textsByKey.get(getPageKey('', page)) ?? null };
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
export function fromStoredValues({ rootKey, collectionNames }, storedValues) {
  const getText = (key) => (typeof storedValues[key] === 'string' ? storedValues[key] : null);
  const pages = Object.keys(storedValues)
    .map((key) => ({ ...parsePageKey(rootKey, key), text: getText(key) }))
    .filter(({ collectionName }) => collectionNames.includes(collectionName));
  return { rootText: getText(rootKey), pages };
}
