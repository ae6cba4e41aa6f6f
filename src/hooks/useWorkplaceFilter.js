import { listUnarchivedWorkplaces } from '../domain/edits/workplaces';
import { getDayCutoffHour } from '../domain/times';
import { findById, sortBy } from '../utils/arrays';
import { useActions, useAppData, useAppStore, useToday } from './useAppStore';

/**
 * The remembered choice of one unarchived workplace, or of all with `workplaceId: null`. A sole
 * workplace is always selected itself. Under All, `today` lasts until the latest dayCutoffHour.
 */
export function useWorkplaceFilter() {
  const appData = useAppData();
  const shouldShowAll = useAppStore((state) => state.preferences.shouldShowAllWorkplaces);
  const { selectWorkplace } = useActions();

  const workplaces = listUnarchivedWorkplaces(appData);
  const workplaceId =
    shouldShowAll && workplaces.length > 1 ? null : appData.meta.activeWorkplaceId;
  const today = useToday(
    findById(workplaces, workplaceId) ?? sortBy(workplaces, getDayCutoffHour).at(-1),
  );
  return { workplaceId, today, selectWorkplace };
}
