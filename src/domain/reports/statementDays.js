import { sumBy } from '../../utils/arrays';
import { calculateTotals } from '../pay/totals';
import { checkPayout } from './payoutCheck';
import { listSubperiodTotals } from './report';

/**
 * Returns the by-day part of a month's statement. `days` has `{ date, totals, payoutCheck }` for each
 * date that was worked or paid. `roundingYen` is the amount by which their expectedPayoutYen exceeds
 * the month's, because each day's withholding is floored on its own.
 */
export function buildStatementDays(appData, scope) {
  const days = listSubperiodTotals(appData, scope)
    .map(({ period, totals }) => ({
      date: period,
      totals,
      payoutCheck: checkPayout(appData, { ...scope, period }),
    }))
    .filter((day) => day.totals.workedDayCount > 0 || day.payoutCheck);

  const roundingYen =
    sumBy(days, (day) => day.totals.expectedPayoutYen) -
    calculateTotals(appData, scope).expectedPayoutYen;
  return { days, roundingYen };
}
