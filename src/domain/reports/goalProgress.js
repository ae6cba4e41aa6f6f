import { getDayOfMonth, getMonth, listDates, offsetPeriod } from '../dates';
import { getGoalYen } from '../edits/goals';
import { listDays } from '../pay/days';
import { sumDays } from '../pay/totals';
import { calculateTakeHomePerDay } from './averages';

/** Divides by this month's average so far, or by last month's until a day has been worked. */
function countRemainingDays(appData, { days, today, remainingYen }) {
  const previousScope = { period: offsetPeriod(getMonth(today), -1), workplaceId: null };
  const elapsedDays = days.filter((day) => day.date <= today);
  const averageYen =
    calculateTakeHomePerDay(appData, elapsedDays) ??
    calculateTakeHomePerDay(appData, listDays(appData, previousScope));
  return averageYen > 0 ? Math.ceil(remainingYen / averageYen) : null;
}

/**
 * Returns `{ goalYen, remainingYen, progressPct, pacePct, remainingDayCount }` over all workplaces, or
 * null for a month without a goal. `pacePct` is the elapsed part of the month, and `remainingDayCount`
 * the working days still needed. Both are null unless `month` is in progress and short of its goal.
 */
export function calculateGoalProgress(appData, { month, today }) {
  const goalYen = getGoalYen(appData, month);
  if (goalYen === null) return null;

  const days = listDays(appData, { period: month, workplaceId: null });
  const { takeHomeYen } = sumDays(appData, days);
  const remainingYen = Math.max(0, goalYen - takeHomeYen);
  const isOpen = month === getMonth(today) && remainingYen > 0;
  return {
    goalYen,
    remainingYen,
    // Floored, so that 100 means reached.
    progressPct: Math.max(0, Math.floor((takeHomeYen * 100) / goalYen)),
    pacePct: isOpen ? Math.round((getDayOfMonth(today) * 100) / listDates(month).length) : null,
    remainingDayCount: isOpen ? countRemainingDays(appData, { days, today, remainingYen }) : null,
  };
}
