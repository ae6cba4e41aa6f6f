import { Children } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useTheme } from '../../hooks/useTheme';

/** Equal columns that wrap. Under a large system font there is one column. */
export default function Grid({ columnCount = 2, children, ...props }) {
  const { tw } = useTheme();
  const hasLargeText = useHasLargeText();
  // Rounded down, so that rounding cannot push the last column onto a row of its own.
  const widthPct = hasLargeText ? 100 : Math.floor(10000 / columnCount) / 100;
  return (
    <View style={tw`-m-1 flex-row flex-wrap`} {...props}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[tw`p-1`, { width: `${widthPct}%` }]}>
          {child}
        </View>
      ))}
    </View>
  );
}
