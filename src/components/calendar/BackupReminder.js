import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { shouldShowBackupReminder } from '../../domain/reports/backupReminder';
import { useActions, useAppData, useAppStore, useToday } from '../../hooks/useAppStore';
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
  if (!shouldShowBackupReminder(appData, { today, dismissedDate })) return null;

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
        onPress={() => updatePreferences({ backupReminderDismissedDate: today })}
      />
    </Card>
  );
}
