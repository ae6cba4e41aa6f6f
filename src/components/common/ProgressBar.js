import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';

/** A decorative bar; the text beside it states the value. `fraction` is from 0 to 1. */
export default function ProgressBar({ fraction, color = 'gold' }) {
  const { tw } = useTheme();
  return (
    <View style={tw`h-1.5 overflow-hidden rounded-full bg-track`}>
      <View style={[tw`h-full rounded-full bg-${color}`, { width: `${fraction * 100}%` }]} />
    </View>
  );
}
