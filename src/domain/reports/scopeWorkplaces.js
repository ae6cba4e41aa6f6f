import { listWorkplaces } from '../edits/workplaces';
import { isWorkedDay } from '../pay/days';

/** Returns the one workplace of a scope, or all of them, archived ones included. */
export function listScopeWorkplaces(appData, { workplaceId }) {
  return listWorkplaces(appData).filter(({ id }) => workplaceId === null || id === workplaceId);
}

/** Returns those of `workplaces` at which one of `days`, entries of listDays, was worked. */
export function filterWorkedWorkplaces(workplaces, days) {
  return workplaces.filter(({ id }) =>
    days.some((day) => day.workplaceId === id && isWorkedDay(day)),
  );
}
