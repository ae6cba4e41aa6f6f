import { serializeBackup } from '../domain/backup';
import { useAppData, useToday } from './useAppStore';
import { useFileSharing } from './useFileSharing';

/** Returns `shareBackup()`, which opens the share sheet with a dated backup file. */
export function useBackupSharing() {
  const appData = useAppData();
  const today = useToday();
  const { shareTextFile } = useFileSharing();

  return function shareBackup() {
    return shareTextFile({
      fileName: `tedori-backup-${today}.json`,
      fileType: 'json',
      createText: () => serializeBackup(appData),
    });
  };
}
