// `day` is a result of getDay or previewShift.
import { getShiftDurationMinutes } from '../../domain/pay/dayRules';
import { sumDays } from '../../domain/pay/totals';
import { calculateAverages } from '../../domain/reports/averages';
import { MINUTES_PER_HOUR } from '../../domain/times';
import { joinCaption } from '../../utils/formatText';
import { listLinesWithAmount } from '../ledger';

/** '18:00–02:00 · ¥3,962 an hour', or null for a day without shift hours. */
export function describeShift(appData, day, formatYen) {
  if (getShiftDurationMinutes(day) === 0) return null;
  const { startTime, endTime } = day.attendance;
  const hourlyYen = calculateAverages(appData, [day]).takeHomePerShiftHourYen;
  return joinCaption(`${startTime}–${endTime}`, `${formatYen(hourlyYen)} an hour`);
}

/** '7 h 30 min, ending the next day' */
export function describeShiftLength(day) {
  const durationMinutes = getShiftDurationMinutes(day);
  const hours = Math.floor(durationMinutes / MINUTES_PER_HOUR);
  const minutes = durationMinutes % MINUTES_PER_HOUR;
  const lengthText = [hours && `${hours} h`, minutes && `${minutes} min`].filter(Boolean).join(' ');
  const { startTime, endTime } = day.attendance;
  return endTime < startTime ? `${lengthText}, ending the next day` : lengthText;
}

/** Returns the ledger lines that the hours of `day` decide. */
export function listShiftLines(appData, day) {
  const hourlyYen = calculateAverages(appData, [day]).takeHomePerShiftHourYen;
  return [
    ...listLinesWithAmount(sumDays(appData, [day]), ['guaranteeYen']),
    { label: 'Take-home an hour', amountYen: hourlyYen, role: 'total' },
  ];
}
