import { findNewerRecords, summarizeAppData } from '../../domain/document/summary';
import { countDaysSinceBackup } from '../../domain/reports/calendar/backupReminder';
import { formatDateWithYear } from '../../utils/formatDate';
import { formatQuantity, joinCaption } from '../../utils/formatText';
import { mapValues, pickBy } from '../../utils/objects';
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

/** Takes a result of findNewerRecords. Returns '' when no record satisfies `isCounted`. */
function formatNewerRecords(recordsByName, isCounted = () => true) {
  const counts = mapValues(recordsByName, (records) => records.filter(isCounted).length);
  return formatRecordCounts(pickBy(counts, (count) => count > 0));
}

/**
 * Returns a `{ title, caption }` for the records that replacing `currentAppData` removes, or null if there
 * are none. With the ISO time of an earlier restore, it also counts those logged since then.
 */
export function describeRemovedRecords(currentAppData, nextAppData, restoredAt) {
  const removedRecords = findNewerRecords(currentAppData, nextAppData);
  const removedText = formatNewerRecords(removedRecords);
  if (!removedText) return null;
  const recentText = formatNewerRecords(
    removedRecords,
    (record) => (record.updatedAt ?? record.createdAt) > restoredAt,
  );
  return {
    title: 'Will be removed',
    caption: recentText ? `${removedText}\nLogged since that restore: ${recentText}` : removedText,
  };
}

/** Returns a `{ title, caption }` for the records that the daily copy has and a recovery lacks, or null. */
export function describeDailyCopyRecords(dailyAppData, recoveredAppData) {
  const countText = formatNewerRecords(findNewerRecords(dailyAppData, recoveredAppData));
  if (!countText) return null;
  return {
    title: 'Still in the daily copy',
    caption: `${countText}. You can cancel and restore that copy instead.`,
  };
}
