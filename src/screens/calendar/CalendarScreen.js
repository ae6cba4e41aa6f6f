import BackupReminder from '../../components/backup/BackupReminder';
import CalendarCard from '../../components/calendar/CalendarCard';
import CalendarHeader from '../../components/calendar/CalendarHeader';
import CalendarHero from '../../components/calendar/CalendarHero';
import { CalendarMonthProvider } from '../../components/calendar/CalendarMonthContext';
import MonthCards from '../../components/calendar/MonthCards';
import TodayBar from '../../components/calendar/TodayBar';
import Screen from '../../components/layout/Screen';
import DueRecurrencesCard from '../../components/recurrence/DueRecurrencesCard';
import FilingSeasonCard from '../../components/tax/FilingSeasonCard';
import RatesCheckCard from '../../components/workplace/RatesCheckCard';
import { useWorkplaceFilter } from '../../hooks/useWorkplaceFilter';

export default function CalendarScreen() {
  const { workplaceId, today } = useWorkplaceFilter();
  return (
    <CalendarMonthProvider workplaceId={workplaceId} today={today}>
      <Screen
        header={<CalendarHeader />}
        hero={<CalendarHero />}
        footer={<TodayBar workplaceId={workplaceId} today={today} />}
      >
        <RatesCheckCard workplaceId={workplaceId} />
        <BackupReminder />
        <CalendarCard />
        <DueRecurrencesCard />
        <FilingSeasonCard />
        <MonthCards />
      </Screen>
    </CalendarMonthProvider>
  );
}
