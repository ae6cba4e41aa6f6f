import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { useActions, useAppStore } from '../../hooks/useAppStore';
import { useBusyTask } from '../../hooks/useBusyTask';
import { useOverlays } from '../../hooks/useOverlays';
import { useTheme } from '../../hooks/useTheme';
import { formatSummary } from '../../presenters/backup/backupCaptions';
import { formatDateAndTime } from '../../utils/formatDate';
import { joinAccessibilityLabel } from '../../utils/formatText';
import { waitForPaint } from '../../utils/waitForPaint';
import IconButton from '../common/IconButton';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';
import Section from '../common/Section';
import { createDeletionDialog } from '../overlays/createDeletionDialog';
import { useRestore } from './useRestore';

const DELETE_TASK = { label: 'Deleting…', errorMessage: 'Could not delete the copy, try again' };

function CopyRow({ title, badge, caption, onRestore, onDelete }) {
  const { tw } = useTheme();
  const { showDialog } = useOverlays();
  const runBusyTask = useBusyTask();

  async function confirmDeletion() {
    const dialog = {
      ...createDeletionDialog('copy', 'Records that only this copy holds will be gone for good.'),
      content: <ListRow title={title} badge={badge} caption={caption} />,
    };
    if (await showDialog(dialog)) await runBusyTask(DELETE_TASK, onDelete);
  }

  return (
    <View style={tw`-mr-3 flex-row items-center`}>
      <View style={tw`flex-1`}>
        <ListRow
          title={title}
          badge={badge}
          caption={caption}
          trailing={null}
          onPress={onRestore}
        />
      </View>
      <IconButton
        icon="trash-outline"
        label={joinAccessibilityLabel('Delete copy', title, badge?.label)}
        color="muted"
        onPress={confirmDeletion}
      />
    </View>
  );
}

function DailyCopyRow({ writtenAt, onRestore }) {
  const { summarizeDailyCopy, removeDailyCopy } = useActions();
  const [caption, setCaption] = useState('Counting its records…');

  // The counts come from parsing the whole file, which blocks the JavaScript thread.
  useEffect(() => {
    waitForPaint()
      .then(summarizeDailyCopy)
      .then(formatSummary, () => 'Its records could not be counted')
      .then(setCaption);
  }, [summarizeDailyCopy, writtenAt]);

  return (
    <CopyRow
      title={writtenAt ? formatDateAndTime(writtenAt) : 'Date unknown'}
      badge={{ label: 'Daily copy' }}
      caption={caption}
      onRestore={onRestore}
      onDelete={removeDailyCopy}
    />
  );
}

/** Lists the daily copy and the earlier copies, to restore or delete. Without any, it shows nothing. */
export default function CopyList({ onRestored }) {
  const { tw } = useTheme();
  const dailyCopy = useAppStore((state) => state.dailyCopy);
  const earlierCopies = useAppStore((state) => state.earlierCopies);
  const { removeEarlierCopy } = useActions();
  const { restoreDailyCopy, restoreEarlierCopy } = useRestore({ onRestored });
  if (!dailyCopy && earlierCopies.length === 0) return null;

  return (
    <View style={tw`mb-2`}>
      <Section title="Tap a copy to restore it">
        <ListCard>
          {dailyCopy && (
            <DailyCopyRow writtenAt={dailyCopy.writtenAt} onRestore={restoreDailyCopy} />
          )}
          {earlierCopies.map((copy) => (
            <CopyRow
              key={copy.key}
              title={formatDateAndTime(copy.replacedAt)}
              badge={copy.isDamaged ? { label: 'Did not open', tone: 'warning' } : undefined}
              caption={formatSummary(copy.summary)}
              onRestore={() => restoreEarlierCopy(copy)}
              onDelete={() => removeEarlierCopy(copy.key)}
            />
          ))}
        </ListCard>
      </Section>
    </View>
  );
}
