import { findById, groupBy, sortBy } from '../../utils/arrays';
import { selectRecords, sortByCreation } from '../document/datedRecords';
import { EXPENSE_CATEGORIES } from '../document/enums';
import { toShiftMinutes } from '../times';
import { getRecordPayTerms } from './payTerms';

function getDayKey(record) {
  return `${record.date} ${record.workplaceId}`;
}

/** An expense has no time, and its position in the collection changes with edits and restarts. */
function sortByCategory(expenses) {
  const expensesById = sortBy(expenses, (expense) => expense.id);
  return sortBy(expensesById, (expense) => EXPENSE_CATEGORIES.indexOf(expense.category));
}

/** A day has the terms of its first-created treatment, or else those of its attendance. */
function createDay(appData, { date, workplaceId, treatments = [], expenses = [], attendance }) {
  const firstRecord = sortByCreation(treatments)[0] ?? attendance;
  const payTerms = firstRecord ? getRecordPayTerms(appData, firstRecord) : null;
  return {
    date,
    workplaceId,
    treatments,
    expenses: sortByCategory(expenses),
    attendance,
    payTerms,
  };
}

/**
 * Returns, in date order, one entry for each date and workplace that has a record in `scope`:
 * `{ date, workplaceId, treatments, expenses, attendance, payTerms }`. `payTerms` is null for a day
 * that was not worked.
 */
export function listDays(appData, scope) {
  const treatments = groupBy(selectRecords(appData, 'treatments', scope), getDayKey);
  const expenses = groupBy(selectRecords(appData, 'expenses', scope), getDayKey);
  const attendances = groupBy(selectRecords(appData, 'attendances', scope), getDayKey);
  const dayKeys = new Set([...treatments.keys(), ...expenses.keys(), ...attendances.keys()]);

  return [...dayKeys].sort().map((key) => {
    const [{ date, workplaceId }] =
      treatments.get(key) ?? expenses.get(key) ?? attendances.get(key);
    return createDay(appData, {
      date,
      workplaceId,
      treatments: treatments.get(key),
      expenses: expenses.get(key),
      attendance: attendances.get(key)?.[0],
    });
  });
}

/** Returns treatments in shift order, where times before a workplace's dayCutoffHour come last. */
function sortByStartTime(treatments, workplace) {
  return sortBy(sortByCreation(treatments), (treatment) =>
    toShiftMinutes(treatment.startTime, workplace),
  );
}

/** Returns one entry like those of listDays, with its treatments in shift order. */
export function getDay(appData, { date, workplaceId }) {
  const [day] = listDays(appData, { period: date, workplaceId });
  if (!day) return createDay(appData, { date, workplaceId });
  const workplace = findById(appData.workplaces, workplaceId);
  return { ...day, treatments: sortByStartTime(day.treatments, workplace) };
}
