// Compares what was received with what is due now. `scope` is one workplace and a day or a month.
import { sortBy, sumBy } from '../../../utils/arrays';
import { getMonth, getPeriodUnit } from '../../dates';
import { selectRecords } from '../../document/datedRecords';
import { findPayout } from '../../edits/payouts';
import { calculateCommission } from '../../pay/commission';
import { isPayableDay, listDays } from '../../pay/days';
import { calculateMonthTierMeasures, listTreatmentsWithTerms } from '../../pay/monthCommissions';
import {
  getPayMonth,
  isSettledRemainder,
  listPayPeriodDays,
  listPayPeriodScopes,
} from '../../pay/payPeriods';
import { getRecordPayTerms } from '../../pay/payTerms';
import { getPayCycle } from '../../pay/payTermsHistory';
import { calculateCashSales } from '../../pay/sales';
import { getTierMinimum, ZERO_TIER_MEASURES } from '../../pay/tiers';
import { calculatePayPeriodTotals, calculateTotals, sumDays } from '../../pay/totals';

/** Returns what would be due for `day` just below each tier that `measures` reach, and with none. */
function listDueAtLowerTiers(appData, day, measures) {
  const entries = day.treatments.map((treatment) => ({
    treatment,
    payTerms: getRecordPayTerms(appData, treatment),
  }));
  const lowerMeasuresList = [...new Set(entries.map((entry) => entry.payTerms))].flatMap(
    ({ tiers, tierBasis }) =>
      tiers
        .map(getTierMinimum)
        .filter((minimum) => minimum <= measures[tierBasis])
        .map((minimum) => ({ ...measures, [tierBasis]: minimum - 1 })),
  );
  if (lowerMeasuresList.length === 0) return [];

  return [...lowerMeasuresList, ZERO_TIER_MEASURES].map((lowerMeasures) => {
    const treatments = entries.map(({ treatment, payTerms }) => {
      const { commissionYen } = calculateCommission(
        treatment,
        payTerms,
        lowerMeasures[payTerms.tierBasis],
      );
      return { ...treatment, commissionYen };
    });
    return sumDays(appData, [{ ...day, treatments }]).expectedPayoutYen;
  });
}

/** `day` is an entry of listDays, or undefined for a date without records. `measures` are its month's. */
function checkDay(appData, { day, measures }, { period: date, receivedYen }) {
  const expectedYen = day ? sumDays(appData, [day]).expectedPayoutYen : 0;
  const isPaidAtLowerTier =
    day &&
    receivedYen !== expectedYen &&
    listDueAtLowerTiers(appData, day, measures).includes(receivedYen);
  const addedByTiersYen = isPaidAtLowerTier ? expectedYen - receivedYen : 0;
  return {
    date,
    expectedYen,
    receivedYen,
    addedByTiersYen,
    differenceYen: receivedYen - expectedYen + addedByTiersYen,
  };
}

/** Checks `payouts`, each of which is for a day in `scope`. */
function checkDays(appData, scope, payouts) {
  if (payouts.length === 0) return [];
  const daysByDate = new Map(listDays(appData, scope).map((day) => [day.date, day]));
  const measures = calculateMonthTierMeasures(appData, {
    ...scope,
    period: getMonth(scope.period),
  });
  return payouts.map((payout) =>
    checkDay(appData, { day: daysByDate.get(payout.period), measures }, payout),
  );
}

/**
 * Returns `{ date, expectedYen, receivedYen, addedByTiersYen, differenceYen }` for each day in `scope`
 * that has a payout. A negative `differenceYen` is owed to the therapist. A payout of what would be due
 * at a lower tier is settled: its difference is 0, and the remainder is its `addedByTiersYen`.
 */
export function listDayChecks(appData, scope) {
  const payouts = selectRecords(appData, 'payouts', scope).filter(
    ({ period }) => getPeriodUnit(period) === 'day',
  );
  return checkDays(
    appData,
    scope,
    sortBy(payouts, (payout) => payout.period),
  );
}

function listPayPeriodDayChecks(appData, scope) {
  return listPayPeriodScopes(appData, scope)
    .flatMap((monthScope) => listDayChecks(appData, monthScope))
    .filter(
      ({ date }) => getPayMonth(appData, { workplaceId: scope.workplaceId, date }) === scope.period,
    );
}

function listUncheckedDays(appData, scope, dayChecks) {
  const checkedDates = new Set(dayChecks.map((check) => check.date));
  return listPayPeriodDays(appData, scope).filter(
    (day) => isPayableDay(day) && !checkedDates.has(day.date),
  );
}

