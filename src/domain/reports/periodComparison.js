import { offsetDate, offsetPeriod, getPeriodUnit } from '../dates';
import { listDays } from '../pay/days';
import { sumDays } from '../pay/totals';

/** `lastDate: null` covers the whole period. */
function calculateTakeHomeUntil(appData, scope, lastDate) {
  const days = listDays(appData, scope).filter((day) => !lastDate || day.date <= lastDate);
  return sumDays(appData, days).takeHomeYen;
}

/**
 * Compares take-home with the previous month or year. A period in progress is compared over the same
 * span, up to `previousLastDate`. Returns null for a period still to come, and when the previous
 * take-home is not positive, since a percentage of it would mislead.
 */
export function compareWithPreviousPeriod(appData, scope, today) {
  if (scope.period > today) return null;
  const isInProgress = today.startsWith(scope.period);
  const previousPeriod = offsetPeriod(scope.period, -1);
  const previousLastDate = isInProgress ? offsetDate(today, -1, getPeriodUnit(scope.period)) : null;

  const previousScope = { ...scope, period: previousPeriod };
  const previousYen = calculateTakeHomeUntil(appData, previousScope, previousLastDate);
  if (previousYen <= 0) return null;

  const currentYen = calculateTakeHomeUntil(appData, scope, isInProgress ? today : null);
  const changePct = Math.round((currentYen * 100) / previousYen) - 100;
  return { changePct, previousPeriod, previousLastDate };
}
