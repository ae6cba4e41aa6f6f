// A goal applies from its startMonth until the next one starts, over all workplaces.
import { sortBy } from '../../utils/arrays';

/** Returns the take-home goal of `month`, or null when it has none. */
export function getGoalYen(appData, month) {
  const goals = sortBy(appData.goals ?? [], (goal) => goal.startMonth);
  return goals.findLast((goal) => goal.startMonth <= month)?.takeHomeYen ?? null;
}

/** Sets the goal from `startMonth` on, or ends it with `takeHomeYen: null`. Earlier months keep theirs. */
export function saveGoal(appData, { startMonth, takeHomeYen }, { createId }) {
  const goals = (appData.goals ?? []).filter((goal) => goal.startMonth < startMonth);
  const isChange = takeHomeYen !== getGoalYen({ goals }, startMonth);
  return {
    ...appData,
    goals: isChange ? [...goals, { id: createId(), startMonth, takeHomeYen }] : goals,
  };
}
