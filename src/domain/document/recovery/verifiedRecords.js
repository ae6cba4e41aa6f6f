import { z } from 'zod';

import { mapValues } from '../../../utils/objects';
import { getRecordSchema } from '../appDataSchema';
import { listConsistentRecords } from '../integrity';
import { getCollections } from '../migrations';

/** Returns those of `records`, which may be any values, that pass the schema of `collection`. */
function listValidRecords(collection, records = []) {
  const schema = getRecordSchema(collection);
  return records
    .filter((record) => z.validate(schema, record))
    .map((record) => schema.parse(record));
}

/**
 * An invalid record shows where a page was altered. Without one, any of its records may hold a wrong
 * figure, so this returns the ids of all that no other document holds unchanged.
 */
function listUnverifiedIds(appData, { collectionName, records }, otherDocuments) {
  const collection = getCollections(appData.meta.schemaVersion)[collectionName];
  const validRecords = listConsistentRecords(
    { ...appData, [collectionName]: listValidRecords(collection, records) },
    collectionName,
  );
  if (validRecords.length < records.length) return [];

  const ids = new Set(validRecords.map(({ id }) => id));
  const otherRecords = otherDocuments.flatMap(
    (content) => content[collectionName]?.filter((record) => ids.has(record?.id)) ?? [],
  );
  const otherTexts = new Set(
    listValidRecords(collection, otherRecords).map((record) => JSON.stringify(record)),
  );
  return validRecords
    .filter((record) => !otherTexts.has(JSON.stringify(record)))
    .map(({ id }) => id);
}

/** Returns the valid records of `salvage` by collection name, without those that may be altered. */
export function selectVerifiedRecords(salvage, { schemaVersion, otherDocuments }) {
  const recordsByName = mapValues(getCollections(schemaVersion), (collection, name) =>
    listValidRecords(collection, salvage.content[name]),
  );
  const appData = { meta: { schemaVersion }, ...recordsByName };
  for (const page of salvage.alteredPages) {
    const unverifiedIds = new Set(listUnverifiedIds(appData, page, otherDocuments));
    recordsByName[page.collectionName] = recordsByName[page.collectionName].filter(
      ({ id }) => !unverifiedIds.has(id),
    );
  }
  return recordsByName;
}
