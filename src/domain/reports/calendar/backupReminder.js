import { countDaysBetween, getLocalDate } from '../../dates';
import { DATED_COLLECTION_NAMES } from '../../document/collections';
import { listRecordMonths, selectRecords } from '../../document/datedRecords';

const REMINDER_INTERVAL_DAYS = 30;
const DISMISSAL_DAYS = 7;

/** Returns null without a `date`, and for one after `today`, which a wrong clock has recorded. */
function countDaysSince(date, today) {
  return date && date <= today ? countDaysBetween(date, today) : null;
}

/** Returns null when there has been no backup. */
export function countDaysSinceBackup({ meta: { lastBackupAt } }, today) {
  return countDaysSince(lastBackupAt && getLocalDate(lastBackupAt), today);
}

/** Payouts have no date of their own. */
function findFirstRecordDate(appData) {
  const firstRecords = DATED_COLLECTION_NAMES.flatMap((collectionName) => {
    const [period] = listRecordMonths(appData, collectionName);
    return period ? selectRecords(appData, collectionName, { period, workplaceId: null }) : [];
  });
  return firstRecords.flatMap((record) => record.date ?? []).sort()[0];
}

/** Returns true when records have gone REMINDER_INTERVAL_DAYS without a backup. */
export function isBackupOverdue(appData, today) {
  const firstRecordDate = findFirstRecordDate(appData);
  if (!firstRecordDate) return false;

  // A back-dated record is no older than the first workplace.
  const [setupTimestamp] = appData.workplaces.map((workplace) => workplace.createdAt).sort();
  const dayCount =
    countDaysSinceBackup(appData, today) ?? countDaysBetween(getLocalDate(setupTimestamp), today);
  return Math.min(dayCount, countDaysBetween(firstRecordDate, today)) >= REMINDER_INTERVAL_DAYS;
}

/** A dismissed reminder returns after DISMISSAL_DAYS. */
export function shouldShowBackupReminder(appData, { today, dismissedDate }) {
  const isDismissed = (countDaysSince(dismissedDate, today) ?? Infinity) < DISMISSAL_DAYS;
  return !isDismissed && isBackupOverdue(appData, today);
}
