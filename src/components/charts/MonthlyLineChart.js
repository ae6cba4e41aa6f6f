import { VictoryArea, VictoryScatter } from 'victory-native';

import { useTheme } from '../../hooks/useTheme';
import { createRange } from '../../utils/arrays';
import { formatShortMonth } from '../../utils/formatDate';
import TakeHomeChart from './TakeHomeChart';

/** `subperiods` is a year's listSubperiodTotals, with at least one record. */
export default function MonthlyLineChart({ subperiods: months, today }) {
  const { colors } = useTheme();
  // A month still to come is left out, since drawing it as 0 would look like a fall.
  const lastIndex = months.findLastIndex((month) => month.hasRecords || month.period <= today);
  const points = months.slice(0, lastIndex + 1).map(({ period, totals }, index) => ({
    x: index + 1,
    y: totals.takeHomeYen,
    name: formatShortMonth(period),
  }));

  function renderLine(selectedPoint) {
    const isSelected = ({ datum }) => datum.x === selectedPoint.x;
    const areaStyle = {
      fill: colors.chartGreen,
      fillOpacity: 0.18,
      stroke: colors.accent,
      strokeWidth: 2,
    };
    const markerStyle = {
      fill: (props) => (isSelected(props) ? colors.accent : colors.surface),
      stroke: colors.accent,
      strokeWidth: 1.5,
    };
    return [
      points.length > 1 && (
        <VictoryArea key="line" data={points} y0={() => 0} style={{ data: areaStyle }} />
      ),
      <VictoryScatter
        key="markers"
        data={points}
        size={(props) => (isSelected(props) ? 5 : 3)}
        style={{ data: markerStyle }}
      />,
    ];
  }

  return (
    <TakeHomeChart
      title="Take-home by month"
      points={points}
      slotCount={months.length}
      xTicks={createRange(1, months.length)}
      formatXTick={(x) => formatShortMonth(months[x - 1].period)[0]}
      renderSeries={renderLine}
    />
  );
}
