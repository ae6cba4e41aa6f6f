import { groupBy, sumBy } from '../../utils/arrays';
import { mapValues } from '../../utils/objects';
import { getMonth, getPeriodUnit, listDates, listMonths } from '../dates';
import { listDays } from '../pay/days';
import { sumDays } from '../pay/totals';
import { calculateAverages } from './averages';
import { calculateRegularRatio, compareWithPreviousPeriod, splitAtToday } from './periodComparison';

/** Returns `{ period, hasRecords, totals }` for each day of a month, or each month of a year. */
function sumBySubperiod(appData, period, days) {
  const isYear = getPeriodUnit(period) === 'year';
  const daysBySubperiod = groupBy(days, ({ date }) => (isYear ? getMonth(date) : date));
  return (isYear ? listMonths(period) : listDates(period)).map((subperiod) => ({
    period: subperiod,
    hasRecords: daysBySubperiod.has(subperiod),
    totals: sumDays(appData, daysBySubperiod.get(subperiod) ?? []),
  }));
}

/** Months add up to their year. Days do not add up to a month, whose withholding is floored once. */
function addMonths(months) {
  return mapValues(months[0].totals, (_, name) => sumBy(months, ({ totals }) => totals[name]));
}

/** Returns `scope` with the figures of its month or year report, and the `days` that they come from. */
export function buildReport(appData, scope, today) {
  const days = listDays(appData, scope);
  const subperiods = sumBySubperiod(appData, scope.period, days);
  const isYear = getPeriodUnit(scope.period) === 'year';
  const totals = isYear ? addMonths(subperiods) : sumDays(appData, days);
  const { elapsedTotals, datedAheadYen } = splitAtToday(appData, { ...scope, days, totals }, today);
  return {
    scope,
    days,
    hasRecords: days.length > 0,
    subperiods,
    totals,
    datedAheadYen,
    regularRatioPct: calculateRegularRatio(totals),
    averages: calculateAverages(appData, days),
    comparison: compareWithPreviousPeriod(appData, { ...scope, elapsedTotals }, today),
  };
}
