import { sumBy } from '../../utils/arrays';
import { prorateAmount } from '../money';
import { getShiftDurationMinutes } from '../pay/dayRules';
import { sumDays } from '../pay/totals';
import { MINUTES_PER_HOUR } from '../times';

function sumWithoutPayItems(appData, days) {
  return sumDays(
    appData,
    days.map((day) => ({ ...day, payItems: [] })),
  );
}

function calculateHourlyAmount(amountYen, minutes) {
  return minutes > 0 ? prorateAmount(amountYen, MINUTES_PER_HOUR, minutes) : null;
}

/**
 * Returns the averages of `days`, which are entries of listDays. Pay items have no part in them. Take-home
 * a shift hour covers only the days with shift hours. An average is null with nothing to divide by.
 */
export function calculateAverages(appData, days) {
  const { takeHomeYen, workedDayCount, commissionYen, treatmentMinutes } = sumWithoutPayItems(
    appData,
    days,
  );
  const shiftDays = days.filter((day) => getShiftDurationMinutes(day) > 0);
  const shiftTotals = sumWithoutPayItems(appData, shiftDays);
  const shiftDurationMinutes = sumBy(shiftDays, getShiftDurationMinutes);
  return {
    takeHomePerDayYen: workedDayCount > 0 ? Math.floor(takeHomeYen / workedDayCount) : null,
    commissionPerHourYen: calculateHourlyAmount(commissionYen, treatmentMinutes),
    takeHomePerShiftHourYen: calculateHourlyAmount(shiftTotals.takeHomeYen, shiftDurationMinutes),
    shiftDayCount: shiftTotals.workedDayCount,
    shiftDurationMinutes,
  };
}
