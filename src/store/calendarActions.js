import { activateWorkplace } from '../domain/edits/workplaces';

/** Changes what the calendar shows. That is no edit, so a pending Undo stays. */
export function createCalendarActions({ set, get, updateAppData, updatePreferences }) {
  return {
    /** `calendarMonth: null` follows today. */
    setCalendarMonth: (calendarMonth) => set({ calendarMonth }),

    /** Selects an unarchived workplace, or all of them with `workplaceId: null`. */
    selectWorkplace(workplaceId) {
      const { appData } = get();
      updatePreferences({ shouldShowAllWorkplaces: workplaceId === null });
      if (workplaceId === null || workplaceId === appData.meta.activeWorkplaceId) return;
      updateAppData(activateWorkplace(appData, workplaceId));
    },
  };
}
