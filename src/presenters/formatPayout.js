import { formatQuantity } from '../utils/formatText';

function formatMoreOrLess(amountYen, formatYen) {
  return `${formatYen(Math.abs(amountYen))} ${amountYen < 0 ? 'less' : 'more'}`;
}

/** States a payout difference in words. `formatYen` is injected so that screens can hide it. */
export function formatPayoutDifference(differenceYen, formatYen) {
  if (differenceYen === 0) return 'Matches your records';
  return `Paid ${formatMoreOrLess(differenceYen, formatYen)} than your records`;
}

/** '12 of 14 days checked' */
export function formatCheckedDays({ checkedDayCount, dayCount }) {
  return `${checkedDayCount} of ${formatQuantity(dayCount, 'day')} checked`;
}

/**
 * Returns `{ status, text }` for a result of checkPayout or comparePayout. A sum can match while days
 * differ, have changed or are unchecked, and the text must not hide that.
 */
export function describePayoutCheck(payoutCheck, formatYen) {
  const { differenceYen, mismatchedDayCount, changedSincePayoutYen } = payoutCheck;
  if (differenceYen !== 0 && payoutCheck.expectedYen < 0 && payoutCheck.receivedYen <= 0) {
    const excessText = formatMoreOrLess(-differenceYen, formatYen);
    return { status: 'mismatch', text: `You paid the salon ${excessText} than your records` };
  }
  const differenceText = formatPayoutDifference(differenceYen, formatYen);
  if (differenceYen !== 0) return { status: 'mismatch', text: differenceText };
  if (mismatchedDayCount > 0) {
    return { status: 'mismatch', text: `The sum matches, but ${mismatchedDayCount} days differ` };
  }
  if (changedSincePayoutYen) {
    const changeText = formatMoreOrLess(changedSincePayoutYen, formatYen);
    return { status: 'partialMatch', text: `Matched when paid; ${changeText} is due now` };
  }
  if (payoutCheck.checkedDayCount < payoutCheck.dayCount) {
    return { status: 'partialMatch', text: `Matches so far: ${formatCheckedDays(payoutCheck)}` };
  }
  return { status: 'match', text: differenceText };
}
