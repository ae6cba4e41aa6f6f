import { findById, sortBy } from '../../../utils/arrays';
import { getMonth, getWeekdayIndex } from '../../dates';
import { listRecordMonths, selectRecords, sortByCreation } from '../../document/datedRecords';
import {
  getActiveWorkplace,
  listUnarchivedWorkplaces,
  listWorkplaces,
} from '../../edits/workplaces';
import { isWorkedDay, listDays } from '../../pay/days';

/** Returns the workplaces that have a record or a payout on `date`, and always `includedId`. */
export function listDayWorkplaces(appData, date, includedId) {
  const scope = { period: date, workplaceId: null };
  const entries = [...listDays(appData, scope), ...selectRecords(appData, 'payouts', scope)];
  const workplaceIds = new Set([includedId, ...entries.map((entry) => entry.workplaceId)]);
  return listWorkplaces(appData).filter(({ id }) => workplaceIds.has(id));
}

/** Returns the treatments before `date` in the last two months that have any, latest last. */
function listEarlierTreatments(appData, date) {
  const treatments = listRecordMonths(appData, 'treatments')
    .filter((month) => month <= getMonth(date))
    .slice(-2)
    .flatMap((period) => selectRecords(appData, 'treatments', { period, workplaceId: null }))
    .filter((treatment) => treatment.date < date);
  return sortBy(treatments, (treatment) => treatment.date);
}

/** Adding a workplace activates it. It is new until a treatment is logged at any workplace. */
function findNewWorkplace(appData, treatments) {
  const workplace = getActiveWorkplace(appData);
  const isNew =
    treatments.length > 0 && treatments.every(({ createdAt }) => createdAt < workplace.createdAt);
  return isNew ? workplace : undefined;
}

/**
 * Returns the unarchived workplace that a new record on `date` most likely belongs to: one that was just
 * added, that of the date's last logged treatment, of its other records, of the last treatment on the
 * same weekday, of the last treatment before it, or the active one.
 */
export function suggestWorkplace(appData, date) {
  const scope = { period: date, workplaceId: null };
  const workplaces = listUnarchivedWorkplaces(appData);
  const findLastWorkplace = (entries) =>
    entries.map(({ workplaceId }) => findById(workplaces, workplaceId)).findLast(Boolean);
  const dateTreatments = sortByCreation(selectRecords(appData, 'treatments', scope));
  const earlierTreatments = listEarlierTreatments(appData, date);
  const weekdayIndex = getWeekdayIndex(date);
  const isOnWeekday = (treatment) => getWeekdayIndex(treatment.date) === weekdayIndex;
  return (
    findNewWorkplace(appData, [...dateTreatments, ...earlierTreatments]) ??
    findLastWorkplace(dateTreatments) ??
    findLastWorkplace(sortBy(listDays(appData, scope), (day) => Number(isWorkedDay(day)))) ??
    findLastWorkplace(earlierTreatments.filter(isOnWeekday)) ??
    findLastWorkplace(earlierTreatments) ??
    getActiveWorkplace(appData)
  );
}
