import { formatMonthWithYear } from '../../utils/formatDate';

const ORDINAL_SUFFIXES = { 1: 'st', 2: 'nd', 3: 'rd', 21: 'st', 22: 'nd', 23: 'rd' };

/** 15 → '15th'; null → 'Month end'. */
export function formatClosingDay(closingDay) {
  if (closingDay === null) return 'Month end';
  return `${closingDay}${ORDINAL_SUFFIXES[closingDay] ?? 'th'}`;
}

function formatDifference(differenceYen, formatYen) {
  if (differenceYen === 0) return 'Matches';
  return `${formatYen(Math.abs(differenceYen))} ${differenceYen < 0 ? 'short' : 'over'}`;
}

/** Returns `{ label, previousText, text }` for each entry of a result of previewClosingDay. */
export function listPayoutChangeLines(payoutChanges, formatYen) {
  return payoutChanges.map(({ period, beforeYen, afterYen }) => ({
    label: formatMonthWithYear(period),
    previousText: formatDifference(beforeYen, formatYen),
    text: formatDifference(afterYen, formatYen),
  }));
}
