import { findById, sortBy } from '../../utils/arrays';
import { selectRecords, sortByCreation } from '../document/datedRecords';
import { toShiftMinutes } from '../times';
import { getPayTermsForDate } from './payTermsHistory';

function createEmptyDay({ date, workplaceId }) {
  return {
    date,
    workplaceId,
    treatments: [],
    expenses: [],
    payItems: [],
    attendance: undefined,
    payTerms: null,
  };
}

/** A treatment or an attendance makes a day worked. An expense or a pay item does not. */
export function isWorkedDay(day) {
  return day.treatments.length > 0 || day.attendance !== undefined;
}

/**
 * Returns, in date order, one entry for each date and workplace that has a record in `scope`:
 * `{ date, workplaceId, treatments, expenses, payItems, attendance, payTerms }`. Its records are in no
 * particular order, and `payTerms` is null for a day that was not worked.
 */
export function listDays(appData, scope) {
  const daysByKey = new Map();
  function getRecordDay(record) {
    const key = `${record.date} ${record.workplaceId}`;
    if (!daysByKey.has(key)) daysByKey.set(key, createEmptyDay(record));
    return daysByKey.get(key);
  }

  for (const collectionName of ['treatments', 'expenses', 'payItems']) {
    for (const record of selectRecords(appData, collectionName, scope)) {
      getRecordDay(record)[collectionName].push(record);
    }
  }
  for (const attendance of selectRecords(appData, 'attendances', scope)) {
    getRecordDay(attendance).attendance = attendance;
  }
  for (const day of daysByKey.values()) {
    if (isWorkedDay(day)) day.payTerms = getPayTermsForDate(appData, day);
  }
  return [...daysByKey.keys()].sort().map((key) => daysByKey.get(key));
}

/** Returns `day` with its treatments in shift order, and its other records in order of entry. */
export function sortDayRecords(appData, day) {
  const workplace = findById(appData.workplaces, day.workplaceId);
  return {
    ...day,
    treatments: sortBy(sortByCreation(day.treatments), ({ startTime }) =>
      toShiftMinutes(startTime, workplace),
    ),
    expenses: sortByCreation(day.expenses),
    payItems: sortByCreation(day.payItems),
  };
}

/** Returns one entry like those of listDays, with its records sorted. */
export function getDay(appData, { date, workplaceId }) {
  const [day] = listDays(appData, { period: date, workplaceId });
  return day ? sortDayRecords(appData, day) : createEmptyDay({ date, workplaceId });
}
