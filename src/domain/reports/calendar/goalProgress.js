import { getDayOfMonth, getMonth, listDates, offsetPeriod } from '../../dates';
import { getGoalYen } from '../../edits/goals';
import { listDays } from '../../pay/days';
import { sumDays } from '../../pay/totals';
import { calculateDailyAverage } from '../averages';

/** Divides by this month's average so far, or by last month's until a day has been worked. */
function countRemainingDays(appData, { days, today, remainingYen }) {
  const previousScope = { period: offsetPeriod(getMonth(today), -1), workplaceId: null };
  const elapsedDays = days.filter((day) => day.date <= today);
  const averageYen =
    calculateDailyAverage(appData, elapsedDays).takeHomePerDayYen ??
    calculateDailyAverage(appData, listDays(appData, previousScope)).takeHomePerDayYen;
  return averageYen > 0 ? Math.ceil(remainingYen / averageYen) : null;
}

/**
 * Returns a month's `{ goalYen, remainingYen, progressPct }`, or null when it has no goal. They count
 * every workplace, and `hasOtherWorkplaces` says when that includes records outside the scope.
 * `pacePct` is the elapsed part of the month, and `remainingDayCount` the working days still needed.
 * Both are null unless the month is in progress and short of its goal.
 */
export function calculateGoalProgress(appData, { period: month, workplaceId }, today) {
  const goalYen = getGoalYen(appData, month);
  if (goalYen === null) return null;

  const days = listDays(appData, { period: month, workplaceId: null });
  const { takeHomeYen } = sumDays(appData, days);
  const remainingYen = Math.max(0, goalYen - takeHomeYen);
  const isOpen = month === getMonth(today) && remainingYen > 0;
  return {
    goalYen,
    remainingYen,
    hasOtherWorkplaces: workplaceId !== null && days.some((day) => day.workplaceId !== workplaceId),
    isMonthOver: month < getMonth(today),
    // Floored, so that 100 means reached.
    progressPct: Math.max(0, Math.floor((takeHomeYen * 100) / goalYen)),
    pacePct: isOpen ? Math.round((getDayOfMonth(today) * 100) / listDates(month).length) : null,
    remainingDayCount: isOpen ? countRemainingDays(appData, { days, today, remainingYen }) : null,
  };
}
