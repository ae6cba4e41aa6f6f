// `formatYen` is injected throughout, so that screens can hide amounts.
import { formatDayOfMonth, formatMonthName } from '../../utils/formatDate';
import { formatQuantity } from '../../utils/formatText';

const MATCH_DESCRIPTION = { status: 'match', text: 'Matches your records' };

function formatMoreOrLess(amountYen, formatYen) {
  return `${formatYen(Math.abs(amountYen))} ${amountYen < 0 ? 'less' : 'more'}`;
}

/** 'Paid ¥7,000 less', for a `differenceYen` other than 0. */
export function formatPayoutDifference(differenceYen, formatYen) {
  return `Paid ${formatMoreOrLess(differenceYen, formatYen)}`;
}

/** '12 of 14 days', for a month's check. */
export function formatCheckedDays({ dayChecks, uncheckedDates }) {
  const dayCount = dayChecks.length + uncheckedDates.length;
  return `${dayChecks.length} of ${formatQuantity(dayCount, 'day')}`;
}

function describeDifference(payoutCheck, formatYen) {
  const { expectedYen, receivedYen, differenceYen, addedByTiersYen } = payoutCheck;
  if (differenceYen === -addedByTiersYen) {
    const text = `${formatYen(addedByTiersYen)} added by steps is still owed`;
    return { status: 'partialMatch', text };
  }
  const differenceText =
    expectedYen < 0 && receivedYen <= 0
      ? `You paid the salon ${formatMoreOrLess(-differenceYen, formatYen)}`
      : formatPayoutDifference(differenceYen, formatYen);
  return payoutCheck.isOffsetByMonth
    ? { status: 'match', text: `${differenceText} that day. The month’s payment made up for it.` }
    : { status: 'mismatch', text: `${differenceText} than your records` };
}

/** The days of a month can sum to a match while some differ or are unchecked. */
function describeSumOfDays(payoutCheck) {
  const mismatchCount = payoutCheck.dayChecks.filter((check) => check.differenceYen !== 0).length;
  if (mismatchCount > 1) {
    return { status: 'mismatch', text: `The sum matches, but ${mismatchCount} days differ` };
  }
  if (payoutCheck.uncheckedDates.length > 0) {
    const text = `Matches so far: ${formatCheckedDays(payoutCheck)} checked`;
    return { status: 'partialMatch', text };
  }
  return MATCH_DESCRIPTION;
}

/** Returns `{ status, text }` for a result of checkPayout or an entry of listDayMismatches. */
export function describePayoutCheck(payoutCheck, formatYen) {
  const { date, differenceYen, addedByTiersYen, monthPayout } = payoutCheck;
  if (differenceYen !== 0) return describeDifference(payoutCheck, formatYen);
  if (monthPayout) return MATCH_DESCRIPTION;
  if (!date) return describeSumOfDays(payoutCheck);
  if (addedByTiersYen === 0) return MATCH_DESCRIPTION;
  const text = `Settled at a lower step. Steps add ${formatYen(addedByTiersYen)} to the month.`;
  return { status: 'match', text };
}

/** Returns `{ status, text }` for an unchecked day, from a result of findCoveringMonthCheck. */
export function describeCoveredDay({ differenceYen }, formatYen) {
  if (differenceYen === 0) return { status: 'match', text: 'Covered by the month’s payment' };
  const differenceText = formatMoreOrLess(differenceYen, formatYen);
  const text = `Counted in the month’s payment, which was ${differenceText} than your records`;
  return { status: 'partialMatch', text };
}

/** Says that a day's payout adds to `monthPayout`. */
export function describeMonthPayout({ period, receivedYen }, formatYen) {
  return `Enter only what was paid on the day. It adds to the ${formatYen(receivedYen)} entered for ${formatMonthName(period)}.`;
}

/** Names the daily-paid `dates` that a month's payout would be compared with. */
export function describeUncheckedDates(dates) {
  const dateList = dates.map(formatDayOfMonth).join(', ');
  return `${formatQuantity(dates.length, 'day')} not settled yet, and counted as unpaid: ${dateList}`;
}
