import { createContext, useContext } from 'react';

import { getMonth } from '../../domain/dates';
import { buildCalendarMonth } from '../../domain/reports/calendar/calendarMonth';
import { useActions, useAppData, useAppStore } from '../../hooks/useAppStore';
import { useLatestToday } from '../../hooks/useWorkplaceFilter';

const CalendarMonthContext = createContext(null);

/**
 * Provides the selected month below the screen, so that a change renders only the parts that show it.
 * The month is in the store, where saving a record can move it.
 */
export function CalendarMonthProvider({ workplaceId, today, children }) {
  const { setCalendarMonth } = useActions();
  const currentMonth = getMonth(today);
  const period = useAppStore((state) => state.calendarMonth) ?? currentMonth;
  const scope = { period, workplaceId };
  const figures = buildCalendarMonth(useAppData(), scope, useLatestToday(workplaceId));
  const selectMonth = (month) => setCalendarMonth(month === currentMonth ? null : month);
  return (
    <CalendarMonthContext value={{ ...figures, scope, today, selectMonth }}>
      {children}
    </CalendarMonthContext>
  );
}

/** Returns the result of buildCalendarMonth, with its `scope`, `today` and `selectMonth(month)`. */
export function useCalendarMonth() {
  return useContext(CalendarMonthContext);
}
