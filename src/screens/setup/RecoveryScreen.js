import CopyList from '../../components/backup/CopyList';
import { useRestore } from '../../components/backup/useRestore';
import Button from '../../components/common/Button';
import StatusLayout from '../../components/layout/StatusLayout';
import { useActions, useAppStore, useToday } from '../../hooks/useAppStore';
import { useBusyTask } from '../../hooks/useBusyTask';
import { useFileSharing } from '../../hooks/useFileSharing';
import { useOverlays } from '../../hooks/useOverlays';

const STATUS_MESSAGES = {
  unreadable: 'Nothing has been erased. Try again, or see what can be recovered.',
  unsupportedSchemaVersion:
    'They were saved by a newer version of Tedori. Nothing has been erased. Update the app, then try again.',
  empty: 'This phone’s storage lost them, but Tedori kept a copy that you can restore.',
};

const START_OVER_DIALOG = {
  icon: 'trash-outline',
  title: 'Erase everything and start over?',
  message: 'The records on this phone will be gone for good. Save a copy of them first.',
  confirmationText: 'erase',
  confirmLabel: 'Erase',
  isDestructive: true,
};

function UnreadableRecords({ status }) {
  const today = useToday();
  const { loadStoredState, dumpStoredValues, resetAppData } = useActions();
  const { showDialog, showToast } = useOverlays();
  const { restoreFromFile, recoverRecords } = useRestore();
  const { shareFile } = useFileSharing();
  const runBusyTask = useBusyTask();

  async function retryLoad() {
    const errorMessage = 'Your records still cannot be opened.';
    const nextStatus = await runBusyTask(
      { label: 'Opening your records…', errorMessage },
      loadStoredState,
    );
    if (nextStatus === status) showToast({ message: errorMessage, isError: true });
  }

  function shareDamagedData() {
    shareFile({
      fileName: `tedori-damaged-data-${today}.json`,
      fileType: 'json',
      createContent: async () => JSON.stringify(await dumpStoredValues()),
    });
  }

  async function startOver() {
    if (!(await showDialog(START_OVER_DIALOG))) return;
    await runBusyTask(
      { label: 'Erasing…', errorMessage: 'Could not erase, try again' },
      resetAppData,
    );
  }

  return (
    <StatusLayout
      icon="file-tray-full-outline"
      tone="warning"
      title="We couldn’t open your records"
      message={STATUS_MESSAGES[status]}
    >
      <CopyList />
      <Button label="Try again" onPress={retryLoad} />
      {status === 'unreadable' && (
        <Button variant="outline" label="Recover what can be read" onPress={recoverRecords} />
      )}
      <Button variant="outline" label="Restore from a backup" onPress={restoreFromFile} />
      {status !== 'empty' && (
        <Button variant="text" label="Save a copy of the damaged data" onPress={shareDamagedData} />
      )}
      <Button variant="dangerText" label="Start over" onPress={startOver} />
    </StatusLayout>
  );
}

function UnsavedRecords() {
  const { declineDailyCopy } = useActions();
  const { restoreDailyCopy } = useRestore();
  return (
    <StatusLayout
      icon="copy-outline"
      tone="warning"
      title="Some records were not saved"
      message="The daily copy has records that this phone’s storage does not. Restore it to get them back, or delete it if you have entered them again."
    >
      <CopyList />
      <Button label="Restore the daily copy" onPress={restoreDailyCopy} />
      <Button variant="text" label="Not now" onPress={declineDailyCopy} />
    </StatusLayout>
  );
}

export default function RecoveryScreen() {
  const status = useAppStore((state) => state.status);
  return status === 'loaded' ? <UnsavedRecords /> : <UnreadableRecords status={status} />;
}
