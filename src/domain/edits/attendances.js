import { changeRecords, selectRecords } from '../document/datedRecords';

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
