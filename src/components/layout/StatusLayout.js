import { StatusBar } from 'expo-status-bar';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useTheme } from '../../hooks/useTheme';
import AppText from '../common/AppText';
import IconTile from '../common/IconTile';

/** A full screen with one centred message, above the buttons in `children`. */
export default function StatusLayout({ icon, tone, title, message, children }) {
  const { tw, isDark } = useTheme();
  return (
    <SafeAreaView style={tw`flex-1 bg-page`}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ScrollView contentContainerStyle={tw`grow p-4`}>
        <View style={tw`grow items-center justify-center gap-3 px-6 py-6`}>
          <IconTile icon={icon} tone={tone} size={80} />
          <AppText role="heading" variant="heading" style={tw`text-center`}>
            {title}
          </AppText>
          <AppText color="muted" style={tw`text-center`}>
            {message}
          </AppText>
        </View>
        <View style={tw`gap-2`}>{children}</View>
      </ScrollView>
    </SafeAreaView>
  );
}
