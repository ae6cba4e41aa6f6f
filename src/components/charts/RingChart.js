import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';
import { sumBy } from '../../utils/arrays';

const SIZE = 100;
const THICKNESS = 17;
const SEGMENT_GAP = 2;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - THICKNESS) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

function sumCounts(segments) {
  return sumBy(segments, (segment) => segment.count);
}

/** A decorative ring around `children`. `segments` are `{ count, color }`, clockwise from the top. */
export default function RingChart({ segments, children }) {
  const { tw, colors } = useTheme();
  const visibleSegments = segments.filter((segment) => segment.count > 0);
  const totalCount = sumCounts(segments);
  const gap = visibleSegments.length > 1 ? SEGMENT_GAP : 0;
  const getLength = (count) => Math.max(1, (count / totalCount) * CIRCUMFERENCE - gap);
  const getStartAngle = (index) =>
    (sumCounts(visibleSegments.slice(0, index)) / totalCount) * 360 - 90;
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE}>
        {visibleSegments.map(({ count, color }, index) => (
          <Circle
            key={color}
            cx={CENTER}
            cy={CENTER}
            r={RADIUS}
            fill="none"
            stroke={colors[color]}
            strokeWidth={THICKNESS}
            strokeDasharray={[getLength(count), CIRCUMFERENCE]}
            transform={`rotate(${getStartAngle(index)} ${CENTER} ${CENTER})`}
          />
        ))}
      </Svg>
      <View style={tw`absolute inset-0 items-center justify-center`}>{children}</View>
    </View>
  );
}
