import { Rect } from 'react-native-svg';
import { VictoryBar } from 'victory-native';

import { getDayOfMonth } from '../../domain/dates';
import { useTheme } from '../../hooks/useTheme';
import { formatDayOfMonth } from '../../utils/formatDate';
import TakeHomeChart from './TakeHomeChart';

const HEIGHT = 96;
const DAY_TICKS = [1, 8, 15, 22, 29].map((day) => ({ x: day, label: day }));
const BAR_WIDTH = 6.5;
const UNSELECTED_OPACITY = 0.65;

/** Victory supplies the position. Its own Bar is four components, and sets props that SVG lacks. */
function DayBar({ x, y, y0, datum, selectedX }) {
  const { colors } = useTheme();
  const isSelected = datum.x === selectedX;
  const positiveFill = isSelected ? colors.accent : colors.chartGreen;
  return (
    <Rect
      x={x - BAR_WIDTH / 2}
      y={Math.min(y, y0)}
      width={BAR_WIDTH}
      height={Math.abs(y - y0)}
      rx={2}
      fill={datum.y < 0 ? colors.warning : positiveFill}
      fillOpacity={isSelected ? 1 : UNSELECTED_OPACITY}
    />
  );
}

/** `subperiods` are those of a month's report, with at least one record. */
export default function DailyBarChart({ subperiods: days }) {
  const points = days
    .filter((day) => day.hasRecords)
    .map(({ period, totals }) => ({
      x: getDayOfMonth(period),
      y: totals.takeHomeYen,
      name: formatDayOfMonth(period),
    }));

  return (
    <TakeHomeChart
      title="Take-home by day"
      height={HEIGHT}
      points={points}
      slotCount={days.length}
      xTicks={DAY_TICKS.filter(({ x }) => x <= days.length)}
      renderSeries={(seriesProps, selectedPoint) => (
        <VictoryBar {...seriesProps} dataComponent={<DayBar selectedX={selectedPoint.x} />} />
      )}
    />
  );
}
