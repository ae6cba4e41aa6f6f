// Shift minutes count from the midnight that starts a business date. A time before the night ends
// belongs to the previous evening's shift: 02:00 is minute 1560, so it sorts after 23:00.
export const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;
const MINUTES_PER_DAY = HOURS_PER_DAY * MINUTES_PER_HOUR;

/** The night ends at this hour, or at a workplace's dayCutoffHour if that is later. */
export const NIGHT_END_HOUR = 5;

/** Returns the hour until which "today" is still the previous date at `workplace`. */
export function getDayCutoffHour(workplace) {
  return workplace.dayCutoffHour ?? 0;
}

function getNightEndMinute(workplace) {
  return Math.max(NIGHT_END_HOUR, getDayCutoffHour(workplace)) * MINUTES_PER_HOUR;
}

function toClockMinutes(time) {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3));
}

/** Converts a clock time (HH:mm) to shift minutes. */
export function toShiftMinutes(time, workplace = {}) {
  const minutes = toClockMinutes(time);
  return minutes < getNightEndMinute(workplace) ? minutes + MINUTES_PER_DAY : minutes;
}

/** Returns the last minute that still belongs to a shift at `workplace`. */
export function getLastShiftMinute(workplace) {
  return MINUTES_PER_DAY + getNightEndMinute(workplace) - 1;
}

/** Converts shift minutes to a clock time (HH:mm). */
export function toClockTime(shiftMinutes) {
  const hour = Math.floor(shiftMinutes / MINUTES_PER_HOUR) % HOURS_PER_DAY;
  const minute = shiftMinutes % MINUTES_PER_HOUR;
  return [hour, minute].map((part) => String(part).padStart(2, '0')).join(':');
}

/** An `endTime` before `startTime` is on the next day. */
export function countMinutesBetween(startTime, endTime) {
  return (toClockMinutes(endTime) - toClockMinutes(startTime) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}
