import { sortByCreation } from '../domain/document/datedRecords';
import { calculateBusinessAmount } from '../domain/pay/businessUse';
import { listDays } from '../domain/pay/days';
import { getRecordPayTerms } from '../domain/pay/payTerms';
import { calculateSales } from '../domain/pay/sales';
import { RULE_SUPPLEMENT_NAMES, sumDays } from '../domain/pay/totals';
import { toShiftMinutes } from '../domain/times';
import { EXPENSE_CATEGORY_DETAILS } from '../presenters/expenseCategories';
import { CUSTOMER_TYPE_LABELS } from '../presenters/labels';
import { concatBy, findById, sortBy } from '../utils/arrays';
import { formatCsv } from './csv';

const COLUMNS = [
  'date',
  'workplace',
  'type',
  'course',
  'customer type',
  'options',
  'sales',
  'commission',
  'expense',
];

function createTreatmentRow(appData, treatment, workplace) {
  return {
    shiftMinutes: toShiftMinutes(treatment.startTime, workplace),
    type: 'treatment',
    course: treatment.courseNameSnap,
    'customer type': CUSTOMER_TYPE_LABELS[treatment.customerType],
    options: treatment.optionSnap.map((option) => option.name).join('; '),
    sales: calculateSales(treatment, getRecordPayTerms(appData, treatment)),
    commission: treatment.commissionYen,
  };
}

/** A rule's row type is its total's name without the unit: 'guaranteeYen' → 'guarantee'. */
function createDayRuleRows(appData, day) {
  const totals = sumDays(appData, [day]);
  const incomeRows = RULE_SUPPLEMENT_NAMES.filter((name) => totals[name] !== 0).map((name) => ({
    type: name.replace(/Yen$/, ''),
    commission: totals[name],
  }));
  const feeRows = totals.dayFeeYen > 0 ? [{ type: 'salon fee', expense: totals.dayFeeYen }] : [];
  return [...incomeRows, ...feeRows];
}

function createPayItemRow({ kind, amountYen }) {
  return kind === 'otherIncome'
    ? { type: 'other pay', commission: amountYen }
    : { type: 'salon charge', expense: amountYen };
}

function createExpenseRow(expense) {
  return {
    type: 'expense',
    course: EXPENSE_CATEGORY_DETAILS[expense.category].label,
    expense: calculateBusinessAmount(expense),
  };
}

function createDayRows(appData, day) {
  const workplace = findById(appData.workplaces, day.workplaceId);
  const rows = [
    ...sortByCreation(day.treatments).map((treatment) =>
      createTreatmentRow(appData, treatment, workplace),
    ),
    ...createDayRuleRows(appData, day),
    ...sortByCreation(day.payItems).map(createPayItemRow),
    ...sortByCreation(day.expenses).map(createExpenseRow),
  ];
  return rows.map((row) => ({ date: day.date, workplace: workplace.name, ...row }));
}

/** Returns false when `scope` has no records, or only attendances that paid nothing. */
export function hasCsvRows(appData, scope) {
  return listDays(appData, scope).some((day) => createDayRows(appData, day).length > 0);
}

/**
 * Returns a period's records as CSV text with a BOM, or null when it has none. Rows are in date and
 * time order; those without a time come last in their date.
 */
export function buildRecordsCsv(appData, { period, workplaceId }) {
  const rows = concatBy(listDays(appData, { period, workplaceId }), (day) =>
    createDayRows(appData, day),
  );
  if (rows.length === 0) return null;

  const rowsByTime = sortBy(rows, (row) => row.shiftMinutes ?? Infinity);
  const rowsByDate = sortBy(rowsByTime, (row) => row.date);
  return formatCsv(COLUMNS, rowsByDate);
}
