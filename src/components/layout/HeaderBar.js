import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../hooks/useTheme';

/** The green bar that stays at the top of a screen, under the status bar. */
export default function HeaderBar({ style, children }) {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[tw`bg-headerStart`, { paddingTop: insets.top }]}>
      <View style={[tw`min-h-15 flex-row items-center justify-between gap-2 px-4 py-1`, style]}>
        {children}
      </View>
    </View>
  );
}
