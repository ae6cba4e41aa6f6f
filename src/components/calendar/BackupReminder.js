import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { shouldShowBackupReminder } from '../../domain/reports/backupReminder';
import { useActions, useAppData, useAppStore, useToday } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { useTheme } from '../../hooks/useTheme';
import { formatLastBackup } from '../../presenters/backupCaptions';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import ListRow from '../common/ListRow';

export default function BackupReminder() {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const appData = useAppData();
  const today = useToday();
  const dismissedDate = useAppStore((state) => state.preferences.backupReminderDismissedDate);
  const { updatePreferences } = useActions();
  const { blockTouches } = useOverlays();
  if (!shouldShowBackupReminder(appData, { today, dismissedDate })) return null;

  function dismissReminder() {
    blockTouches();
    updatePreferences({ backupReminderDismissedDate: today });
  }

  return (
    <Card style={tw`flex-row items-center gap-0 py-0 pr-1`}>
      <View style={tw`flex-1`}>
        <ListRow
          icon="archive-outline"
          tone="warning"
          title="Back up your records"
          caption={formatLastBackup(appData, today)}
          trailing={null}
          onPress={() => navigation.navigate('Backup')}
        />
      </View>
      <IconButton
        icon="close"
        label="Dismiss backup reminder"
        color="muted"
        onPress={dismissReminder}
      />
    </Card>
  );
}
