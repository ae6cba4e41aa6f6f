import { concatBy, sortBy } from '../../../utils/arrays';
import { listRecordMonths, selectRecords } from '../../document/datedRecords';
import { normalizeSearchText } from '../records/searchText';

// One more than a year, so that the payee of a yearly bill is still found.
const RECENT_MONTH_COUNT = 13;
const MAX_SUGGESTION_COUNT = 3;

/** Returns the expenses that have a payee in the latest months with expenses, newest first. */
export function listRecentPayeeExpenses(appData) {
  const months = listRecordMonths(appData, 'expenses').slice(-RECENT_MONTH_COUNT);
  const expenses = concatBy(months, (period) =>
    selectRecords(appData, 'expenses', { period, workplaceId: null }),
  );
  return sortBy(
    expenses.filter((expense) => expense.payee),
    (expense) => `${expense.date} ${expense.createdAt ?? ''}`,
  ).reverse();
}

/** Returns the first payees of `expenses` that contain `text`, or those of `category` while it is blank. */
export function suggestPayees(expenses, { category, text }) {
  const query = normalizeSearchText(text).trim();
  const candidates = expenses.filter((expense) => query !== '' || expense.category === category);
  return [...new Set(candidates.map((expense) => expense.payee))]
    .filter((payee) => payee !== text && normalizeSearchText(payee).includes(query))
    .slice(0, MAX_SUGGESTION_COUNT);
}
