import { ActivityIndicator, View } from 'react-native';

import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useOverlayStore } from '../../hooks/useOverlays';
import { useTheme } from '../../hooks/useTheme';
import AppText from '../common/AppText';

function ignoreBackPress() {}

export default function BusyHost() {
  const { tw, colors } = useTheme();
  const busyLabel = useOverlayStore((state) => state.busyLabel);
  useAndroidBack(busyLabel ? ignoreBackPress : null);
  useAnnouncement(busyLabel);
  if (!busyLabel) return null;
  return (
    <View style={tw`absolute inset-0 items-center justify-center bg-backdrop p-8`}>
      <View style={tw`items-center gap-4 rounded-sheet bg-surface px-8 py-6`}>
        <ActivityIndicator aria-label={busyLabel} size="large" color={colors.accent} />
        <AppText variant="strong" style={tw`text-center`}>
          {busyLabel}
        </AppText>
      </View>
    </View>
  );
}
