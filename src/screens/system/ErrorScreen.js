import { useEffect } from 'react';

import DailyCopyButton from '../../components/backup/DailyCopyButton';
import { useBackupSharing } from '../../components/backup/useBackupSharing';
import { useRestore } from '../../components/backup/useRestore';
import Button from '../../components/common/Button';
import StatusLayout from '../../components/layout/StatusLayout';
import { useAppData } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';

export default function ErrorScreen({ onRetry }) {
  const hasAppData = useAppData() !== null;
  const shareBackup = useBackupSharing();
  const { restoreFromFile, restoreFromDailyCopy } = useRestore({ onRestored: onRetry });
  const { setContentBottom } = useOverlays();

  // The failed screen's toast position would cover the buttons here.
  useEffect(() => {
    setContentBottom(null);
  }, [setContentBottom]);

  return (
    <StatusLayout
      icon="bandage-outline"
      tone="warning"
      title="Something went wrong"
      message="Your records are still on this phone. Try again, and if it keeps happening, save a backup."
    >
      <Button label="Try again" onPress={onRetry} />
      {hasAppData && <Button variant="outline" label="Save a backup" onPress={shareBackup} />}
      <DailyCopyButton onPress={restoreFromDailyCopy} />
      <Button variant="text" label="Restore from a backup" onPress={restoreFromFile} />
    </StatusLayout>
  );
}
