import { VictoryBar } from 'victory-native';

import { getDayOfMonth } from '../../domain/dates';
import { useTheme } from '../../hooks/useTheme';
import { formatDayOfMonth } from '../../utils/formatDate';
import TakeHomeChart from './TakeHomeChart';

const DAY_TICKS = [1, 8, 15, 22, 29];

/** `subperiods` is a month's listSubperiodTotals, with at least one record. */
export default function DailyBarChart({ subperiods: days }) {
  const { colors } = useTheme();
  const points = days
    .filter((day) => day.hasRecords)
    .map(({ period, totals }) => ({
      x: getDayOfMonth(period),
      y: totals.takeHomeYen,
      name: formatDayOfMonth(period),
    }));

  function renderBars(selectedPoint) {
    const getFill = ({ datum }) => {
      if (datum.y < 0) return colors.warning;
      return datum.x === selectedPoint.x ? colors.accent : colors.chartGreen;
    };
    const getOpacity = ({ datum }) => (datum.x === selectedPoint.x ? 1 : 0.65);
    return (
      <VictoryBar
        data={points}
        barWidth={6}
        cornerRadius={{ top: 2 }}
        style={{ data: { fill: getFill, fillOpacity: getOpacity } }}
      />
    );
  }

  return (
    <TakeHomeChart
      title="Take-home by day"
      points={points}
      slotCount={days.length}
      xTicks={DAY_TICKS.filter((day) => day <= days.length)}
      renderSeries={renderBars}
    />
  );
}
