// What expenses and pay items share: each is one typed amount on a date, listed in order of entry.
import { findById } from '../../utils/arrays';
import { changeRecords, selectRecords } from '../document/datedRecords';

/** Returns `now`, or just after the date's latest record if that is not earlier, to keep the order. */
function createEntryTimestamp(appData, collectionName, date, now) {
  const earliestTimesMs = selectRecords(appData, collectionName, {
    period: date,
    workplaceId: null,
  })
    .filter((record) => record.createdAt)
    .map((record) => Date.parse(record.createdAt) + 1);
  return new Date(Math.max(now.getTime(), ...earliestTimesMs)).toISOString();
}

/** Adds a record with `fields`, or merges them into the one with `id`. */
export function saveDatedEntry(appData, collectionName, { id, ...fields }, { now, createId }) {
  const before = id ? findById(appData[collectionName], id) : undefined;
  const after = before
    ? { ...before, ...fields }
    : {
        id: createId(),
        ...fields,
        createdAt: createEntryTimestamp(appData, collectionName, fields.date, now),
      };
  return changeRecords(appData, collectionName, [{ before, after }]);
}

export function deleteDatedEntry(appData, collectionName, id) {
  return changeRecords(appData, collectionName, [
    { before: findById(appData[collectionName], id) },
  ]);
}
