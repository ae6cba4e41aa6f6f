import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { TONES } from '../../theme';
import AppText from './AppText';

export default function Badge({ label, tone = 'accent' }) {
  const { tw } = useTheme();
  const { color, fill } = TONES[tone];
  return (
    <View style={tw`rounded-full px-2 py-0.5 bg-${fill}`}>
      <AppText variant="smallStrong" color={color} isCompact>
        {label}
      </AppText>
    </View>
  );
}
