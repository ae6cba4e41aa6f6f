import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { G, Path, Text } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { TEXT_VARIANTS } from '../../theme/typography';
import { sortBy } from '../../utils/arrays';
import { joinCaption } from '../../utils/formatText';
import { createChartScale } from './chartScale';
import ChartTooltip from './ChartTooltip';

// The screen's padding plus the card's border and padding, on both sides.
const HORIZONTAL_MARGIN = 46;
const PADDING = { top: 8, right: 10, bottom: 22, left: 10 };
const VALUE_AXIS_PADDING = { ...PADDING, left: 44 };
const LABEL_GAP = 6;

/**
 * The axes, touch handling and text alternative of a chart. `points` are `{ x, y, name }`, with x
 * from 1 to `slotCount` and y in yen, and `xTicks` are `{ x, label }`. `renderSeries(seriesProps,
 * selectedPoint)` returns Victory series. The axes are plain SVG, because VictoryChart and
 * VictoryAxis take several times as long to render as the series.
 */
export default function TakeHomeChart({
  title,
  height,
  points,
  slotCount,
  xTicks,
  hasValueAxis,
  renderSeries,
}) {
  const { tw, colors } = useTheme();
  const { formatYen, formatCompactYen, formatSpokenYen } = useYenFormatter();
  const width = useWindowDimensions().width - HORIZONTAL_MARGIN;
  const [touchedX, setTouchedX] = useState(null);

  const padding = hasValueAxis ? VALUE_AXIS_PADDING : PADDING;
  const frame = { width, height, padding };
  const { domain, yTicks, scaleX, scaleY } = createChartScale(frame, points, slotCount);
  const gridLines = (hasValueAxis ? yTicks : [0]).map(
    (tick) => `M${padding.left} ${scaleY(tick)}H${width - padding.right}`,
  );
  const selectedPoint =
    points.find((point) => point.x === touchedX) ?? sortBy(points, (point) => point.y).at(-1);
  const spokenPoints = points.map((point) => `${point.name}, ${formatSpokenYen(point.y)}`);
  const { fontFamily, fontSize } = TEXT_VARIANTS.small.style;

  function selectNearestPoint({ nativeEvent: { locationX } }) {
    setTouchedX(sortBy(points, (point) => Math.abs(scaleX(point.x) - locationX))[0].x);
  }

  return (
    <>
      <ChartTooltip
        text={joinCaption(selectedPoint.name, formatYen(selectedPoint.y))}
        center={scaleX(selectedPoint.x)}
        chartWidth={width}
      />
      <View>
        <Svg aria-hidden width={width} height={height}>
          <Path d={gridLines.join('')} stroke={colors.border} />
          <G fontFamily={fontFamily} fontSize={fontSize} fill={colors.muted}>
            {xTicks.map(({ x, label }) => (
              <Text key={x} x={scaleX(x)} y={height - LABEL_GAP} textAnchor="middle">
                {label}
              </Text>
            ))}
            {hasValueAxis &&
              yTicks.map((tick) => (
                <Text
                  key={tick}
                  x={padding.left - LABEL_GAP}
                  y={scaleY(tick) + fontSize / 3}
                  textAnchor="end"
                >
                  {formatCompactYen(tick)}
                </Text>
              ))}
          </G>
          {renderSeries({ ...frame, domain, data: points, standalone: false }, selectedPoint)}
        </Svg>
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
    </>
  );
}
