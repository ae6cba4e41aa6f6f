// Each breakdown is a list of `{ key, label, count, amountYen }` that adds up to one total.
import { CUSTOMER_TYPE_LABELS, EXPENSE_CATEGORY_LABELS } from '../../presenters/labels';
import { findById, groupBy, sortBy, sumBy } from '../../utils/arrays';
import { selectRecords } from '../document/datedRecords';
import { CUSTOMER_TYPES } from '../document/enums';
import { listDays } from '../pay/days';
import { sumDays } from '../pay/totals';

/** The label breaks ties, since the order of records has no meaning. */
function sortLargestFirst(rows) {
  const rowsByLabel = sortBy(rows, (row) => row.label);
  return sortBy(rowsByLabel, (row) => -row.amountYen);
}

function summarizeTreatments(treatments) {
  return {
    count: treatments.length,
    amountYen: sumBy(treatments, (treatment) => treatment.commissionYen),
  };
}

export function listCommissionByCustomerType(appData, scope) {
  const treatments = selectRecords(appData, 'treatments', scope);
  return CUSTOMER_TYPES.map((key) => ({
    key,
    label: CUSTOMER_TYPE_LABELS[key],
    ...summarizeTreatments(treatments.filter((treatment) => treatment.customerType === key)),
  }));
}

/** Groups by the name that each treatment was logged with, so a rename leaves past reports alone. */
export function listCommissionByCourse(appData, scope) {
  const treatments = selectRecords(appData, 'treatments', scope);
  const groups = [...groupBy(treatments, (treatment) => treatment.courseNameSnap)];
  return sortLargestFirst(
    groups.map(([name, group]) => ({ key: name, label: name, ...summarizeTreatments(group) })),
  );
}

export function listExpensesByCategory(appData, scope) {
  const groups = [
    ...groupBy(selectRecords(appData, 'expenses', scope), ({ category }) => category),
  ];
  return sortLargestFirst(
    groups.map(([key, expenses]) => ({
      key,
      label: EXPENSE_CATEGORY_LABELS[key],
      count: expenses.length,
      amountYen: sumBy(expenses, (expense) => expense.amountYen),
    })),
  );
}

export function listTakeHomeByWorkplace(appData, scope) {
  const groups = [...groupBy(listDays(appData, scope), (day) => day.workplaceId)];
  return sortLargestFirst(
    groups.map(([key, days]) => {
      const { treatmentCount, takeHomeYen } = sumDays(appData, days);
      const label = findById(appData.workplaces, key).name;
      return { key, label, count: treatmentCount, amountYen: takeHomeYen };
    }),
  );
}
