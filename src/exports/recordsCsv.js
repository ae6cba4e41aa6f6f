import Papa from 'papaparse';

import { sortByCreation } from '../domain/document/datedRecords';
import { calculateDayPay } from '../domain/pay/dayRules';
import { listDays } from '../domain/pay/days';
import { getRecordPayTerms } from '../domain/pay/payTerms';
import { calculateSales } from '../domain/pay/sales';
import { toShiftMinutes } from '../domain/times';
import { EXPENSE_CATEGORY_DETAILS } from '../presenters/expenseCategories';
import { CUSTOMER_TYPE_LABELS } from '../presenters/labels';
import { findById, sortBy } from '../utils/arrays';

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

// Spreadsheets run a cell that starts with one of these; Japanese Excel takes the full-width forms
// too. Papa's default pattern misses a cell that holds a line break.
const FORMULA_PREFIX_PATTERN = /^[=+\-@\t\r＝＋－＠]/;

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

function createDayRuleRows(day) {
  if (!day.payTerms) return [];
  const { guaranteeYen, allowanceYen, salonFeeYen } = calculateDayPay(day);
  return [
    guaranteeYen > 0 && { type: 'guarantee', commission: guaranteeYen },
    allowanceYen > 0 && { type: 'allowance', commission: allowanceYen },
    salonFeeYen > 0 && { type: 'salon fee', expense: salonFeeYen },
  ].filter(Boolean);
}

function createExpenseRow({ category, amountYen }) {
  return { type: 'expense', course: EXPENSE_CATEGORY_DETAILS[category].label, expense: amountYen };
}

function createDayRows(appData, day) {
  const workplace = findById(appData.workplaces, day.workplaceId);
  const rows = [
    ...sortByCreation(day.treatments).map((treatment) =>
      createTreatmentRow(appData, treatment, workplace),
    ),
    ...createDayRuleRows(day),
    ...sortByCreation(day.expenses).map(createExpenseRow),
  ];
  return rows.map((row) => ({ date: day.date, workplace: workplace.name, ...row }));
}

/**
 * Returns a period's records as CSV text with a BOM, or null when it has none. Rows are in date and
 * time order; those without a time come last in their date.
 */
export function buildRecordsCsv(appData, { period, workplaceId }) {
  const rows = listDays(appData, { period, workplaceId }).flatMap((day) =>
    createDayRows(appData, day),
  );
  if (rows.length === 0) return null;

  const rowsByTime = sortBy(rows, (row) => row.shiftMinutes ?? Infinity);
  const rowsByDate = sortBy(rowsByTime, (row) => row.date);
  const text = Papa.unparse(rowsByDate, {
    columns: COLUMNS,
    escapeFormulae: FORMULA_PREFIX_PATTERN,
  });
  return Papa.BYTE_ORDER_MARK + text;
}
