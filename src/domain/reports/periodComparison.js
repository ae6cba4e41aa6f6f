import { offsetDate, offsetPeriod, getPeriodUnit } from '../dates';
import { listDays } from '../pay/days';
import { sumDays } from '../pay/totals';

/** Returns regulars ÷ treatments as a whole percentage, or null without treatments. */
export function calculateRegularRatio({ regularCount, treatmentCount }) {
  return treatmentCount > 0 ? Math.round((regularCount * 100) / treatmentCount) : null;
}

/**
 * Returns `elapsedTotals`, which end with `today`, and `datedAheadYen`, the rest of the take-home.
 * Only a period in progress is split.
 */
export function splitAtToday(appData, { period, days, totals }, today) {
  const hasDaysAhead = today.startsWith(period) && days.at(-1)?.date > today;
  if (!hasDaysAhead) return { elapsedTotals: totals, datedAheadYen: 0 };

  const elapsedDays = days.filter((day) => day.date <= today);
  const elapsedTotals = sumDays(appData, elapsedDays);
  return { elapsedTotals, datedAheadYen: totals.takeHomeYen - elapsedTotals.takeHomeYen };
}

/** Returns null unless `previousYen` is positive, since a percentage of it would mislead. */
function calculateChangePct(previousYen, currentYen) {
  return previousYen > 0 ? Math.round((currentYen * 100) / previousYen) - 100 : null;
}

function calculateRegularRatioChange(previousTotals, totals) {
  if (previousTotals.treatmentCount === 0 || totals.treatmentCount === 0) return null;
  return calculateRegularRatio(totals) - calculateRegularRatio(previousTotals);
}

/**
 * Compares take-home (`changePct`) and the ratio of regulars (`regularRatioChangePoints`) with the
 * previous month or year. A period in progress is compared over the same span, up to
 * `previousLastDate`. Returns null for a period still to come.
 */
export function compareWithPreviousPeriod(appData, { period, workplaceId, elapsedTotals }, today) {
  if (period > today) return null;
  const previousPeriod = offsetPeriod(period, -1);
  const previousLastDate = today.startsWith(period)
    ? offsetDate(today, -1, getPeriodUnit(period))
    : null;
  const previousDays = listDays(appData, { period: previousPeriod, workplaceId }).filter(
    (day) => previousLastDate === null || day.date <= previousLastDate,
  );
  const previousTotals = sumDays(appData, previousDays);
  return {
    previousPeriod,
    previousLastDate,
    changePct: calculateChangePct(previousTotals.takeHomeYen, elapsedTotals.takeHomeYen),
    regularRatioChangePoints: calculateRegularRatioChange(previousTotals, elapsedTotals),
  };
}
