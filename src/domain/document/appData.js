import { COLLECTION_NAMES, COLLECTIONS } from './collections';

export const SCHEMA_VERSION = 2;

/** Returns the document before first run. It is valid only once it has a workplace. */
export function createEmptyAppData() {
  return {
    meta: { schemaVersion: SCHEMA_VERSION, activeWorkplaceId: null, lastBackupAt: null },
    ...Object.fromEntries(COLLECTION_NAMES.map((collectionName) => [collectionName, []])),
  };
}

function isRecord(value) {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/**
 * The start-up check: every collection is an array of objects, and there is a workplace. It reads
 * no field of a record, because validating each one costs more than parsing the document.
 */
export function hasAppDataShape(appData) {
  const hasCollections = COLLECTION_NAMES.every((collectionName) => {
    const records = appData[collectionName];
    return records === undefined
      ? COLLECTIONS[collectionName].isOptional
      : Array.isArray(records) && records.every(isRecord);
  });
  return hasCollections && appData.workplaces.length > 0;
}
