import DailyBarChart from '../../components/charts/DailyBarChart';
import EmptyChart from '../../components/charts/EmptyChart';
import MonthlyLineChart from '../../components/charts/MonthlyLineChart';
import LedgerCard from '../../components/common/LedgerCard';
import ListCard from '../../components/common/ListCard';
import ListRow from '../../components/common/ListRow';
import SegmentedControl from '../../components/common/SegmentedControl';
import HeaderBar from '../../components/layout/HeaderBar';
import Screen from '../../components/layout/Screen';
import PeriodCard from '../../components/pickers/PeriodCard';
import { useScopeSelection } from '../../components/pickers/useScopeSelection';
import Breakdowns from '../../components/reports/Breakdowns';
import MonthActions from '../../components/reports/MonthActions';
import MonthTable from '../../components/reports/MonthTable';
import ReportHero from '../../components/reports/ReportHero';
import StatTiles from '../../components/reports/StatTiles';
import WorkplaceButton from '../../components/workplace/WorkplaceButton';
import { buildReport } from '../../domain/reports/report';
import { useAppData } from '../../hooks/useAppStore';
import { PERIOD_UNIT_LABELS } from '../../presenters/labels';
import { buildLedger, listTakeHomeLines } from '../../presenters/ledger';

export default function ReportsScreen({ navigation }) {
  const appData = useAppData();
  const { scope, unit, today, workplaceName, setUnit, selectPeriod, openWorkplacePicker } =
    useScopeSelection(appData);
  const { subperiods, hasRecords, averages, comparison } = buildReport(appData, scope, today);
  const ledger = buildLedger(appData, scope);
  const { totals } = ledger;
  const Chart = unit === 'year' ? MonthlyLineChart : DailyBarChart;

  const header = (
    <HeaderBar>
      <WorkplaceButton name={workplaceName} onPress={openWorkplacePicker} />
      <SegmentedControl
        variant="header"
        label="Period"
        labels={PERIOD_UNIT_LABELS}
        value={unit}
        onChange={setUnit}
      />
    </HeaderBar>
  );
  const hero = (
    <ReportHero period={scope.period} takeHomeYen={totals.takeHomeYen} comparison={comparison} />
  );

  return (
    <Screen header={header} hero={hero} scrollResetKey={unit}>
      <PeriodCard period={scope.period} today={today} onChange={selectPeriod}>
        {hasRecords ? <Chart subperiods={subperiods} today={today} /> : <EmptyChart />}
      </PeriodCard>
      <LedgerCard lines={listTakeHomeLines(ledger)} />
      <StatTiles totals={totals} averages={averages} />
      {unit === 'month' && <MonthActions scope={scope} hasWorkedDays={totals.workedDayCount > 0} />}
      {unit === 'year' && hasRecords && (
        <>
          <ListCard>
            <ListRow
              icon="document-text-outline"
              tone="warning"
              title="Tax summary"
              caption="確定申告: the figures for your return"
              onPress={() => navigation.navigate('TaxSummary', { year: scope.period })}
            />
          </ListCard>
          <MonthTable months={subperiods} onSelectMonth={selectPeriod} />
        </>
      )}
      {hasRecords && <Breakdowns scope={scope} totals={totals} />}
    </Screen>
  );
}
