import { concatBy, groupBy, sumBy } from '../../utils/arrays';
import { getTreatmentMinutes } from './commission';
import { calculateDayPay } from './dayRules';
import { listDays } from './days';
import { getRecordPayTerms } from './payTerms';
import { calculateSales } from './sales';
import { isNomination } from './tiers';
import { calculateWithholding } from './withholding';

export function sumSales(appData, treatments) {
  return sumBy(treatments, (treatment) =>
    calculateSales(treatment, getRecordPayTerms(appData, treatment)),
  );
}

/** Returns the totals of `days`, which are entries of listDays. */
export function sumDays(appData, days) {
  const treatments = concatBy(days, (day) => day.treatments);
  const expenses = concatBy(days, (day) => day.expenses);
  const workedDays = days.filter((day) => day.payTerms);
  const dayPays = workedDays.map(calculateDayPay);

  const commissionYen = sumBy(dayPays, (pay) => pay.commissionYen);
  const guaranteeYen = sumBy(dayPays, (pay) => pay.guaranteeYen);
  const allowanceYen = sumBy(dayPays, (pay) => pay.allowanceYen);
  const salonFeeYen = sumBy(dayPays, (pay) => pay.salonFeeYen);
  const withholdingYen = calculateWithholding(appData, workedDays);
  const expensesYen = sumBy(expenses, (expense) => expense.amountYen);

  const incomeYen = commissionYen + guaranteeYen + allowanceYen;
  const expectedPayoutYen = incomeYen - withholdingYen - salonFeeYen;

  return {
    salesYen: sumSales(appData, treatments),
    commissionYen,
    guaranteeYen,
    allowanceYen,
    incomeYen,
    withholdingYen,
    salonFeeYen,
    expectedPayoutYen,
    expensesYen,
    takeHomeYen: expectedPayoutYen - expensesYen,
    treatmentCount: treatments.length,
    nominationCount: treatments.filter(isNomination).length,
    treatmentMinutes: sumBy(treatments, getTreatmentMinutes),
    workedDayCount: new Set(workedDays.map((day) => day.date)).size,
  };
}

/** Returns the totals of a day, a month or a year. `workplaceId: null` sums every workplace. */
export function calculateTotals(appData, { period, workplaceId }) {
  return sumDays(appData, listDays(appData, { period, workplaceId }));
}

/** Returns a Map from each date in `scope` that has a record to that date's totals. */
export function calculateTotalsByDate(appData, scope) {
  const daysByDate = groupBy(listDays(appData, scope), (day) => day.date);
  return new Map([...daysByDate].map(([date, days]) => [date, sumDays(appData, days)]));
}

/** Returns the take-home of `scope` before and after an edit. */
export function compareTakeHome(appData, nextAppData, scope) {
  return {
    period: scope.period,
    beforeYen: calculateTotals(appData, scope).takeHomeYen,
    afterYen: calculateTotals(nextAppData, scope).takeHomeYen,
  };
}
