import DailyBarChart from '../../components/charts/DailyBarChart';
import EmptyChart from '../../components/charts/EmptyChart';
import MonthlyLineChart from '../../components/charts/MonthlyLineChart';
import Grid from '../../components/common/Grid';
import Icon from '../../components/common/Icon';
import SegmentedControl from '../../components/common/SegmentedControl';
import HeaderBar from '../../components/layout/HeaderBar';
import Screen from '../../components/layout/Screen';
import PeriodCard from '../../components/pickers/PeriodCard';
import { useScopeSelection } from '../../components/pickers/useScopeSelection';
import Breakdowns from '../../components/reports/Breakdowns';
import CustomerTypesCard from '../../components/reports/CustomerTypesCard';
import MonthTable from '../../components/reports/MonthTable';
import RecalculateRow from '../../components/reports/RecalculateRow';
import ReportHero from '../../components/reports/ReportHero';
import ReportLedger from '../../components/reports/ReportLedger';
import ShortcutTile from '../../components/reports/ShortcutTile';
import StatementShortcuts from '../../components/reports/StatementShortcuts';
import StatTiles from '../../components/reports/StatTiles';
import { useReportFilter } from '../../components/reports/useReportFilter';
import WorkplaceButton from '../../components/workplace/WorkplaceButton';
import { buildReport } from '../../domain/reports/report';
import { useAppData } from '../../hooks/useAppStore';
import { useLatestToday } from '../../hooks/useWorkplaceFilter';
import { PERIOD_UNIT_LABELS } from '../../presenters/labels';

export default function ReportsScreen({ navigation }) {
  const { scope, unit, today, setUnit, selectPeriod, openWorkplacePicker } =
    useScopeSelection(useReportFilter());
  const report = buildReport(useAppData(), scope, useLatestToday(scope.workplaceId));
  const { subperiods, totals, hasRecords } = report;
  const isYear = unit === 'year';
  const Chart = isYear ? MonthlyLineChart : DailyBarChart;

  const header = (
    <HeaderBar>
      <WorkplaceButton workplaceId={scope.workplaceId} isCompact onPress={openWorkplacePicker} />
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
      {isYear ? (
        <Grid columnCount={1}>
          <ShortcutTile
            leading={<Icon name="document-text-outline" size={16} />}
            title="Tax summary"
            caption="確定申告: the figures for your return"
            onPress={() => navigation.navigate('TaxSummary', { period: scope.period })}
          />
        </Grid>
      ) : (
        <StatementShortcuts scope={scope} />
      )}
      <ReportLedger report={report} />
      {isYear && hasRecords && <MonthTable months={subperiods} onSelectMonth={selectPeriod} />}
      {totals.treatmentCount > 0 && <CustomerTypesCard totals={totals} />}
      <Breakdowns report={report} />
      {!isYear && totals.workedDayCount > 0 && <RecalculateRow report={report} />}
    </Screen>
  );
}
