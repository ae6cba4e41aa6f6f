import { changeRecords, selectRecords } from '../document/datedRecords';
import { getPayTermsForDate, storePayTerms } from '../pay/payTerms';

function selectAttendances(appData, { workplaceId, date }) {
  return selectRecords(appData, 'attendances', { period: date, workplaceId });
}

/** Marks a day as worked. A day has at most one attendance. */
export function addAttendance(appData, { workplaceId, date }, { now, createId }) {
  if (selectAttendances(appData, { workplaceId, date }).length > 0) return appData;
  const payTerms = getPayTermsForDate(appData, { workplaceId, date }, now);
  const stored = storePayTerms(appData, payTerms, createId);
  const after = { id: createId(), workplaceId, date, payTermsId: stored.payTermsId };
  return changeRecords(stored.appData, 'attendances', [{ after }]);
}

export function deleteAttendance(appData, { workplaceId, date }) {
  const changes = selectAttendances(appData, { workplaceId, date }).map((before) => ({ before }));
  return changeRecords(appData, 'attendances', changes);
}
