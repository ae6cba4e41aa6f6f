import { listUnarchivedWorkplaces } from '../domain/edits/workplaces';
import { getDayCutoffHour } from '../domain/times';
import { sortBy } from '../utils/arrays';
import { useActions, useAppData, useAppStore, useToday, useWorkplace } from './useAppStore';

/** Returns the workplace of `workplaceId`, or all unarchived ones, earliest dayCutoffHour first. */
function useWorkplacesByCutoff(workplaceId) {
  const appData = useAppData();
  const workplace = useWorkplace(workplaceId);
  return workplace ? [workplace] : sortBy(listUnarchivedWorkplaces(appData), getDayCutoffHour);
}

/** Returns the business date at `workplaceId`. For all workplaces, it lasts until the latest cutoff. */
export function useScopeToday(workplaceId) {
  return useToday(useWorkplacesByCutoff(workplaceId).at(-1));
}

/** Returns the latest date that is today at a workplace of the scope. Later records are dated ahead. */
export function useLatestToday(workplaceId) {
  return useToday(useWorkplacesByCutoff(workplaceId)[0]);
}

/**
 * The remembered choice of one unarchived workplace, or of all with `workplaceId: null`. A sole
 * workplace is always selected itself.
 */
export function useWorkplaceFilter() {
  const appData = useAppData();
  const actions = useActions();
  const shouldShowAll = useAppStore((state) => state.preferences.shouldShowAllWorkplaces);
  const hasChoice = listUnarchivedWorkplaces(appData).length > 1;
  const workplaceId = shouldShowAll && hasChoice ? null : appData.meta.activeWorkplaceId;

  // Picking a sole workplace must not turn off All, the default once there is a second.
  function selectWorkplace(id) {
    if (hasChoice) actions.selectWorkplace(id);
  }

  return { workplaceId, today: useScopeToday(workplaceId), selectWorkplace };
}
