import { InvalidBackupError, serializeRestorableBackup } from '../../domain/document/backup';
import { markBackedUp } from '../../domain/edits/lastBackup';
import { useAppData, useToday } from '../../hooks/useAppStore';
import { useBusyTask } from '../../hooks/useBusyTask';
import { useFileSharing } from '../../hooks/useFileSharing';
import { useOverlays } from '../../hooks/useOverlays';
import { useServices } from '../../hooks/useServices';
import { createBackupFailureDialog } from './restoreDialogs';
import { READ_RECORDS_TASK, useRestore } from './useRestore';

/**
 * Returns `shareBackup()`, which opens the share sheet with a dated backup file and resolves to true once
 * it has closed. It writes no file that Restore would refuse. `restoreOptions` are those of useRestore.
 */
export function useBackupSharing(restoreOptions) {
  const appData = useAppData();
  const today = useToday();
  const { clock } = useServices();
  const { showDialog } = useOverlays();
  const { shareFile } = useFileSharing();
  const { recoverRecords } = useRestore(restoreOptions);
  const runBusyTask = useBusyTask();

  function createBackup() {
    try {
      // The file records its own time, so that restoring it does not ask for another backup.
      return { text: serializeRestorableBackup(markBackedUp(appData, clock.getNow())) };
    } catch (error) {
      if (!(error instanceof InvalidBackupError)) throw error;
      return { issue: error.issue };
    }
  }

  return async function shareBackup() {
    const { text, issue } = (await runBusyTask(READ_RECORDS_TASK, createBackup)) ?? {};
    if (text) {
      const fileName = `tedori-backup-${today}.json`;
      return shareFile({ fileName, fileType: 'json', createContent: () => text });
    }
    if (issue && (await showDialog(createBackupFailureDialog(issue)))) await recoverRecords();
    return false;
  };
}
