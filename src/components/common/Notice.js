import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { TONES } from '../../theme';
import AppText from './AppText';
import Caption from './Caption';
import Icon from './Icon';

/** A tinted message. `children` are controls at its end. `isCompact` is for a fixed bar. */
export default function Notice({
  icon,
  tone = 'warning',
  message,
  detail,
  isCompact,
  children,
  ...props
}) {
  const { tw } = useTheme();
  const { color, fill } = TONES[tone];
  return (
    <View style={tw`flex-row items-center gap-2 rounded-button px-3 bg-${fill}`} {...props}>
      <Icon name={icon} color={color} />
      <View style={tw`flex-1 py-2.5`}>
        <AppText variant={isCompact ? 'caption' : 'body'} color={color} isCompact={isCompact}>
          {message}
        </AppText>
        {detail && <Caption color={color}>{detail}</Caption>}
      </View>
      {children}
    </View>
  );
}
