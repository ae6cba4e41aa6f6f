// Each breakdown is a list of `{ key, count, amountYen }` that adds up to one total.
import { groupBy, sumBy } from '../../utils/arrays';
import { selectRecords } from '../document/datedRecords';
import { calculateBusinessAmount } from '../pay/businessUse';
import { listDays } from '../pay/days';
import { sumDays } from '../pay/totals';

/**
 * Adds each course's `name` and `minutes`. It groups by those that a treatment was logged with, so a
 * rename leaves past reports alone.
 */
export function sumCommissionByCourse(appData, scope) {
  const groups = groupBy(
    selectRecords(appData, 'treatments', scope),
    (treatment) => `${treatment.courseMinutesSnap} ${treatment.courseNameSnap}`,
  );
  return [...groups].map(([key, treatments]) => ({
    key,
    name: treatments[0].courseNameSnap,
    minutes: treatments[0].courseMinutesSnap,
    count: treatments.length,
    amountYen: sumBy(treatments, (treatment) => treatment.commissionYen),
  }));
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
