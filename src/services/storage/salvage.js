// A salvage is whatever can be read of a document, not yet validated: the first argument of
// recoverDocument.
import { COLLECTION_NAMES, COLLECTIONS } from '../../domain/document/collections';
import { concatBy } from '../../utils/arrays';
import { pickKeys } from '../../utils/objects';
import { isPageIntact, PAGE_RECORD_COUNT } from './pageTable';
import { fromStoredValues, getPageTable } from './rawDocument';
import { salvageArray, salvageObject } from './salvageJson';
import { APP_DATA_KEY, COPY_KEYS } from './storageKeys';
import { parseValue } from './storageValues';

/** Reads a backup or a root. text may be null. */
export function salvageText(text) {
  const value = parseValue(text);
  if (typeof value !== 'object' || value === null) {
    return salvageObject(text ?? '', COLLECTION_NAMES);
  }

  const arrayNames = COLLECTION_NAMES.filter((name) => Array.isArray(value[name]));
  const isOmitted = (name) => value[name] === undefined && COLLECTIONS[name].isOptional;
  return {
    content: pickKeys(value, ['meta', ...arrayNames]),
    truncatedNames: COLLECTION_NAMES.filter(
      (name) => !arrayNames.includes(name) && !isOmitted(name),
    ),
  };
}

/** An altered page is damaged although its text parses, so the text does not show where. */
function salvagePage({ text, ...page }) {
  const { records, isValidJson } = salvageArray(text ?? '');
  const isAltered = isValidJson && !isPageIntact(page, { text, records });
  return { collectionName: page.collectionName, records, isAltered };
}

export function salvageRawDocument(rawDocument) {
  const { content, truncatedNames } = salvageText(rawDocument.rootText);
  const missingCounts = {};
  const alteredPages = [];
  for (const [name, rawPages] of Object.entries(getPageTable(rawDocument))) {
    const pages = rawPages.map(salvagePage);
    const records = concatBy(pages, (page) => page.records);
    alteredPages.push(...pages.filter((page) => page.isAltered));
    missingCounts[name] = Math.max(pages.length * PAGE_RECORD_COUNT - records.length, 0);
    content[name] = records.concat(content[name] ?? []);
  }
  return { content, missingCounts, truncatedNames, alteredPages };
}

/**
 * Reads a "copy of the damaged data", which maps storage keys to their texts. Returns a salvage of the
 * main document, then one of each earlier copy in the file. Returns none for another kind of text.
 */
export function salvageStorageDump(text) {
  const storedValues = /^\s*\{\s*"tedori\//.test(text) && parseValue(text);
  if (!storedValues) return [];
  const rootKeys = [APP_DATA_KEY, ...COPY_KEYS.filter((key) => key in storedValues)];
  return rootKeys.map((rootKey) => salvageRawDocument(fromStoredValues(rootKey, storedValues)));
}
