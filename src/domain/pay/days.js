import { concatBy, findById, sortBy } from '../../utils/arrays';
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

/** `daysByDate` maps a date to its days, which are kept in order of workplaceId. */
function findOrAddDay(daysByDate, record) {
  const dateDays = daysByDate.get(record.date);
  const storedDay = dateDays?.find((day) => day.workplaceId === record.workplaceId);
  if (storedDay) return storedDay;

  const newDay = createEmptyDay(record);
  daysByDate.set(
    record.date,
    dateDays ? sortBy([...dateDays, newDay], (day) => day.workplaceId) : [newDay],
  );
  return newDay;
}

/** A treatment or an attendance makes a day worked. An expense or a pay item does not. */
export function isWorkedDay(day) {
  return day.treatments.length > 0 || day.attendance !== undefined;
}

/** Returns true for an entry of listDays that the salon pays or charges something for. */
export function isPayableDay(day) {
  return isWorkedDay(day) || day.payItems.length > 0;
}

/**
 * Returns, in date order, one entry for each date and workplace that has a record in `scope`:
 * `{ date, workplaceId, treatments, expenses, payItems, attendance, payTerms }`. Its records are in no
 * particular order, and `payTerms` is null for a day that was not worked.
 */
export function listDays(appData, scope) {
  const daysByDate = new Map();
  for (const collectionName of ['treatments', 'expenses', 'payItems']) {
    let day;
    const records = selectRecords(appData, collectionName, scope);
    for (let index = 0; index < records.length; index += 1) {
      const record = records[index];
      // Neighbouring records mostly share a day, which saves the lookup.
      if (record.date !== day?.date || record.workplaceId !== day.workplaceId) {
        day = findOrAddDay(daysByDate, record);
      }
      day[collectionName].push(record);
    }
  }
  for (const attendance of selectRecords(appData, 'attendances', scope)) {
    findOrAddDay(daysByDate, attendance).attendance = attendance;
  }

  const days = concatBy([...daysByDate.keys()].sort(), (date) => daysByDate.get(date));
  days.forEach((day) => {
    if (isWorkedDay(day)) day.payTerms = getPayTermsForDate(appData, day);
  });
  return days;
}

/** Returns `day` with its treatments in shift order, and its other records in order of entry. */
function sortDayRecords(appData, day) {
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
