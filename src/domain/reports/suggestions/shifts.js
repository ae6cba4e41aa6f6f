import { sortBy } from '../../../utils/arrays';
import { getTreatmentMinutes } from '../../pay/commission';
import { getPayTermsForDate } from '../../pay/payTermsHistory';
import { toClockTime, toShiftMinutes } from '../../times';

const INITIAL_SHIFT = { startTime: '12:00', endTime: '20:00' };

/** Returns the workplace's last shift up to `date`, or else its first one after it. */
function findNearestShift(appData, { workplaceId, date }) {
  const shifts = (appData.attendances ?? []).filter(
    (attendance) => attendance.workplaceId === workplaceId && attendance.startTime,
  );
  const sortedShifts = sortBy(shifts, (shift) => shift.date);
  return sortedShifts.findLast((shift) => shift.date <= date) ?? sortedShifts[0];
}

function findTreatmentSpan({ treatments }) {
  const lastTreatment = treatments.at(-1);
  if (!lastTreatment) return undefined;
  const endMinutes = toShiftMinutes(lastTreatment.startTime) + getTreatmentMinutes(lastTreatment);
  return { startTime: treatments[0].startTime, endTime: toClockTime(endMinutes) };
}

/**
 * Returns `{ startTime, endTime }` for `day`, a result of getDay: its own hours, those of the last shift
 * at its workplace, or the span of its treatments.
 */
export function suggestShift(appData, day) {
  const { startTime, endTime } =
    findNearestShift(appData, day) ?? findTreatmentSpan(day) ?? INITIAL_SHIFT;
  return { startTime, endTime };
}

/** Returns `day` as it would be with the hours of `shift` saved. */
export function previewShift(appData, day, shift) {
  return { ...day, attendance: shift, payTerms: getPayTermsForDate(appData, day) };
}
