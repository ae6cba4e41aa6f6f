import { useNavigation } from '@react-navigation/native';

import { offsetPeriod } from '../../domain/dates';
import MonthGrid from '../pickers/MonthGrid';
import PeriodCard from '../pickers/PeriodCard';
import DayCell from './DayCell';
import SwipePager from './SwipePager';
import WorkplaceLegend from './WorkplaceLegend';

/** `calendarMonth` is the result of buildCalendarMonth for `scope`. */
export default function CalendarCard({ scope, today, calendarMonth, onMonthChange }) {
  const navigation = useNavigation();
  const { period: month, workplaceId } = scope;
  const { summariesByDate, mismatchesByDate, workedWorkplaces } = calendarMonth;
  const maxTakeHomeYen = Math.max(
    ...[...summariesByDate.values()].map((summary) => summary.takeHomeYen),
  );

  function renderDate(date, restDayColor) {
    return (
      <DayCell
        date={date}
        restDayColor={restDayColor}
        isToday={date === today}
        {...summariesByDate.get(date)}
        maxTakeHomeYen={maxTakeHomeYen}
        payoutMismatches={mismatchesByDate.get(date)}
        onPress={() => navigation.navigate('DayDetail', { workplaceId, date })}
      />
    );
  }

  return (
    <PeriodCard period={month} today={today} onChange={onMonthChange}>
      <SwipePager onPageChange={(offset) => onMonthChange(offsetPeriod(month, offset))}>
        <MonthGrid month={month} renderDate={renderDate} />
      </SwipePager>
      {workedWorkplaces.length > 0 && <WorkplaceLegend workplaces={workedWorkplaces} />}
    </PeriodCard>
  );
}
