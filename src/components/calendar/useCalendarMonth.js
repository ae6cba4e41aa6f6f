import { getMonth } from '../../domain/dates';
import { useActions, useAppStore } from '../../hooks/useAppStore';

/** Like useSelectedMonth, but kept in the store so that saving a record can move it. */
export function useCalendarMonth(today) {
  const currentMonth = getMonth(today);
  const calendarMonth = useAppStore((state) => state.calendarMonth);
  const { setCalendarMonth } = useActions();
  return [
    calendarMonth ?? currentMonth,
    (month) => setCalendarMonth(month === currentMonth ? null : month),
  ];
}
