import { Children } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';

/** Buttons side by side, which stack when their labels do not fit. */
export default function ButtonRow({ children }) {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={tw`min-w-28 max-w-full grow`}>
          {child}
        </View>
      ))}
    </View>
  );
}
