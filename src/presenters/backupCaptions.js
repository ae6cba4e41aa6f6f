import { summarizeAppData } from '../domain/document/backup';
import { countDaysSinceBackup } from '../domain/reports/backupReminder';
import { formatDateWithYear } from '../utils/formatDate';
import { formatQuantity, joinCaption } from '../utils/formatText';

export function formatLastBackup(appData, today) {
  const dayCount = countDaysSinceBackup(appData, today);
  if (dayCount === null) return 'No backup yet';
  return dayCount > 0 ? `Last backup ${formatQuantity(dayCount, 'day')} ago` : 'Last backup today';
}

/** Returns the record counts and, on a second line, the date of the last record. */
export function formatAppDataSummary(appData) {
  const { workplaceCount, treatmentCount, expenseCount, lastRecordDate } =
    summarizeAppData(appData);
  const counts = joinCaption(
    formatQuantity(treatmentCount, 'treatment'),
    formatQuantity(expenseCount, 'expense'),
    // The line wraps here on a narrow phone, so the number stays with its noun.
    formatQuantity(workplaceCount, 'workplace').replace(' ', '\u00A0'),
  );
  return lastRecordDate ? `${counts}\nLast record ${formatDateWithYear(lastRecordDate)}` : counts;
}
