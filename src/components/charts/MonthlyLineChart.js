import { Circle, G, Path } from 'react-native-svg';
import { Area, VictoryArea, VictoryScatter } from 'victory-native';

import { useTheme } from '../../hooks/useTheme';
import { formatShortMonth } from '../../utils/formatDate';
import TakeHomeChart from './TakeHomeChart';

const HEIGHT = 112;

/** Replaces Victory's Path, which sets accessibility props that an SVG path lacks. */
function AreaPath({ d, style }) {
  return <Path d={d} {...style} />;
}

function MonthPoint({ x, y, datum, selectedX }) {
  const { colors } = useTheme();
  const isSelected = datum.x === selectedX;
  return (
    <Circle
      cx={x}
      cy={y}
      r={isSelected ? 5 : 3}
      fill={isSelected ? colors.accent : colors.surface}
      stroke={colors.accent}
      strokeWidth={1.5}
    />
  );
}

/** `subperiods` are those of a year's report, with at least one record. */
export default function MonthlyLineChart({ subperiods: months, today }) {
  const { colors } = useTheme();
  const yearPoints = months.map(({ period, totals }, index) => ({
    x: index + 1,
    y: totals.takeHomeYen,
    name: formatShortMonth(period),
  }));
  // A month still to come is left out, since drawing it as 0 would look like a fall.
  const lastIndex = months.findLastIndex((month) => month.hasRecords || month.period <= today);
  const points = yearPoints.slice(0, lastIndex + 1);
  const areaStyle = {
    fill: colors.chartGreen,
    fillOpacity: 0.18,
    stroke: colors.accent,
    strokeWidth: 2,
  };

  function renderLine(seriesProps, selectedPoint) {
    return (
      <>
        {points.length > 1 && (
          <VictoryArea
            {...seriesProps}
            y0={() => 0}
            style={{ data: areaStyle }}
            dataComponent={<Area pathComponent={<AreaPath />} />}
            groupComponent={<G />}
          />
        )}
        <VictoryScatter
          {...seriesProps}
          dataComponent={<MonthPoint selectedX={selectedPoint.x} />}
        />
      </>
    );
  }

  return (
    <TakeHomeChart
      title="Take-home by month"
      height={HEIGHT}
      points={points}
      slotCount={months.length}
      xTicks={yearPoints.map(({ x, name }) => ({ x, label: name[0] }))}
      hasValueAxis
      renderSeries={renderLine}
    />
  );
}
