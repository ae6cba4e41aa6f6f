// What a month's own payout means for its daily-paid days, whose payouts it adds to.
import { getMonth } from '../../dates';
import { findPayout } from '../../edits/payouts';
import { calculateTotals } from '../../pay/totals';
import { checkPayout, listDayChecks } from './payoutCheck';

function getMonthScope({ period, workplaceId }) {
  return { period: getMonth(period), workplaceId };
}

/** `scope` is the month, or one of its days. */
export function findMonthPayout(appData, scope) {
  return findPayout(appData, getMonthScope(scope));
}

/** Returns null when the month has no payout of its own. */
function checkMonthPayout(appData, scope) {
  return findMonthPayout(appData, scope) ? checkPayout(appData, getMonthScope(scope)) : null;
}

/**
 * Returns the entries of listDayChecks that have a difference. `isOffsetByMonth` is true when the month's
 * own payout brings the month's difference to 0.
 */
export function listDayMismatches(appData, scope) {
  const mismatches = listDayChecks(appData, scope).filter((check) => check.differenceYen !== 0);
  if (mismatches.length === 0) return [];
  const isOffsetByMonth = checkMonthPayout(appData, scope)?.differenceYen === 0;
  return mismatches.map((check) => ({ ...check, isOffsetByMonth }));
}

/**
 * Returns the month's check if its own payout covers the unchecked day in `scope`, or else null. A day
 * is covered when a payout of what is due for it would move the month further from a match.
 */
export function findCoveringMonthCheck(appData, scope) {
  const monthCheck = checkMonthPayout(appData, scope);
  if (!monthCheck) return null;
  const { differenceYen } = monthCheck;
  const dueYen = calculateTotals(appData, scope).expectedPayoutYen;
  return Math.abs(differenceYen + dueYen) > Math.abs(differenceYen) ? monthCheck : null;
}
