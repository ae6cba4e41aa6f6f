import { groupBy, sumBy } from '../../utils/arrays';
import { calculateBusinessAmount } from './businessUse';
import { getTreatmentMinutes } from './commission';
import { calculateDayPay, calculateRounding, DAY_INCOME_NAMES } from './dayRules';
import { isWorkedDay, listDays } from './days';
import { getClosingDay, getClosingMonth, listPayPeriodDays } from './payPeriods';
import { getRecordPayTerms } from './payTerms';
import { calculateSales } from './sales';
import { isNomination, isRegular } from './tiers';
import { calculateScaledWithholding, floorScaledWithholding } from './withholding';

/** The totals that add to commissionYen to make incomeYen. */
export const SUPPLEMENT_NAMES = [...DAY_INCOME_NAMES, 'otherIncomeYen', 'roundingYen'];

/** The totals that are sums over records and days. deriveTotals gives the others. */
const ZERO_SUMS = {
  salesYen: 0,
  commissionYen: 0,
  ...Object.fromEntries(SUPPLEMENT_NAMES.map((name) => [name, 0])),
  withholdingYen: 0,
  dayFeeYen: 0,
  salonChargeYen: 0,
  expensesYen: 0,
  treatmentCount: 0,
  nominationCount: 0,
  regularCount: 0,
  treatmentMinutes: 0,
};

const PAY_ITEM_TOTAL_NAMES = { otherIncome: 'otherIncomeYen', salonCharge: 'salonChargeYen' };

function deriveTotals(sums) {
  const incomeYen = sums.commissionYen + sumBy(SUPPLEMENT_NAMES, (name) => sums[name]);
  const salonFeeYen = sums.dayFeeYen + sums.salonChargeYen;
  const expectedPayoutYen = incomeYen - sums.withholdingYen - salonFeeYen;
  return {
    incomeYen,
    salonFeeYen,
    expectedPayoutYen,
    takeHomeYen: expectedPayoutYen - sums.expensesYen,
  };
}

/** Adds a worked day's treatments and rules to `sums`, and returns its scaled withholding. */
function addWork(sums, appData, day) {
  let scaledWithholding = 0;
  for (const treatment of day.treatments) {
    const terms = getRecordPayTerms(appData, treatment);
    sums.salesYen += calculateSales(treatment, terms);
    sums.treatmentCount += 1;
    sums.treatmentMinutes += getTreatmentMinutes(treatment);
    if (isNomination(treatment)) sums.nominationCount += 1;
    if (isRegular(treatment)) sums.regularCount += 1;
    scaledWithholding += calculateScaledWithholding(treatment.commissionYen, terms);
  }

  const dayPay = calculateDayPay(day);
  sums.commissionYen += dayPay.commissionYen;
  sums.dayFeeYen += dayPay.salonFeeYen;
  for (const name of DAY_INCOME_NAMES) {
    sums[name] += dayPay[name];
    scaledWithholding += calculateScaledWithholding(dayPay[name], day.payTerms);
  }
  return scaledWithholding;
}

function addPayItemsAndExpenses(sums, { payItems, expenses }) {
  for (const { kind, amountYen, withholdingYen } of payItems) {
    sums[PAY_ITEM_TOTAL_NAMES[kind]] += amountYen;
    sums.withholdingYen += withholdingYen;
  }
  for (const expense of expenses) sums.expensesYen += calculateBusinessAmount(expense);
}

function isPaidDaily(day) {
  return day.payTerms?.payCycle === 'daily';
}

/** Adds the days of one payment to `sums`. Its withholding is floored once, and it is rounded last. */
function addPayment(sums, appData, days) {
  const previousDueYen = deriveTotals(sums).expectedPayoutYen;
  let scaledWithholding = 0;
  for (const day of days) {
    if (isWorkedDay(day)) scaledWithholding += addWork(sums, appData, day);
    addPayItemsAndExpenses(sums, day);
  }
  sums.withholdingYen += floorScaledWithholding(scaledWithholding);

  if (isPaidDaily(days[0])) {
    const dueYen = deriveTotals(sums).expectedPayoutYen - previousDueYen;
    sums.roundingYen += calculateRounding(days[0].payTerms, dueYen);
  }
}

/** One payment covers a daily-paid day, or else a workplace's other days of one month. */
function getPaymentKey(day, closingDay) {
  return `${isPaidDaily(day) ? day.date : getClosingMonth(day.date, closingDay)} ${day.workplaceId}`;
}

/** Returns the totals of `days`, which are entries of listDays. By default a month is a calendar month. */
export function sumDays(appData, days, { closingDay = null } = {}) {
  const sums = { ...ZERO_SUMS };
  const payments = groupBy(days, (day) => getPaymentKey(day, closingDay));
  for (const paymentDays of payments.values()) addPayment(sums, appData, paymentDays);
  const workedDayCount = new Set(days.filter(isWorkedDay).map((day) => day.date)).size;
  return { ...sums, ...deriveTotals(sums), workedDayCount };
}

/** Returns the totals of the pay period of one workplace and month. */
export function calculatePayPeriodTotals(appData, scope) {
  const closingDay = getClosingDay(appData, scope.workplaceId);
  return sumDays(appData, listPayPeriodDays(appData, scope), { closingDay });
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
