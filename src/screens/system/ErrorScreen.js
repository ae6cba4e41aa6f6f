import { useEffect } from 'react';

import CopyList from '../../components/backup/CopyList';
import { useBackupSharing } from '../../components/backup/useBackupSharing';
import { useRestore } from '../../components/backup/useRestore';
import Button from '../../components/common/Button';
import StatusLayout from '../../components/layout/StatusLayout';
import { useActions, useAppData } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';

export default function ErrorScreen({ onRetry }) {
  const hasAppData = useAppData() !== null;
  const shareBackup = useBackupSharing({ onRestored: onRetry });
  const { restoreFromFile, recoverRecords } = useRestore({ onRestored: onRetry });
  const { setContentBottom } = useOverlays();
  const { setCalendarMonth } = useActions();

  // The failed screen's toast position would cover the buttons here.
  useEffect(() => {
    setContentBottom(null);
  }, [setContentBottom]);

  // The month that the calendar showed may be what failed, so a retry starts from today's.
  useEffect(() => {
    setCalendarMonth(null);
  }, [setCalendarMonth]);

  return (
    <StatusLayout
      icon="bandage-outline"
      tone="warning"
      title="Something went wrong"
      message="Your records are still on this phone. Try again, and if it keeps happening, check them for damage."
    >
      <CopyList onRestored={onRetry} />
      <Button label="Try again" onPress={onRetry} />
      {hasAppData && (
        <>
          <Button variant="outline" label="Check and recover records" onPress={recoverRecords} />
          <Button variant="text" label="Save a backup" onPress={shareBackup} />
        </>
      )}
      <Button variant="text" label="Restore from a backup" onPress={restoreFromFile} />
    </StatusLayout>
  );
}
