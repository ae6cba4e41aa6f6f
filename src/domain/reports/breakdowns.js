// Each breakdown is a list of `{ key, count, amountYen }` that adds up to one total.
import { groupBy, sumBy } from '../../utils/arrays';
import { selectRecords } from '../document/datedRecords';
import { CUSTOMER_TYPES } from '../document/enums';
import { calculateBusinessAmount } from '../pay/businessUse';
import { listDays } from '../pay/days';
import { sumDays } from '../pay/totals';

function summarizeTreatments(treatments) {
  return {
    count: treatments.length,
    amountYen: sumBy(treatments, (treatment) => treatment.commissionYen),
  };
}

export function sumCommissionByCustomerType(appData, scope) {
  const treatments = selectRecords(appData, 'treatments', scope);
  return CUSTOMER_TYPES.map((key) => ({
    key,
    ...summarizeTreatments(treatments.filter((treatment) => treatment.customerType === key)),
  }));
}

/** Groups by the name that each treatment was logged with, so a rename leaves past reports alone. */
export function sumCommissionByCourse(appData, scope) {
  const treatments = selectRecords(appData, 'treatments', scope);
  const groups = groupBy(treatments, (treatment) => treatment.courseNameSnap);
  return [...groups].map(([key, group]) => ({ key, ...summarizeTreatments(group) }));
}

export function sumExpensesByCategory(appData, scope) {
  const groups = groupBy(selectRecords(appData, 'expenses', scope), ({ category }) => category);
  return [...groups].map(([key, expenses]) => ({
    key,
    count: expenses.length,
    amountYen: sumBy(expenses, calculateBusinessAmount),
  }));
}

export function sumTakeHomeByWorkplace(appData, scope) {
  const groups = groupBy(listDays(appData, scope), (day) => day.workplaceId);
  return [...groups].map(([key, days]) => {
    const { treatmentCount, takeHomeYen } = sumDays(appData, days);
    return { key, count: treatmentCount, amountYen: takeHomeYen };
  });
}
