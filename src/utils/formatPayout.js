import { formatCount } from './formatText';

/** States a payout difference in words. `formatYen` is injected so that screens can hide it. */
export function formatPayoutDifference(differenceYen, formatYen) {
  if (differenceYen === 0) return 'Matches your records';
  const direction = differenceYen < 0 ? 'less' : 'more';
  return `Paid ${formatYen(Math.abs(differenceYen))} ${direction} than your records`;
}

/** '12 of 14 days checked' */
export function formatCheckedDays({ checkedDayCount, dayCount }) {
  return `${checkedDayCount} of ${formatCount(dayCount, 'day')} checked`;
}
