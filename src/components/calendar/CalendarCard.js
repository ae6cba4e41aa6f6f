import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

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
  const isEndingSwipeRef = useRef(false);
  const { period: month, workplaceId } = scope;
  const totalsByDate = calculateTotalsByDate(appData, scope);
  const maxTakeHomeYen = Math.max(
    ...[...totalsByDate.values()].map((totals) => totals.takeHomeYen),
  );
  const payoutChecks = new Map(listDayChecks(appData, scope).map((check) => [check.date, check]));

  // A cell follows the swipe, so the release that ends it can also arrive as a press on that cell.
  function swipeMonth(offset) {
    isEndingSwipeRef.current = true;
    setTimeout(() => {
      isEndingSwipeRef.current = false;
    });
    onMonthChange(offsetPeriod(month, offset));
  }

  function openDay(date) {
    if (!isEndingSwipeRef.current) navigation.navigate('DayDetail', { workplaceId, date });
  }

  function renderDate(date, weekendColor) {
    return (
      <DayCell
        date={date}
        weekendColor={weekendColor}
        isToday={date === today}
        takeHomeYen={totalsByDate.get(date)?.takeHomeYen}
        maxTakeHomeYen={maxTakeHomeYen}
        payoutCheck={payoutChecks.get(date)}
        onPress={() => openDay(date)}
      />
    );
  }

  return (
    <PeriodCard period={month} today={today} onChange={onMonthChange}>
      <SwipePager onPageChange={swipeMonth}>
        <MonthGrid month={month} renderDate={renderDate} />
      </SwipePager>
    </PeriodCard>
  );
}
