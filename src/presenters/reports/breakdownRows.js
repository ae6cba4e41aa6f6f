// Each function returns rows `{ key, label, detail, amountYen }` that add up to one total.
import {
  sumCommissionByCourse,
  sumExpensesByCategory,
  sumTakeHomeByWorkplace,
} from '../../domain/reports/breakdowns';
import { findById, sortBy } from '../../utils/arrays';
import { formatQuantity, joinCaption } from '../../utils/formatText';
import { EXPENSE_CATEGORY_DETAILS } from '../expenseCategories';

/** The text breaks ties, since the order of records has no meaning. */
function sortLargestFirst(rows) {
  const rowsByText = sortBy(rows, (row) => `${row.label} ${row.detail}`);
  return sortBy(rowsByText, (row) => -row.amountYen);
}

export function listCommissionByCourse(appData, scope) {
  return sortLargestFirst(
    sumCommissionByCourse(appData, scope).map(({ key, name, minutes, count, amountYen }) => ({
      key,
      label: name,
      detail: joinCaption(`${minutes} min`, formatQuantity(count, 'treatment')),
      amountYen,
    })),
  );
}

export function listExpensesByCategory(appData, scope) {
  return sortLargestFirst(
    sumExpensesByCategory(appData, scope).map(({ key, count, amountYen }) => ({
      key,
      label: EXPENSE_CATEGORY_DETAILS[key].label,
      detail: `(${formatQuantity(count, 'expense')})`,
      amountYen,
    })),
  );
}

export function listTakeHomeByWorkplace(appData, scope) {
  return sortLargestFirst(
    sumTakeHomeByWorkplace(appData, scope).map(({ key, count, amountYen }) => ({
      key,
      label: findById(appData.workplaces, key).name,
      detail: `(${formatQuantity(count, 'treatment')})`,
      amountYen,
    })),
  );
}
