import { createRange, groupBy, sumBy } from '../../utils/arrays';
import { getWeekdayIndex } from '../dates';
import { prorateAmount } from '../money';
import { getShiftDurationMinutes } from '../pay/dayRules';
import { isWorkedDay } from '../pay/days';
import { sumDays } from '../pay/totals';
import { MINUTES_PER_HOUR } from '../times';

const DAYS_PER_WEEK = 7;

function sumWithoutPayItems(appData, days) {
  return sumDays(
    appData,
    days.map((day) => (day.payItems.length > 0 ? { ...day, payItems: [] } : day)),
  );
}

function divideByWorkedDays({ takeHomeYen, workedDayCount }) {
  return workedDayCount > 0 ? Math.floor(takeHomeYen / workedDayCount) : null;
}

function calculateHourlyAmount(amountYen, minutes) {
  return minutes > 0 ? prorateAmount(amountYen, MINUTES_PER_HOUR, minutes) : null;
}

/**
 * Returns the averages of `days`, which are entries of listDays. Pay items have no part in them. Take-home
 * a shift hour covers only the days with shift hours. An average is null with nothing to divide by.
 */
export function calculateAverages(appData, days) {
  const totals = sumWithoutPayItems(appData, days);
  const shiftDays = days.filter((day) => getShiftDurationMinutes(day) > 0);
  const shiftTotals = sumWithoutPayItems(appData, shiftDays);
  const shiftDurationMinutes = sumBy(shiftDays, getShiftDurationMinutes);
  return {
    takeHomePerDayYen: divideByWorkedDays(totals),
    commissionPerHourYen: calculateHourlyAmount(totals.commissionYen, totals.treatmentMinutes),
    takeHomePerShiftHourYen: calculateHourlyAmount(shiftTotals.takeHomeYen, shiftDurationMinutes),
    shiftDayCount: shiftTotals.workedDayCount,
    shiftDurationMinutes,
  };
}

/** Returns `{ workedDayCount, takeHomePerDayYen }`, the latter as calculateAverages does. */
export function calculateDailyAverage(appData, days) {
  const totals = sumWithoutPayItems(appData, days);
  return { workedDayCount: totals.workedDayCount, takeHomePerDayYen: divideByWorkedDays(totals) };
}

/** Returns calculateDailyAverage for the worked days of each weekday, from Sunday. */
export function listWeekdayAverages(appData, days) {
  const daysByWeekday = groupBy(days.filter(isWorkedDay), (day) => getWeekdayIndex(day.date));
  return createRange(0, DAYS_PER_WEEK).map((weekdayIndex) =>
    calculateDailyAverage(appData, daysByWeekday.get(weekdayIndex) ?? []),
  );
}
