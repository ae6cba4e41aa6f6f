import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import AppText from '../common/AppText';

/** A pill centred on `center`, which stops at the chart's edges. */
export default function ChartTooltip({ text, center, chartWidth }) {
  const { tw } = useTheme();
  // The row centres the pill together with a spacer, so a spacer of twice the offset moves the pill by
  // the offset. The spacer shrinks when the pill reaches an edge.
  const spacerWidth = 2 * center - chartWidth;
  return (
    <View
      style={tw.style('justify-center px-1', spacerWidth < 0 ? 'flex-row-reverse' : 'flex-row')}
    >
      <View style={[tw`shrink`, { width: Math.abs(spacerWidth) }]} />
      <View style={tw`rounded-lg bg-inverse px-3 py-0.5`}>
        <AppText variant="label" color="onInverse" isCompact>
          {text}
        </AppText>
      </View>
    </View>
  );
}
