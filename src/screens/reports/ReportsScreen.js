import DailyBarChart from '../../components/charts/DailyBarChart';
import EmptyChart from '../../components/charts/EmptyChart';
import MonthlyLineChart from '../../components/charts/MonthlyLineChart';
import Disclosure from '../../components/common/Disclosure';
import ListCard from '../../components/common/ListCard';
import ListRow from '../../components/common/ListRow';
import SegmentedControl from '../../components/common/SegmentedControl';
import HeaderBar from '../../components/layout/HeaderBar';
import Screen from '../../components/layout/Screen';
import PeriodCard from '../../components/pickers/PeriodCard';
import { useScopeSelection } from '../../components/pickers/useScopeSelection';
import CoursesCard from '../../components/reports/CoursesCard';
import CustomerTypesCard from '../../components/reports/CustomerTypesCard';
import ExpenseCategories from '../../components/reports/ExpenseCategories';
import MonthTable from '../../components/reports/MonthTable';
import RecalculateRow from '../../components/reports/RecalculateRow';
import ReportHero from '../../components/reports/ReportHero';
import ReportLedger from '../../components/reports/ReportLedger';
import StatementShortcuts from '../../components/reports/StatementShortcuts';
import StatTiles from '../../components/reports/StatTiles';
import { useReportFilter } from '../../components/reports/useReportFilter';
import WeekdaysCard from '../../components/reports/WeekdaysCard';
import WorkplaceButton from '../../components/workplace/WorkplaceButton';
import { buildReport } from '../../domain/reports/report';
import { useAppData } from '../../hooks/useAppStore';
import { PERIOD_UNIT_LABELS } from '../../presenters/labels';

export default function ReportsScreen({ navigation }) {
  const { scope, unit, today, setUnit, selectPeriod, openWorkplacePicker } =
    useScopeSelection(useReportFilter());
  const report = buildReport(useAppData(), scope, today);
  const { subperiods, totals, hasRecords } = report;
  const isYear = unit === 'year';
  const Chart = isYear ? MonthlyLineChart : DailyBarChart;

  const header = (
    <HeaderBar>
      <WorkplaceButton workplaceId={scope.workplaceId} onPress={openWorkplacePicker} />
      <SegmentedControl
        variant="header"
        label="Period"
        labels={PERIOD_UNIT_LABELS}
        value={unit}
        onChange={setUnit}
      />
    </HeaderBar>
  );

  return (
    <Screen header={header} hero={<ReportHero report={report} />} scrollResetKey={unit}>
      <PeriodCard period={scope.period} today={today} onChange={selectPeriod}>
        {hasRecords ? <Chart subperiods={subperiods} today={today} /> : <EmptyChart />}
      </PeriodCard>
      <StatTiles report={report} />
      <ReportLedger report={report} />
      {isYear ? (
        <ListCard>
          <ListRow
            icon="document-text-outline"
            tone="warning"
            title="Tax summary"
            caption="確定申告: the figures for your return"
            onPress={() => navigation.navigate('TaxSummary', { period: scope.period })}
          />
        </ListCard>
      ) : (
        <StatementShortcuts scope={scope} />
      )}
      {isYear && hasRecords && <MonthTable months={subperiods} onSelectMonth={selectPeriod} />}
      {totals.treatmentCount > 0 && (
        <>
          <CustomerTypesCard totals={totals} />
          <CoursesCard scope={scope} />
        </>
      )}
      {totals.workedDayCount > 0 && <WeekdaysCard report={report} />}
      {totals.expensesYen > 0 && (
        <Disclosure title="What you spent on">
          <ExpenseCategories scope={scope} />
        </Disclosure>
      )}
      {!isYear && totals.workedDayCount > 0 && <RecalculateRow report={report} />}
    </Screen>
  );
}
