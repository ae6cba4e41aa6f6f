import { summarizeAppData } from '../domain/backup';
import { countDaysSinceBackup } from '../domain/backupReminder';
import { formatDateWithYear } from './formatDate';
import { formatCount, joinCaption } from './formatText';

export function formatLastBackup(appData, today) {
  const dayCount = countDaysSinceBackup(appData, today);
  if (dayCount === null) return 'No backup yet';
  return dayCount > 0 ? `Last backup ${formatCount(dayCount, 'day')} ago` : 'Last backup today';
}

/** Returns the record counts and, on a second line, the date of the last record. */
export function formatAppDataSummary(appData) {
  const { workplaceCount, treatmentCount, expenseCount, lastRecordDate } =
    summarizeAppData(appData);
  const counts = joinCaption(
    formatCount(treatmentCount, 'treatment'),
    formatCount(expenseCount, 'expense'),
    formatCount(workplaceCount, 'workplace'),
  );
  return lastRecordDate ? `${counts}\nLast record ${formatDateWithYear(lastRecordDate)}` : counts;
}
