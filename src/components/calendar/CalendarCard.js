import { useNavigation } from '@react-navigation/native';

import { offsetPeriod } from '../../domain/dates';
import MonthGrid from '../pickers/MonthGrid';
import PeriodCard from '../pickers/PeriodCard';
import { useCalendarMonth } from './CalendarMonthContext';
import DayCell from './DayCell';
import SwipePager from './SwipePager';
import WorkplaceLegend from './WorkplaceLegend';

export default function CalendarCard() {
  const navigation = useNavigation();
  const { scope, today, selectMonth, summariesByDate, mismatchesByDate, workedWorkplaces } =
    useCalendarMonth();
  const { period: month, workplaceId } = scope;
  const maxTakeHomeYen = Math.max(
    ...[...summariesByDate.values()].map((summary) => summary.takeHomeYen),
  );

  function renderDate({ date, ...cellProps }) {
    return (
      <DayCell
        date={date}
        {...cellProps}
        isToday={date === today}
        {...summariesByDate.get(date)}
        maxTakeHomeYen={maxTakeHomeYen}
        payoutMismatches={mismatchesByDate.get(date)}
        onPress={() => navigation.navigate('DayDetail', { workplaceId, date })}
      />
    );
  }

  return (
    <PeriodCard period={month} today={today} onChange={selectMonth}>
      <SwipePager onPageChange={(offset) => selectMonth(offsetPeriod(month, offset))}>
        <MonthGrid month={month} renderDate={renderDate} />
      </SwipePager>
      {workedWorkplaces.length > 0 && <WorkplaceLegend workplaces={workedWorkplaces} />}
    </PeriodCard>
  );
}
