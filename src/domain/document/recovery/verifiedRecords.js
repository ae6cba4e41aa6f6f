import { z } from 'zod';

import { mapValues } from '../../../utils/objects';
import { getRecordSchema } from '../appDataSchema';
import { listConsistentRecords } from '../integrity';
import { getCollections } from '../migrations';

function collectIds(records) {
  return new Set(records.map((record) => record?.id));
}

/** Returns those of `records`, which may be any values, that pass the schema of `collection`. */
function listValidRecords(collection, records = []) {
  const schema = getRecordSchema(collection);
  return records
    .filter((record) => z.validate(schema, record))
    .map((record) => schema.parse(record));
}

/**
 * Returns the records of an altered page that can be trusted. An invalid record shows where the damage
 * is. Without one, any record may hold a wrong figure, unless another document holds it unchanged.
 */
function listVerifiedRecords(appData, { collectionName, records }, otherDocuments) {
  const collection = getCollections(appData.meta.schemaVersion)[collectionName];
  const validRecords = listConsistentRecords(
    { ...appData, [collectionName]: listValidRecords(collection, records) },
    collectionName,
  );
  if (validRecords.length < records.length) return validRecords;

  const pageIds = collectIds(records);
  const otherRecords = otherDocuments.flatMap(
    (content) => content[collectionName]?.filter((record) => pageIds.has(record?.id)) ?? [],
  );
  const otherTexts = new Set(
    listValidRecords(collection, otherRecords).map((record) => JSON.stringify(record)),
  );
  return validRecords.filter((record) => otherTexts.has(JSON.stringify(record)));
}

/** Returns the valid records of `salvage` by collection name, without those that may be altered. */
export function selectVerifiedRecords(salvage, { schemaVersion, otherDocuments }) {
  const recordsByName = mapValues(getCollections(schemaVersion), (collection, name) =>
    listValidRecords(collection, salvage.content[name]),
  );
  const appData = { meta: { schemaVersion }, ...recordsByName };
  for (const page of salvage.alteredPages) {
    const pageIds = collectIds(page.records);
    const verifiedIds = collectIds(listVerifiedRecords(appData, page, otherDocuments));
    recordsByName[page.collectionName] = recordsByName[page.collectionName].filter(
      ({ id }) => !pageIds.has(id) || verifiedIds.has(id),
    );
  }
  return recordsByName;
}
