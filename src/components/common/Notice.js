import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { TONES } from '../../theme';
import AppText from './AppText';
import Caption from './Caption';
import Icon from './Icon';

/** A tinted message. `children` are controls at its end. */
export default function Notice({ icon, tone = 'warning', message, detail, children, ...props }) {
  const { tw } = useTheme();
  const { color, fill } = TONES[tone];
  return (
    <View style={tw`flex-row items-center gap-2 rounded-button px-3 bg-${fill}`} {...props}>
      <Icon name={icon} color={color} />
      <View style={tw`flex-1 py-2.5`}>
        <AppText color={color}>{message}</AppText>
        {detail && <Caption color={color}>{detail}</Caption>}
      </View>
      {children}
    </View>
  );
}
