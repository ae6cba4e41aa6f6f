import { MAX_BACKUP_MEGABYTES } from '../../domain/document/limits';
import {
  describeDailyCopyRecords,
  describeRemovedRecords,
  formatAppDataSummary,
} from '../../presenters/backup/backupCaptions';
import { describeDamage } from '../../presenters/backup/describeDamage';
import { describeIssue } from '../../presenters/backup/describeIssue';
import { MAX_COPY_COUNT } from '../../services/storage/earlierCopies';
import { formatDateAndTime } from '../../utils/formatDate';
import RestoreComparison from './RestoreComparison';

const WARNING = { icon: 'document-outline', tone: 'warning' };
const RECOVERY_LABEL = 'See what can be recovered';

export const NOTHING_RECOVERABLE_DIALOG = {
  ...WARNING,
  title: 'Nothing can be recovered yet',
  message:
    'No workplace or rates could be read. Nothing was changed. Restore any backup, however old, then try again from Earlier copies in Settings. Its rates may open these records.',
};

export const NO_DAMAGE_DIALOG = {
  icon: 'checkmark',
  title: 'No damage found',
  message: 'Every record can be read. Save a backup to be safe.',
};

export const WITHOUT_COPY_DIALOG = {
  icon: 'warning-outline',
  title: 'Could not keep a copy',
  message:
    'The restore stopped, and nothing was changed. Free some space and try again. If you go on without a copy, what is on this phone now is gone for good.',
  confirmLabel: 'Restore without a copy',
  isDestructive: true,
};

export function createInvalidFileDialog(issue, { isRecoverable }) {
  return {
    ...WARNING,
    title: 'This file is not a valid backup',
    message: `${describeIssue(issue)} Nothing was changed.`,
    confirmLabel: isRecoverable ? RECOVERY_LABEL : undefined,
    cancelLabel: 'OK',
  };
}

/** Says why no backup was written. Unless the records are too many, confirming leads to recovery. */
export function createBackupFailureDialog(issue) {
  if (issue.code === 'file_too_large') {
    return {
      ...WARNING,
      title: 'Too many records for one backup',
      message: `A backup holds up to ${MAX_BACKUP_MEGABYTES} MB, about 70,000 treatments, so no file was made. Export a workplace that you have left as CSV, then delete it.`,
    };
  }
  return {
    ...WARNING,
    title: 'Some records are damaged',
    message:
      'A backup of them would fail to restore, so no file was made. Recover them first, then back up.',
    confirmLabel: RECOVERY_LABEL,
  };
}

function describeConsequence({ status, earlierCopies }, isRecovery) {
  if (status === 'empty') return '';
  const sentence = isRecovery
    ? 'The damaged data is kept for 7 days, under Earlier copies in Settings.'
    : 'This replaces everything on this phone. For 7 days you can undo it in Settings.';
  if (earlierCopies.length < MAX_COPY_COUNT) return sentence;
  const { replacedAt } = earlierCopies.at(-2);
  return `${sentence} The copy from ${formatDateAndTime(replacedAt)} is deleted to make room.`;
}

/**
 * Confirms replacing `current`, which is `{ status, appData, earlierCopies }`, with `recovery`, a result of
 * a recovery action. `replacedAt` is the time of the earlier copy that is being restored, if one is.
 * `isRecovery` says that `recovery` was made from the current data.
 */
export function createRestoreDialog({ title, recovery, current, replacedAt, isRecovery }) {
  const { appData, damage, dailyAppData } = recovery;
  const { message = '', details = [] } = damage ? describeDamage(recovery) : {};
  const rows = [
    isRecovery && dailyAppData && describeDailyCopyRecords(dailyAppData, appData),
    ...details,
    current.appData && {
      title: 'On this phone now',
      caption: formatAppDataSummary(current.appData),
    },
    {
      title: damage ? 'After recovering' : 'After restoring',
      caption: formatAppDataSummary(appData),
    },
    current.appData && !isRecovery && describeRemovedRecords(current.appData, appData, replacedAt),
  ];
  return {
    icon: damage ? 'bandage-outline' : 'refresh-outline',
    tone: damage ? 'warning' : 'accent',
    title: damage ? 'Recover what can be read?' : title,
    message:
      [message, describeConsequence(current, isRecovery)].filter(Boolean).join('\n\n') || undefined,
    content: <RestoreComparison rows={rows.filter(Boolean)} />,
    confirmLabel: damage ? 'Recover' : 'Restore',
  };
}
