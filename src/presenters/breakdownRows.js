// Each function returns rows `{ key, label, count, amountYen }` that add up to one total.
import {
  sumCommissionByCourse,
  sumCommissionByCustomerType,
  sumExpensesByCategory,
  sumTakeHomeByWorkplace,
} from '../domain/reports/breakdowns';
import { findById, sortBy } from '../utils/arrays';
import { EXPENSE_CATEGORY_DETAILS } from './expenseCategories';
import { CUSTOMER_TYPE_LABELS } from './labels';

function addLabels(rows, getLabel) {
  return rows.map((row) => ({ ...row, label: getLabel(row.key) }));
}

/** The label breaks ties, since the order of records has no meaning. */
function sortLargestFirst(rows) {
  const rowsByLabel = sortBy(rows, (row) => row.label);
  return sortBy(rowsByLabel, (row) => -row.amountYen);
}

export function listCommissionByCustomerType(appData, scope) {
  return addLabels(sumCommissionByCustomerType(appData, scope), (key) => CUSTOMER_TYPE_LABELS[key]);
}

export function listCommissionByCourse(appData, scope) {
  return sortLargestFirst(addLabels(sumCommissionByCourse(appData, scope), (name) => name));
}

export function listExpensesByCategory(appData, scope) {
  const rows = sumExpensesByCategory(appData, scope);
  return sortLargestFirst(addLabels(rows, (category) => EXPENSE_CATEGORY_DETAILS[category].label));
}

export function listTakeHomeByWorkplace(appData, scope) {
  const rows = sumTakeHomeByWorkplace(appData, scope);
  return sortLargestFirst(addLabels(rows, (id) => findById(appData.workplaces, id).name));
}
