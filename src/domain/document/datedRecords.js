// Reads and edits of the dated collections. An index by month makes their cost depend on the size of
// the period, not on the size of the history.
import { concatBy, sortBy } from '../../utils/arrays';
import { getMonth, getPeriodUnit, listMonths } from '../dates';
import { DATED_COLLECTION_NAMES } from './collections';

const NO_RECORDS = [];

// Collections are immutable, so an index stays valid for as long as its array is referenced.
const monthIndexCache = new WeakMap();

function getCollection(appData, collectionName) {
  return appData[collectionName] ?? NO_RECORDS;
}

export function getRecordPeriod(record) {
  return record.date ?? record.period;
}

function getRecordMonth(record) {
  return getMonth(getRecordPeriod(record));
}

/** Visits every record at start-up. Neighbours mostly share a month, which saves the lookup. */
function buildMonthIndex(records) {
  const monthIndex = new Map();
  let month = null;
  let monthRecords;
  for (const record of records) {
    if (month === null || !getRecordPeriod(record).startsWith(month)) {
      month = getRecordMonth(record);
      monthRecords = monthIndex.get(month) ?? [];
      monthIndex.set(month, monthRecords);
    }
    monthRecords.push(record);
  }
  return monthIndex;
}

function getMonthIndex(records) {
  if (!monthIndexCache.has(records)) {
    monthIndexCache.set(records, buildMonthIndex(records));
  }
  return monthIndexCache.get(records);
}

/** Returns the same array for as long as changeRecords leaves `month` alone. */
export function getMonthRecords(appData, collectionName, month) {
  return getMonthIndex(getCollection(appData, collectionName)).get(month) ?? NO_RECORDS;
}

/** Returns the records in `period`, in no particular order. `workplaceId: null` selects all. */
export function selectRecords(appData, collectionName, { period, workplaceId }) {
  const monthIndex = getMonthIndex(getCollection(appData, collectionName));
  const unit = getPeriodUnit(period);
  const months = unit === 'year' ? listMonths(period) : [getMonth(period)];
  const records = concatBy(months, (month) => monthIndex.get(month) ?? NO_RECORDS);
  const periodRecords =
    unit === 'day' ? records.filter((record) => getRecordPeriod(record) === period) : records;
  return workplaceId
    ? periodRecords.filter((record) => record.workplaceId === workplaceId)
    : periodRecords;
}

/** Returns one workplace's records that are dated `startDate` or later, in no particular order. */
export function selectRecordsFrom(appData, collectionName, { startDate, workplaceId }) {
  const months = listRecordMonths(appData, collectionName).filter(
    (month) => month >= getMonth(startDate),
  );
  const records = concatBy(months, (period) =>
    selectRecords(appData, collectionName, { period, workplaceId }),
  );
  return records.filter((record) => record.date >= startDate);
}

/** Returns the months in which a collection has records, oldest first. */
export function listRecordMonths(appData, collectionName) {
  const monthIndex = getMonthIndex(getCollection(appData, collectionName));
  return [...monthIndex.keys()].filter((month) => monthIndex.get(month).length > 0).sort();
}

/** Returns the months that have a record in any dated collection, newest first. */
export function listMonthsWithRecords(appData) {
  const months = concatBy(DATED_COLLECTION_NAMES, (name) => listRecordMonths(appData, name));
  return [...new Set(months)].sort().reverse();
}

/** Returns a sort key for the order of entry. The id breaks ties, since array order has no meaning. */
export function getCreationKey(record) {
  return `${record.createdAt ?? ''} ${record.id}`;
}

/** Returns records oldest first, after any that have no createdAt. */
export function sortByCreation(records) {
  return sortBy(records, getCreationKey);
}

function applyChangeToArray(records, { before, after }) {
  if (after && !before) {
    records.push(after);
    return;
  }
  const index = records.lastIndexOf(before);
  if (index === -1) {
    throw new RangeError('change.before must be a record of the collection');
  }
  // A deletion moves the last record into the gap. Shifting every later record instead would make
  // the repository rewrite every later page.
  records[index] = after ?? records.at(-1);
  if (!after) records.pop();
}

function applyChangesToIndex(monthIndex, changes) {
  const removedRecords = new Set(changes.map(({ before }) => before).filter(Boolean));
  const addedRecords = changes.map(({ after }) => after).filter(Boolean);
  const changedMonths = new Set([...removedRecords, ...addedRecords].map(getRecordMonth));
  for (const month of changedMonths) {
    monthIndex.set(month, [
      ...(monthIndex.get(month) ?? NO_RECORDS).filter((record) => !removedRecords.has(record)),
      ...addedRecords.filter((record) => getRecordMonth(record) === month),
    ]);
  }
}

/**
 * Returns a copy of `appData` with `changes` applied to one dated collection. A change is
 * `{ after }` to add a record, `{ before, after }` to replace one, or `{ before }` to delete one.
 */
export function changeRecords(appData, collectionName, changes) {
  if (changes.length === 0) return appData;
  const previousRecords = getCollection(appData, collectionName);

  const records = previousRecords.slice();
  for (const change of changes) applyChangeToArray(records, change);

  const monthIndex = new Map(getMonthIndex(previousRecords));
  applyChangesToIndex(monthIndex, changes);
  monthIndexCache.set(records, monthIndex);

  return { ...appData, [collectionName]: records };
}
