// Shift minutes count from the midnight that starts a business date. With a dayCutoffHour of 6, 02:00
// belongs to the previous date and is minute 1560, so it sorts after that date's evening.
export const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;

/** Returns the hour until which "today" is still the previous date at `workplace`. */
export function getDayCutoffHour(workplace) {
  return workplace.dayCutoffHour ?? 0;
}

/** Converts a clock time (HH:mm) at `workplace` to shift minutes. */
export function toShiftMinutes(time, workplace) {
  const [hour, minute] = time.split(':').map(Number);
  const shiftHour = hour < getDayCutoffHour(workplace) ? hour + HOURS_PER_DAY : hour;
  return shiftHour * MINUTES_PER_HOUR + minute;
}

/** Returns the last minute that still belongs to a business date at `workplace`. */
export function getLastShiftMinute(workplace) {
  return (HOURS_PER_DAY + getDayCutoffHour(workplace)) * MINUTES_PER_HOUR - 1;
}

/** Converts shift minutes to a clock time (HH:mm). */
export function toClockTime(shiftMinutes) {
  const hour = Math.floor(shiftMinutes / MINUTES_PER_HOUR) % HOURS_PER_DAY;
  const minute = shiftMinutes % MINUTES_PER_HOUR;
  return [hour, minute].map((part) => String(part).padStart(2, '0')).join(':');
}
