import { countDaysBetween, getLocalDate } from '../dates';
import { listRecordMonths, selectRecords } from '../document/datedRecords';

const REMINDER_INTERVAL_DAYS = 30;
const DISMISSAL_DAYS = 7;

export function markBackedUp(appData, now) {
  return { ...appData, meta: { ...appData.meta, lastBackupAt: now.toISOString() } };
}

/** Returns null when there has been no backup. */
export function countDaysSinceBackup({ meta: { lastBackupAt } }, today) {
  return lastBackupAt ? countDaysBetween(getLocalDate(lastBackupAt), today) : null;
}

function findFirstRecordDate(appData) {
  const firstRecords = ['treatments', 'expenses', 'attendances'].flatMap((collectionName) => {
    const [period] = listRecordMonths(appData, collectionName);
    return period ? selectRecords(appData, collectionName, { period, workplaceId: null }) : [];
  });
  return firstRecords.map((record) => record.date).sort()[0];
}

/** Returns true when records have gone REMINDER_INTERVAL_DAYS without a backup. */
export function isBackupOverdue(appData, today) {
  const firstRecordDate = findFirstRecordDate(appData);
  if (!firstRecordDate) return false;

  // A back-dated record is no older than the first workplace.
  const [setupTimestamp] = appData.workplaces.map((workplace) => workplace.createdAt).sort();
  const startDates = [firstRecordDate, getLocalDate(appData.meta.lastBackupAt ?? setupTimestamp)];
  return startDates.every((date) => countDaysBetween(date, today) >= REMINDER_INTERVAL_DAYS);
}

/** A dismissed reminder returns after DISMISSAL_DAYS. */
export function shouldShowBackupReminder(appData, { today, dismissedDate }) {
  const isDismissed = dismissedDate && countDaysBetween(dismissedDate, today) < DISMISSAL_DAYS;
  return !isDismissed && isBackupOverdue(appData, today);
}
