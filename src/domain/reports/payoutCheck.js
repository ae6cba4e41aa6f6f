// A payout records what was received. It changes no total. `scope` is `{ period, workplaceId }` for
// one workplace and a day or a month.
import { sumBy } from '../../utils/arrays';
import { getPeriodUnit } from '../dates';
import { changeRecords, selectRecords } from '../document/datedRecords';
import { listDays } from '../pay/days';
import { calculateTotals, calculateTotalsByDate, sumSales } from '../pay/totals';

export function findPayout(appData, scope) {
  return selectRecords(appData, 'payouts', scope).find(({ period }) => period === scope.period);
}

/** Returns the payouts of single days within `scope`. */
export function listDayPayouts(appData, scope) {
  const payouts = selectRecords(appData, 'payouts', scope);
  return payouts.filter(({ period }) => getPeriodUnit(period) === 'day');
}

/** Returns what was received day by day within `scope`. */
export function sumDayPayouts(appData, scope) {
  return sumBy(listDayPayouts(appData, scope), (payout) => payout.receivedYen);
}

/** Adds or replaces a period's payout. `expectedYen` defaults to what is due now. */
export function savePayout(
  appData,
  { workplaceId, period, receivedYen, expectedYen },
  { createId },
) {
  const scope = { period, workplaceId };
  const before = findPayout(appData, scope);
  const after = {
    id: before?.id ?? createId(),
    workplaceId,
    period,
    expectedYen: expectedYen ?? calculateTotals(appData, scope).expectedPayoutYen,
    receivedYen,
  };
  return changeRecords(appData, 'payouts', [{ before, after }]);
}

export function deletePayout(appData, scope) {
  return changeRecords(appData, 'payouts', [{ before: findPayout(appData, scope) }]);
}

/** `differenceYen` is negative when the therapist received less than was due. */
export function comparePayout({ expectedYen, receivedYen }) {
  return { expectedYen, receivedYen, differenceYen: receivedYen - expectedYen };
}

/** Each day is compared with what was due when it was paid, so a later tier leaves it settled. */
function checkDayPayouts(appData, scope) {
  const payouts = listDayPayouts(appData, scope);
  if (payouts.length === 0) return null;

  const totalsByDate = calculateTotalsByDate(appData, scope);
  const workedDates = [...totalsByDate.keys()].filter(
    (date) => totalsByDate.get(date).workedDayCount > 0,
  );
  const checkedDates = payouts.map((payout) => payout.period);
  const expectedYen = sumBy(payouts, (payout) => payout.expectedYen);
  const receivedYen = sumBy(payouts, (payout) => payout.receivedYen);
  const dueNowYen = sumBy(checkedDates, (date) => totalsByDate.get(date)?.expectedPayoutYen ?? 0);

  return {
    basis: 'days',
    ...comparePayout({ expectedYen, receivedYen }),
    changedSincePayoutYen: dueNowYen - expectedYen,
    mismatchedDayCount: payouts.filter((payout) => payout.receivedYen !== payout.expectedYen)
      .length,
    checkedDayCount: checkedDates.length,
    dayCount: new Set([...workedDates, ...checkedDates]).size,
  };
}

/**
 * Compares what was received with what was due, or returns null when nothing was entered. `basis` is
 * 'month' for a month's own payout, and 'days' for a day or for a month's checked days.
 */
export function checkPayout(appData, scope) {
  const monthPayout = getPeriodUnit(scope.period) === 'month' && findPayout(appData, scope);
  if (!monthPayout) return checkDayPayouts(appData, scope);

  const expectedYen = calculateTotals(appData, scope).expectedPayoutYen;
  return {
    basis: 'month',
    ...comparePayout({ expectedYen, receivedYen: monthPayout.receivedYen }),
    changedSincePayoutYen: 0,
  };
}

/** A positive `cashSettlementYen` is handed to the salon; a negative one is owed by the salon. */
export function calculateCashSettlement(appData, scope) {
  const cashTreatments = selectRecords(appData, 'treatments', scope).filter(
    (treatment) => treatment.paymentMethod !== 'card',
  );
  const cashSalesYen = sumSales(appData, cashTreatments);
  const { expectedPayoutYen } = calculateTotals(appData, scope);
  return { cashSalesYen, cashSettlementYen: cashSalesYen - expectedPayoutYen };
}

/** Returns true for a daily-paid worked day, and for a month with a monthly-paid worked day. */
export function isPayoutPeriod(appData, scope) {
  const payCycle = getPeriodUnit(scope.period) === 'day' ? 'daily' : 'monthly';
  return listDays(appData, scope).some((day) => day.payTerms?.payCycle === payCycle);
}
