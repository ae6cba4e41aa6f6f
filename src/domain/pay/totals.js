// Loops that run for each treatment or day avoid for...of, whose iterator is slow without a JIT.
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

/** Those that a day's rules give. Unlike other pay, they have no record of their own. */
export const RULE_SUPPLEMENT_NAMES = SUPPLEMENT_NAMES.filter((name) => name !== 'otherIncomeYen');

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
  // Most treatments have the terms of their day, so that income is collected and scaled once.
  let dayTermsIncomeYen = 0;
  let scaledWithholding = 0;
  const { treatments } = day;
  for (let index = 0; index < treatments.length; index += 1) {
    const treatment = treatments[index];
    let terms = day.payTerms;
    if (treatment.payTermsId === terms.id) {
      dayTermsIncomeYen += treatment.commissionYen;
    } else {
      terms = getRecordPayTerms(appData, treatment);
      scaledWithholding += calculateScaledWithholding(treatment.commissionYen, terms);
    }
    sums.salesYen += calculateSales(treatment, terms);
    sums.treatmentMinutes += getTreatmentMinutes(treatment);
    if (isNomination(treatment)) sums.nominationCount += 1;
    if (isRegular(treatment)) sums.regularCount += 1;
  }
  sums.treatmentCount += treatments.length;

  const dayPay = calculateDayPay(day);
  sums.commissionYen += dayPay.commissionYen;
  sums.dayFeeYen += dayPay.salonFeeYen;
  DAY_INCOME_NAMES.forEach((name) => {
    sums[name] += dayPay[name];
    dayTermsIncomeYen += dayPay[name];
  });
  return scaledWithholding + calculateScaledWithholding(dayTermsIncomeYen, day.payTerms);
}

/** Adds all of a day but the withholding on its work, which it returns scaled. */
function addDay(sums, appData, day) {
  day.payItems.forEach(({ kind, amountYen, withholdingYen }) => {
    sums[PAY_ITEM_TOTAL_NAMES[kind]] += amountYen;
    sums.withholdingYen += withholdingYen;
  });
  sums.expensesYen += sumBy(day.expenses, calculateBusinessAmount);
  return isWorkedDay(day) ? addWork(sums, appData, day) : 0;
}

/** Adds the days of one payment to `sums`. Its withholding is floored once. */
function addPayment(sums, appData, days) {
  const scaledWithholding = sumBy(days, (day) => addDay(sums, appData, day));
  sums.withholdingYen += floorScaledWithholding(scaledWithholding);
}

function isPaidDaily(day) {
  return day.payTerms?.payCycle === 'daily';
}

/** Adds a daily-paid day to `sums`. Its amount due is rounded last. */
function addDailyPayment(sums, appData, day) {
  if (day.payTerms.roundingUnitYen === 1) {
    addPayment(sums, appData, [day]);
    return;
  }
  const previousDueYen = deriveTotals(sums).expectedPayoutYen;
  addPayment(sums, appData, [day]);
  const dueYen = deriveTotals(sums).expectedPayoutYen - previousDueYen;
  sums.roundingYen += calculateRounding(day.payTerms, dueYen);
}

/** Adds days that are not paid daily to `sums`, as one payment for each workplace and month. */
function addMonthlyPayments(sums, appData, { days, closingDay }) {
  for (const workplaceDays of groupBy(days, (day) => day.workplaceId).values()) {
    const payments = groupBy(workplaceDays, (day) => getClosingMonth(day.date, closingDay));
    for (const paymentDays of payments.values()) addPayment(sums, appData, paymentDays);
  }
}

/** Returns the totals of `days`, which are entries of listDays. By default a month is a calendar month. */
export function sumDays(appData, days, { closingDay = null } = {}) {
  const sums = { ...ZERO_SUMS };
  const workedDates = new Set();
  const monthlyPaidDays = [];
  for (const day of days) {
    if (isWorkedDay(day)) workedDates.add(day.date);
    if (isPaidDaily(day)) {
      addDailyPayment(sums, appData, day);
    } else {
      monthlyPaidDays.push(day);
    }
  }
  addMonthlyPayments(sums, appData, { days: monthlyPaidDays, closingDay });
  return Object.assign(sums, deriveTotals(sums), { workedDayCount: workedDates.size });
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

/** Returns the take-home of `scope` before and after an edit. */
export function compareTakeHome(appData, nextAppData, scope) {
  return {
    period: scope.period,
    beforeYen: calculateTotals(appData, scope).takeHomeYen,
    afterYen: calculateTotals(nextAppData, scope).takeHomeYen,
  };
}
