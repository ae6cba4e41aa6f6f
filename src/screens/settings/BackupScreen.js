import { useState } from 'react';

import { useBackupSharing } from '../../components/backup/useBackupSharing';
import Button from '../../components/common/Button';
import ListCard from '../../components/common/ListCard';
import ListRow from '../../components/common/ListRow';
import Notice from '../../components/common/Notice';
import Section from '../../components/common/Section';
import Screen from '../../components/layout/Screen';
import TitleHeader from '../../components/layout/TitleHeader';
import { useActions, useAppData, useToday } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { formatAppDataSummary, formatLastBackup } from '../../presenters/backup/backupCaptions';

/** The share sheet does not report a cancellation, so only the user can confirm a backup. */
export default function BackupScreen({ navigation }) {
  const appData = useAppData();
  const today = useToday();
  const { markBackedUp } = useActions();
  const { showToast } = useOverlays();
  const shareBackup = useBackupSharing();
  const [hasShared, setHasShared] = useState(false);

  async function shareFile() {
    if (await shareBackup()) setHasShared(true);
  }

  function confirmBackup() {
    markBackedUp();
    showToast({ message: 'Backup recorded' });
    navigation.goBack();
  }

  const footer = hasShared ? (
    <>
      <Button icon="checkmark" label="I saved the file" onPress={confirmBackup} />
      <Button variant="text" label="Share it again" onPress={shareFile} />
    </>
  ) : (
    <Button icon="share-outline" label="Create backup file" onPress={shareFile} />
  );

  return (
    <Screen header={<TitleHeader title="Back up" />} footer={footer}>
      <ListCard>
        <ListRow
          icon="archive-outline"
          title={formatLastBackup(appData, today)}
          caption={formatAppDataSummary(appData)}
        />
      </ListCard>
      <Section title="Keep a copy somewhere safe">
        <ListCard>
          <ListRow
            icon="share-outline"
            tone={hasShared ? 'accent' : 'selected'}
            title="1. Create the file"
            caption="Save it somewhere other than this phone, such as your own cloud drive or computer."
          />
          <ListRow
            icon="checkmark"
            tone={hasShared ? 'selected' : 'neutral'}
            title="2. Confirm that you saved it"
            caption="Tedori cannot see where the file went. It reminds you again after 30 days."
          />
        </ListCard>
      </Section>
      <Notice
        icon="eye-outline"
        message="Anyone who has the file can read your records, so keep it private."
      />
    </Screen>
  );
}
