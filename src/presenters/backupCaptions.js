import { findNewerRecords, summarizeAppData } from '../domain/document/summary';
import { countDaysSinceBackup } from '../domain/reports/backupReminder';
import { formatDateWithYear } from '../utils/formatDate';
import { formatQuantity, joinCaption } from '../utils/formatText';
import { mapValues, pickBy } from '../utils/objects';
import { formatRecordCounts } from './describeDamage';

export function formatLastBackup(appData, today) {
  const dayCount = countDaysSinceBackup(appData, today);
  if (dayCount === null) return 'No backup yet';
  return dayCount > 0 ? `Last backup ${formatQuantity(dayCount, 'day')} ago` : 'Last backup today';
}

/** Returns the record counts and, on a second line, the date of the last record. */
export function formatSummary({ workplaceCount, treatmentCount, expenseCount, lastRecordDate }) {
  const counts = joinCaption(
    formatQuantity(treatmentCount, 'treatment'),
    formatQuantity(expenseCount, 'expense'),
    // The line wraps here on a narrow phone, so the number stays with its noun.
    formatQuantity(workplaceCount, 'workplace').replace(' ', '\u00A0'),
  );
  return lastRecordDate ? `${counts}\nLast record ${formatDateWithYear(lastRecordDate)}` : counts;
}

export function formatAppDataSummary(appData) {
  return formatSummary(summarizeAppData(appData));
}

/**
 * Returns a `{ title, caption }` for the records that replacing `currentAppData` removes, or null if there
 * are none. With the ISO time of an earlier restore, it also counts those logged since then.
 */
export function describeRemovedRecords(currentAppData, nextAppData, restoredAt) {
  const removedRecords = findNewerRecords(currentAppData, nextAppData);
  const formatCounts = (isCounted) =>
    formatRecordCounts(
      pickBy(
        mapValues(removedRecords, (records) => records.filter(isCounted).length),
        (count) => count > 0,
      ),
    );
  const removedText = formatCounts(() => true);
  if (!removedText) return null;
  const recentText = formatCounts((record) => (record.updatedAt ?? record.createdAt) > restoredAt);
  return {
    title: 'Will be removed',
    caption: recentText ? `${removedText}\nLogged since that restore: ${recentText}` : removedText,
  };
}
