import { useNavigation } from '@react-navigation/native';

import { offsetPeriod } from '../../domain/dates';
import { calculateTotalsByDate } from '../../domain/pay/totals';
import { listDayChecks } from '../../domain/reports/payoutCheck';
import { useAppData } from '../../hooks/useAppStore';
import MonthGrid from '../pickers/MonthGrid';
import PeriodCard from '../pickers/PeriodCard';
import DayCell from './DayCell';
import SwipePager from './SwipePager';

export default function CalendarCard({ scope, today, onMonthChange }) {
  const navigation = useNavigation();
  const appData = useAppData();
  const { period: month, workplaceId } = scope;
  const totalsByDate = calculateTotalsByDate(appData, scope);
  const maxTakeHomeYen = Math.max(
    ...[...totalsByDate.values()].map((totals) => totals.takeHomeYen),
  );
  const payoutChecks = new Map(listDayChecks(appData, scope).map((check) => [check.date, check]));

  function renderDate(date, weekendColor) {
    return (
      <DayCell
        date={date}
        weekendColor={weekendColor}
        isToday={date === today}
        takeHomeYen={totalsByDate.get(date)?.takeHomeYen}
        maxTakeHomeYen={maxTakeHomeYen}
        payoutCheck={payoutChecks.get(date)}
        onPress={() => navigation.navigate('DayDetail', { workplaceId, date })}
      />
    );
  }

  return (
    <PeriodCard period={month} today={today} onChange={onMonthChange}>
      <SwipePager onPageChange={(offset) => onMonthChange(offsetPeriod(month, offset))}>
        <MonthGrid month={month} renderDate={renderDate} />
      </SwipePager>
    </PeriodCard>
  );
}
