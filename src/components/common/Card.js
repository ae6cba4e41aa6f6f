import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import AppText from './AppText';
import Caption from './Caption';

export default function Card({ title, caption, style, children }) {
  const { tw } = useTheme();
  return (
    <View style={[tw`gap-3 rounded-card border border-border bg-surface p-4`, style]}>
      {title && (
        <View style={tw`gap-0.5`}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {caption && <Caption>{caption}</Caption>}
        </View>
      )}
      {children}
    </View>
  );
}
