import { useNavigation } from '@react-navigation/native';

import { offsetPeriod } from '../../domain/dates';
import { comparePayout, listDayPayouts } from '../../domain/payouts';
import { calculateTotalsByDate } from '../../domain/totals';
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
  const payoutDifferences = new Map(
    listDayPayouts(appData, scope).map((payout) => [
      payout.period,
      comparePayout(payout).differenceYen,
    ]),
  );

  function renderDate(date, weekendColor) {
    return (
      <DayCell
        key={date}
        date={date}
        weekendColor={weekendColor}
        isToday={date === today}
        takeHomeYen={totalsByDate.get(date)?.takeHomeYen}
        maxTakeHomeYen={maxTakeHomeYen}
        payoutDifferenceYen={payoutDifferences.get(date)}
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
