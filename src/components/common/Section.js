import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import AppText from './AppText';

export default function Section({ title, count, children }) {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-2`}>
      <View style={tw`flex-row items-baseline gap-2 px-0.5`}>
        <AppText role="heading" variant="title" style={tw`shrink`}>
          {title}
        </AppText>
        {count > 0 && <AppText color="muted">{count}</AppText>}
      </View>
      {children}
    </View>
  );
}
