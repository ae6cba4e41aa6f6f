import { assertBackupSize, InvalidBackupError, parseBackup } from '../../domain/document/backup';
import { summarizeAppData } from '../../domain/document/summary';
import { useActions, useAppData, useAppStore } from '../../hooks/useAppStore';
import { useBusyTask } from '../../hooks/useBusyTask';
import { useOverlays } from '../../hooks/useOverlays';
import { useServices } from '../../hooks/useServices';
import { SAVE_ERROR_MESSAGE } from '../../presenters/messages';
import {
  createInvalidFileDialog,
  createRestoreDialog,
  NO_DAMAGE_DIALOG,
  NOTHING_RECOVERABLE_DIALOG,
  WITHOUT_COPY_DIALOG,
} from './restoreDialogs';

const READ_FILE_TASK = {
  label: 'Checking the backup…',
  errorMessage: 'Could not read the file, try again',
};
export const READ_RECORDS_TASK = {
  label: 'Checking your records…',
  errorMessage: 'Could not read the records, try again',
};
const WRITE_TASK = { label: 'Restoring your records…', errorMessage: SAVE_ERROR_MESSAGE };

async function readBackupText(file) {
  assertBackupSize(file.sizeBytes);
  const text = await file.readText();
  // An Android provider may report no size.
  assertBackupSize(text.length);
  return text;
}

/** The ways to replace all data. Each reads and validates first, then asks, then writes. */
export function useRestore({ onRestored } = {}) {
  const { files } = useServices();
  const currentAppData = useAppData();
  const status = useAppStore((state) => state.status);
  const earlierCopies = useAppStore((state) => state.earlierCopies);
  const hasDataToKeep = useAppStore(
    (state) => state.status !== 'empty' || state.dailyCopy !== null,
  );
  const actions = useActions();
  const { hideErrorToast, showDialog, showToast } = useOverlays();
  const runBusyTask = useBusyTask();

  function writeAppData(appData, options) {
    return runBusyTask(WRITE_TASK, async () => {
      await actions.restoreAppData(appData, options);
      showToast({ message: 'Your records are restored' });
      onRestored?.();
      return true;
    });
  }

  async function confirmRestore(recovery, options) {
    if (!recovery.appData) {
      await showDialog(NOTHING_RECOVERABLE_DIALOG);
      return;
    }
    const current = { status, appData: currentAppData, earlierCopies };
    if (!(await showDialog(createRestoreDialog({ ...options, recovery, current })))) return;

    const isRestored = await writeAppData(recovery.appData, { isRecovery: options.isRecovery });
    if (isRestored || !hasDataToKeep) return;

    hideErrorToast();
    if (await showDialog(WITHOUT_COPY_DIALOG)) {
      await writeAppData(recovery.appData, { shouldKeepCopy: false });
    }
  }

  /** Resolves to `{ recovery, issue }`, with an `issue` if the file is invalid, or to null if cancelled. */
  async function readPickedFile() {
    const file = await files.pickFile();
    if (!file) return null;
    let text = '';
    try {
      text = await readBackupText(file);
      return { recovery: { appData: parseBackup(text), damage: null } };
    } catch (error) {
      if (!(error instanceof InvalidBackupError)) throw error;
      const dumpRecovery = await actions.recoverStorageDump(text);
      if (dumpRecovery) return { recovery: dumpRecovery };
      return { recovery: await actions.recoverBackup(text), issue: error.issue };
    }
  }

  async function restoreFromFile() {
    const { recovery, issue } = (await runBusyTask(READ_FILE_TASK, readPickedFile)) ?? {};
    if (!recovery) return;
    if (issue) {
      const isRecoverable = Boolean(
        recovery.appData && summarizeAppData(recovery.appData).lastRecordDate,
      );
      if (!(await showDialog(createInvalidFileDialog(issue, { isRecoverable })))) return;
    }
    await confirmRestore(recovery, { title: 'Restore this backup?' });
  }

  async function restoreCopy(readCopy, options) {
    const recovery = await runBusyTask(READ_RECORDS_TASK, readCopy);
    if (recovery) await confirmRestore(recovery, options);
  }

  function restoreEarlierCopy({ key, replacedAt }, title = 'Restore this copy?') {
    return restoreCopy(() => actions.recoverEarlierCopy(key), { title, replacedAt });
  }

  async function recoverRecords() {
    const recovery = await runBusyTask(READ_RECORDS_TASK, actions.recoverCurrentData);
    if (!recovery) return;
    if (currentAppData && !recovery.damage) {
      await showDialog(NO_DAMAGE_DIALOG);
    } else {
      await confirmRestore(recovery, { title: 'Restore all your records?', isRecovery: true });
    }
  }

  return {
    restoreFromFile,
    restoreEarlierCopy,
    undoRestore: (copy) => restoreEarlierCopy(copy, 'Undo the last restore?'),
    restoreDailyCopy: () =>
      restoreCopy(actions.recoverDailyCopy, { title: 'Restore the daily copy?' }),
    recoverRecords,
  };
}