/** Returns `dayChecks` with a matching check for a settled remainder, which needs no payout. */
function addRemainderCheck(appData, scope, dayChecks) {
  const remainderDay = listUncheckedDays(appData, scope, dayChecks).find((day) =>
    isSettledRemainder(appData, day),
  );
  if (!remainderDay) return dayChecks;
  const receivedYen = sumDays(appData, [remainderDay]).expectedPayoutYen;
  const checks = checkDays(appData, scope, [{ period: remainderDay.date, receivedYen }]);
  return sortBy([...dayChecks, ...checks], ({ date }) => date);
}

function checkMonth(appData, scope, monthPayout) {
  const enteredChecks = listPayPeriodDayChecks(appData, scope);
  if (!monthPayout && enteredChecks.length === 0) return null;

  const dayChecks = addRemainderCheck(appData, scope, enteredChecks);
  const checkedDueYen = sumBy(dayChecks, (check) => check.expectedYen);
  const expectedYen = monthPayout
    ? calculatePayPeriodTotals(appData, scope).expectedPayoutYen
    : checkedDueYen;
  const receivedYen =
    sumBy(dayChecks, (check) => check.receivedYen) + (monthPayout?.receivedYen ?? 0);
  return {
    expectedYen,
    receivedYen,
    differenceYen: receivedYen - expectedYen,
    dayDifferenceYen: sumBy(dayChecks, (check) => check.differenceYen),
    addedByTiersYen: sumBy(dayChecks, (check) => check.addedByTiersYen),
    uncheckedDueYen: expectedYen - checkedDueYen,
    monthPayout,
    dayChecks,
    uncheckedDates: listUncheckedDays(appData, scope, dayChecks).map((day) => day.date),
  };
}

/** Returns what checkPayout would, with `payout` stored for `scope`. It may be undefined. */
function comparePayout(appData, scope, payout) {
  if (getPeriodUnit(scope.period) === 'month') return checkMonth(appData, scope, payout);
  return payout ? checkDays(appData, scope, [payout])[0] : null;
}

/**
 * Returns null when no payout was entered. A day's check is like an entry of listDayChecks. A month's
 * covers its pay period. With a `monthPayout`, which adds to those of its `dayChecks`, it compares the
 * whole period, and otherwise the checked days only. Its `differenceYen` equals `dayDifferenceYen` −
 * `addedByTiersYen` − `uncheckedDueYen` + the `monthPayout`.
 */
export function checkPayout(appData, scope) {
  return comparePayout(appData, scope, findPayout(appData, scope));
}

/** Returns the check that saving `receivedYen` for `scope` would give. */
export function previewPayout(appData, scope, receivedYen) {
  return comparePayout(appData, scope, { ...scope, receivedYen });
}

/**
 * Returns the `balanceYen` that the payout of `scope` itself should be: `dueYen`, less a month's
 * `receivedByDayYen`. It includes the pay of `uncheckedDailyDates`, which were paid daily.
 */
export function calculatePayoutBalance(appData, scope) {
  if (getPeriodUnit(scope.period) === 'day') {
    const dueYen = calculateTotals(appData, scope).expectedPayoutYen;
    return { dueYen, receivedByDayYen: 0, balanceYen: dueYen, uncheckedDailyDates: [] };
  }
  const dayChecks = addRemainderCheck(appData, scope, listPayPeriodDayChecks(appData, scope));
  const dueYen = calculatePayPeriodTotals(appData, scope).expectedPayoutYen;
  const receivedByDayYen = sumBy(dayChecks, (check) => check.receivedYen);
  return {
    dueYen,
    receivedByDayYen,
    balanceYen: dueYen - receivedByDayYen,
    uncheckedDailyDates: listUncheckedDays(appData, scope, dayChecks)
      .filter((day) => getPayCycle(appData, day) === 'daily')
      .map((day) => day.date),
  };
}

/**
 * Returns `{ cashSalesYen, payYen, cashSettlementYen }`. `payYen` is `receivedYen` if given, or else what
 * is due. A positive `cashSettlementYen` is handed to the salon; a negative one is owed by the salon.
 */
export function calculateCashSettlement(appData, scope, receivedYen) {
  const cashSalesYen = sumBy(listTreatmentsWithTerms(appData, scope), ({ treatment, payTerms }) =>
    calculateCashSales(treatment, payTerms),
  );
  const payYen = receivedYen ?? calculateTotals(appData, scope).expectedPayoutYen;
  return { cashSalesYen, payYen, cashSettlementYen: cashSalesYen - payYen };
}
