import BackupReminder from '../../components/calendar/BackupReminder';
import CalendarCard from '../../components/calendar/CalendarCard';
import CalendarHeader from '../../components/calendar/CalendarHeader';
import CalendarHero from '../../components/calendar/CalendarHero';
import MonthCards from '../../components/calendar/MonthCards';
import TodayBar from '../../components/calendar/TodayBar';
import { useCalendarMonth } from '../../components/calendar/useCalendarMonth';
import EmptyCard from '../../components/common/EmptyCard';
import Screen from '../../components/layout/Screen';
import DueRecurrencesCard from '../../components/recurrence/DueRecurrencesCard';
import FilingSeasonCard from '../../components/tax/FilingSeasonCard';
import RatesCheckCard from '../../components/workplace/RatesCheckCard';
import { buildCalendarMonth } from '../../domain/reports/calendarMonth';
import { useAppData } from '../../hooks/useAppStore';
import { useWorkplaceFilter } from '../../hooks/useWorkplaceFilter';

export default function CalendarScreen() {
  const { workplaceId, today } = useWorkplaceFilter();
  const [month, selectMonth] = useCalendarMonth(today);
  const scope = { period: month, workplaceId };
  const calendarMonth = buildCalendarMonth(useAppData(), scope, today);

  return (
    <Screen
      header={<CalendarHeader />}
      hero={<CalendarHero scope={scope} today={today} calendarMonth={calendarMonth} />}
      footer={<TodayBar workplaceId={workplaceId} today={today} />}
    >
      <RatesCheckCard workplaceId={workplaceId} />
      <BackupReminder />
      <CalendarCard
        scope={scope}
        today={today}
        calendarMonth={calendarMonth}
        onMonthChange={selectMonth}
      />
      <DueRecurrencesCard />
      <FilingSeasonCard />
      {calendarMonth.totals.treatmentCount === 0 && (
        <EmptyCard message="No treatments yet — tap a day to add one." />
      )}
      <MonthCards month={month} workplaceId={workplaceId} today={today} />
    </Screen>
  );
}
