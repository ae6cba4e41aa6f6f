import { sumBy } from '../../../utils/arrays';
import { listDates } from '../../dates';
import { isPayableDay } from '../../pay/days';
import { getPayMonth, listPayPeriodDays, listPayPeriodScopes } from '../../pay/payPeriods';
import { calculatePayPeriodTotals, sumDays } from '../../pay/totals';

/**
 * Returns the by-day part of a month's statement. `days` has `{ date, totals }` for each payable day of
 * its pay period. Their withholding is floored day by day and the period's only once, so the period
 * withholds `withholdingRemainderYen` more than they do.
 */
export function buildStatementDays(appData, scope) {
  const days = listPayPeriodDays(appData, scope)
    .filter(isPayableDay)
    .map((day) => ({ date: day.date, totals: sumDays(appData, [day]) }));
  const withholdingRemainderYen =
    calculatePayPeriodTotals(appData, scope).withholdingYen -
    sumBy(days, (day) => day.totals.withholdingYen);
  return { days, withholdingRemainderYen };
}

/**
 * Returns each run of dates, `{ firstDate, lastDate }`, that a month's statement covers. There is more
 * than one only when payCycle changes at a workplace with a closingDay.
 */
export function listStatementRanges(appData, { period, workplaceId }) {
  const dates = listPayPeriodScopes(appData, { period, workplaceId }).flatMap((monthScope) =>
    listDates(monthScope.period),
  );
  const coverage = dates.map((date) => getPayMonth(appData, { workplaceId, date }) === period);
  const firstDates = dates.filter((_, index) => coverage[index] && !coverage[index - 1]);
  const lastDates = dates.filter((_, index) => coverage[index] && !coverage[index + 1]);
  return firstDates.map((firstDate, index) => ({ firstDate, lastDate: lastDates[index] }));
}

/** Returns the date for a pay item added to a statement: `today` if it is covered, else the last date. */
export function suggestPayItemDate(appData, scope, today) {
  const payMonth = getPayMonth(appData, { workplaceId: scope.workplaceId, date: today });
  return payMonth === scope.period ? today : listStatementRanges(appData, scope).at(-1).lastDate;
}
