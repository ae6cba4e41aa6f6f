import { serializeBackup } from '../../domain/document/backup';
import { markBackedUp } from '../../domain/reports/backupReminder';
import { useAppData, useToday } from '../../hooks/useAppStore';
import { useFileSharing } from '../../hooks/useFileSharing';
import { useServices } from '../../hooks/useServices';

/** Returns `shareBackup()`, which opens the share sheet with a dated backup file. */
export function useBackupSharing() {
  const appData = useAppData();
  const today = useToday();
  const { clock } = useServices();
  const { shareFile } = useFileSharing();

  return function shareBackup() {
    return shareFile({
      fileName: `tedori-backup-${today}.json`,
      fileType: 'json',
      // The file records its own time, so that restoring it does not ask for another backup.
      createContent: () => serializeBackup(markBackedUp(appData, clock.getNow())),
    });
  };
}
