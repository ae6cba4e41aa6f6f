import { getPeriodUnit, listDates, listMonths } from '../dates';
import { listDays } from '../pay/days';
import { sumDays } from '../pay/totals';
import { calculateAverages } from './averages';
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

/** Returns the figures of a month or year report. */
export function buildReport(appData, scope, today) {
  const subperiods = listSubperiodTotals(appData, scope);
  return {
    subperiods,
    hasRecords: subperiods.some((subperiod) => subperiod.hasRecords),
    averages: calculateAverages(appData, listDays(appData, scope)),
    comparison: compareWithPreviousPeriod(appData, scope, today),
  };
}
