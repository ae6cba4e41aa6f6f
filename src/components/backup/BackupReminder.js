import { useNavigation } from '@react-navigation/native';

import { shouldShowBackupReminder } from '../../domain/reports/calendar/backupReminder';
import { useActions, useAppData, useAppStore, useToday } from '../../hooks/useAppStore';
import { formatLastBackup } from '../../presenters/backup/backupCaptions';
import DismissibleCard from '../common/DismissibleCard';

export default function BackupReminder() {
  const navigation = useNavigation();
  const appData = useAppData();
  const today = useToday();
  const dismissedDate = useAppStore((state) => state.preferences.backupReminderDismissedDate);
  const { updatePreferences } = useActions();
  if (!shouldShowBackupReminder(appData, { today, dismissedDate })) return null;

  return (
    <DismissibleCard
      icon="archive-outline"
      title="Back up your records"
      caption={formatLastBackup(appData, today)}
      onPress={() => navigation.navigate('Backup')}
      dismissLabel="Dismiss backup reminder"
      onDismiss={() => updatePreferences({ backupReminderDismissedDate: today })}
    />
  );
}
