import { concatBy, createRange, findById, sortBy } from '../../../utils/arrays';
import { getMonth, getYear, listMonths, offsetPeriod } from '../../dates';
import { selectRecords } from '../../document/datedRecords';
import {
  getEntryCollectionName,
  getOccurrenceDate,
  listRecurrences,
} from '../../edits/recurrences';

/** Limits what one tap adds to a readable list. The rest are listed once these are resolved. */
const MAX_LISTED_COUNT = 12;

/** How far one month's amount of a bill may be from the repeated amount, as a fraction of it. */
const AMOUNT_TOLERANCE = 0.25;

function listUnresolvedMonths({ startDate, resolvedMonths }, today) {
  const startYear = Number(getYear(startDate));
  const years = createRange(startYear, Number(getYear(today)) - startYear + 1);
  const resolvedMonthSet = new Set(resolvedMonths);
  return concatBy(years, (year) => listMonths(String(year).padStart(4, '0'))).filter(
    (month) =>
      month > getMonth(startDate) && month <= getMonth(today) && !resolvedMonthSet.has(month),
  );
}

function listRecurrenceOccurrences(recurrence, today) {
  const { id: recurrenceId, workplaceId, entry } = recurrence;
  return listUnresolvedMonths(recurrence, today)
    .map((month) => {
      const date = getOccurrenceDate(recurrence, month);
      return { ...entry, recurrenceId, workplaceId, month, date };
    })
    .filter((occurrence) => occurrence.date <= today);
}

/** Bills vary, so one that was logged by hand with the same payee or memo may have another amount. */
function hasSimilarAmount(occurrence, other) {
  const hasSameText = ['payee', 'memo'].some(
    (name) => other[name] && other[name] === occurrence[name],
  );
  const tolerance = hasSameText && !other.recurrenceId ? AMOUNT_TOLERANCE : 0;
  return Math.abs(other.amountYen - occurrence.amountYen) <= occurrence.amountYen * tolerance;
}

/** `other` is a record or an occurrence. A payee or a memo tells them apart only if both have one. */
function isDuplicate(occurrence, other) {
  const isEqual = (name) => occurrence[name] === other[name];
  const isEqualOrBlank = (name) => !occurrence[name] || !other[name] || isEqual(name);
  return (
    other.recurrenceId !== occurrence.recurrenceId &&
    getMonth(other.date) === occurrence.month &&
    ['workplaceId', 'category', 'kind'].every(isEqual) &&
    hasSimilarAmount(occurrence, other) &&
    ['payee', 'memo'].every(isEqualOrBlank)
  );
}

function findDuplicateDate(appData, occurrence, earlierOccurrences) {
  const records = selectRecords(appData, getEntryCollectionName(occurrence), {
    period: occurrence.month,
    workplaceId: occurrence.workplaceId,
  });
  return [...records, ...earlierOccurrences].find((other) => isDuplicate(occurrence, other))?.date;
}

/**
 * Returns `{ occurrences, dueCount }` for the unarchived workplaces. `occurrences` are the oldest that
 * are due by `today`. Each has the fields of its entry, `recurrenceId`, `workplaceId`, `month` and
 * `date`, and a `duplicateDate` if its month already has a record that looks the same.
 */
export function findDueOccurrences(appData, today) {
  const recurrences = listRecurrences(appData).filter(
    ({ workplaceId }) => !findById(appData.workplaces, workplaceId).archived,
  );
  const dueOccurrences = sortBy(
    concatBy(recurrences, (recurrence) => listRecurrenceOccurrences(recurrence, today)),
    (occurrence) => occurrence.date,
  );
  const occurrences = dueOccurrences.slice(0, MAX_LISTED_COUNT).map((occurrence, index) => ({
    ...occurrence,
    duplicateDate: findDuplicateDate(appData, occurrence, dueOccurrences.slice(0, index)),
  }));
  return { occurrences, dueCount: dueOccurrences.length };
}

/** Returns the date of the first unresolved occurrence, whether it is due or not. */
export function getNextOccurrenceDate({ startDate, resolvedMonths = [] }) {
  let month = offsetPeriod(getMonth(startDate), 1);
  while (resolvedMonths.includes(month)) month = offsetPeriod(month, 1);
  return getOccurrenceDate({ startDate }, month);
}
