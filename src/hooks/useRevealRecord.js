import { getBusinessDate, getMonth } from '../domain/dates';
import { findById } from '../utils/arrays';
import { useActions, useAppData } from './useAppStore';
import { useServices } from './useServices';
import { useWorkplaceFilter } from './useWorkplaceFilter';

/**
 * Returns `revealRecord({ workplaceId, date })`, which moves the calendar to a saved record's month
 * and workplace. "All workplaces" stays selected.
 */
export function useRevealRecord() {
  const { workplaces } = useAppData();
  const { clock } = useServices();
  const { setCalendarMonth } = useActions();
  const filter = useWorkplaceFilter();

  return function revealRecord({ workplaceId, date }) {
    const isAll = filter.workplaceId === null;
    const workplace = findById(workplaces, workplaceId);
    // The calendar cannot select an archived workplace.
    if (!isAll && workplace.archived) return;

    if (!isAll && workplaceId !== filter.workplaceId) filter.selectWorkplace(workplaceId);
    const today = isAll ? filter.today : getBusinessDate(clock.getNow(), workplace);
    setCalendarMonth(getMonth(date) === getMonth(today) ? null : getMonth(date));
  };
}
