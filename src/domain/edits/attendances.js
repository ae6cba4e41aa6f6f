import { changeRecords, selectRecords } from '../document/datedRecords';
import { isPaidWithoutHours } from '../pay/dayRules';
import { getDay } from '../pay/days';

function selectAttendances(appData, { workplaceId, date }) {
  return selectRecords(appData, 'attendances', { period: date, workplaceId });
}

/** Marks a day as worked, with both `startTime` and `endTime` or neither. A day has one attendance. */
export function saveAttendance(appData, { workplaceId, date, startTime, endTime }, { createId }) {
  const [before] = selectAttendances(appData, { workplaceId, date });
  const after = {
    id: before?.id ?? createId(),
    workplaceId,
    date,
    ...(startTime && { startTime, endTime }),
  };
  return changeRecords(appData, 'attendances', [{ before, after }]);
}

export function deleteAttendance(appData, { workplaceId, date }) {
  const changes = selectAttendances(appData, { workplaceId, date }).map((before) => ({ before }));
  return changeRecords(appData, 'attendances', changes);
}

/**
 * Removes a day's startTime and endTime. A day with no treatment stays worked where that alone earns a
 * daily guarantee or an allowance.
 */
export function removeShiftHours(appData, { workplaceId, date }, context) {
  const { treatments, payTerms } = getDay(appData, { workplaceId, date });
  const shouldStayWorked = treatments.length === 0 && isPaidWithoutHours(payTerms);
  const edit = shouldStayWorked ? saveAttendance : deleteAttendance;
  return edit(appData, { workplaceId, date }, context);
}
