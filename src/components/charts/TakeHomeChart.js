import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { VictoryAxis, VictoryChart } from 'victory-native';

import { useTheme } from '../../hooks/useTheme';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { TEXT_VARIANTS } from '../../theme/typography';
import { sortBy } from '../../utils/arrays';
import { joinCaption } from '../../utils/formatText';
import ChartTooltip from './ChartTooltip';

const HEIGHT = 140;
const PADDING = { top: 8, right: 10, bottom: 24, left: 46 };
// The screen's padding plus the card's border and padding, on both sides.
const HORIZONTAL_MARGIN = 46;
// Keeps the axis on whole yen when the values are tiny.
const MIN_AXIS_YEN = 1000;
const HEADROOM_FACTOR = 1.08;

/**
 * The axes, touch handling and text alternative of a chart. `points` are `{ x, y, name }`, with x
 * from 1 to `slotCount` and y in yen. `renderSeries(selectedPoint)` returns Victory series.
 */
export default function TakeHomeChart({
  title,
  points,
  slotCount,
  xTicks,
  formatXTick,
  renderSeries,
}) {
  const { tw, colors } = useTheme();
  const { formatYen, formatCompactYen, formatSpokenYen } = useYenFormatter();
  const width = useWindowDimensions().width - HORIZONTAL_MARGIN;
  const [touchedX, setTouchedX] = useState(null);

  const slotWidth = (width - PADDING.left - PADDING.right) / slotCount;
  const getCenter = (point) => PADDING.left + (point.x - 0.5) * slotWidth;
  const pointsByValue = sortBy(points, (point) => point.y);
  const selectedPoint = points.find((point) => point.x === touchedX) ?? pointsByValue.at(-1);
  const yDomain = [Math.min(0, pointsByValue[0].y), Math.max(MIN_AXIS_YEN, pointsByValue.at(-1).y)];
  const spokenPoints = points.map((point) => `${point.name}, ${formatSpokenYen(point.y)}`);

  const { fontFamily, fontSize } = TEXT_VARIANTS.small.style;
  const axisStyle = {
    axis: { stroke: 'none' },
    tickLabels: { fontFamily, fontSize, fill: colors.muted, padding: 6 },
  };

  function selectNearestPoint({ nativeEvent: { locationX } }) {
    setTouchedX(sortBy(points, (point) => Math.abs(getCenter(point) - locationX))[0].x);
  }

  return (
    <View>
      <ChartTooltip
        text={joinCaption(selectedPoint.name, formatYen(selectedPoint.y))}
        center={getCenter(selectedPoint)}
        chartWidth={width}
      />
      <View>
        <View aria-hidden>
          <VictoryChart
            width={width}
            height={HEIGHT}
            padding={PADDING}
            domain={{
              x: [0.5, slotCount + 0.5],
              y: yDomain.map((limit) => limit * HEADROOM_FACTOR),
            }}
          >
            <VictoryAxis
              dependentAxis
              crossAxis={false}
              tickCount={4}
              tickFormat={(tick) => formatCompactYen(tick)}
              style={{ ...axisStyle, grid: { stroke: colors.border, strokeDasharray: '3 4' } }}
            />
            <VictoryAxis
              offsetY={PADDING.bottom}
              tickValues={xTicks}
              tickFormat={formatXTick}
              style={axisStyle}
            />
            {renderSeries(selectedPoint)}
          </VictoryChart>
        </View>
        {/* Victory's own press events are reported not to fire on Android. */}
        <View
          accessible
          role="img"
          aria-label={`${title}: ${spokenPoints.join('; ')}`}
          style={tw`absolute inset-0`}
          onStartShouldSetResponder={() => true}
          onResponderGrant={selectNearestPoint}
          onResponderMove={selectNearestPoint}
        />
      </View>
    </View>
  );
}
