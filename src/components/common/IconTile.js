import { memo } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { TONES } from '../../theme';
import Icon from './Icon';

function IconTile({ icon, tone = 'accent', size = 40 }) {
  const { tw } = useTheme();
  const { color, fill } = TONES[tone];
  const dimensions = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[tw`items-center justify-center bg-${fill}`, dimensions]}>
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

export default memo(IconTile);
