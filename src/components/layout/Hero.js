import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';

/** The gradient under the header bar. With `isOverlapped`, the first card covers its lower edge. */
export default function Hero({ isOverlapped, children }) {
  const { tw, colors } = useTheme();
  return (
    <View style={isOverlapped && tw`-mb-11`}>
      {/* Fills the gap that iOS opens above the content when it is pulled down. */}
      <View style={tw`absolute inset-x-0 -top-200 h-200 bg-headerStart`} />
      <LinearGradient
        colors={[colors.headerStart, colors.headerEnd]}
        style={tw.style('gap-2 px-5 pt-1', isOverlapped ? 'pb-10' : 'pb-4')}
      >
        {children}
      </LinearGradient>
    </View>
  );
}
