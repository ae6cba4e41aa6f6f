import { Children } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';

/** Draws a rule between its children. */
export default function DividedList({ children }) {
  const { tw } = useTheme();
  return (
    <View>
      {Children.toArray(children).map((child, index) => (
        <View key={child.key} style={index > 0 && tw`border-t border-border`}>
          {child}
        </View>
      ))}
    </View>
  );
}
