import { getPeriodUnit, listDates, listMonths } from '../dates';
import { prorateAmount } from '../money';
import { listDays } from '../pay/days';
import { calculateTotals, sumDays } from '../pay/totals';
import { MINUTES_PER_HOUR } from '../times';
import { compareWithPreviousPeriod } from './periodComparison';

/** Returns `{ period, hasRecords, totals }` for each day of a month, or each month of a year. */
export function listSubperiodTotals(appData, scope) {
  const days = listDays(appData, scope);
  const isYear = getPeriodUnit(scope.period) === 'year';
  return (isYear ? listMonths(scope.period) : listDates(scope.period)).map((period) => {
    const periodDays = days.filter((day) => day.date.startsWith(period));
    return { period, hasRecords: periodDays.length > 0, totals: sumDays(appData, periodDays) };
  });
}

/** An average is null when there is nothing to divide by. */
function calculateAverages({ takeHomeYen, workedDayCount, commissionYen, treatmentMinutes }) {
  return {
    takeHomePerDayYen: workedDayCount > 0 ? Math.floor(takeHomeYen / workedDayCount) : null,
    commissionPerHourYen:
      treatmentMinutes > 0
        ? prorateAmount(commissionYen, MINUTES_PER_HOUR, treatmentMinutes)
        : null,
  };
}

/** Returns the figures of a month or year report. */
export function buildReport(appData, scope, today) {
  const subperiods = listSubperiodTotals(appData, scope);
  return {
    subperiods,
    hasRecords: subperiods.some((subperiod) => subperiod.hasRecords),
    averages: calculateAverages(calculateTotals(appData, scope)),
    comparison: compareWithPreviousPeriod(appData, scope, today),
  };
}
