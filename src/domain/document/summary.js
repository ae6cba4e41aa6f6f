// These also describe documents that have not been validated, so they rely on no field of a record.
import { DATED_COLLECTION_NAMES } from './collections';
import { dateSchema } from './schemas/fieldSchemas';

function findLastRecordDate(appData) {
  const dates = new Set();
  for (const collectionName of DATED_COLLECTION_NAMES) {
    for (const record of appData[collectionName] ?? []) dates.add(record?.date);
  }
  return [...dates].sort().findLast((date) => dateSchema.safeParse(date).success) ?? null;
}

/** Returns what identifies a backup or a copy. Payouts have no date of their own. */
export function summarizeAppData(appData) {
  const { workplaces = [], treatments = [], expenses = [] } = appData;
  return {
    workplaceCount: workplaces.length,
    treatmentCount: treatments.length,
    expenseCount: expenses.length,
    lastRecordDate: findLastRecordDate(appData),
  };
}

/**
 * Returns the dated records of appData that otherAppData lacks or holds in an older version, by
 * collection name. A collection without any is omitted.
 */
export function findNewerRecords(appData, otherAppData) {
  const entries = DATED_COLLECTION_NAMES.map((name) => {
    const otherRecords = new Map(otherAppData[name]?.map((record) => [record.id, record]));
    const isNewer = (record) =>
      !otherRecords.has(record?.id) || record.updatedAt > otherRecords.get(record.id).updatedAt;
    return [name, appData[name]?.filter(isNewer) ?? []];
  });
  return Object.fromEntries(entries.filter(([, records]) => records.length > 0));
}

export function hasNewerRecords(appData, otherAppData) {
  return Object.keys(findNewerRecords(appData, otherAppData)).length > 0;
}
