import { concatBy, groupBy } from '../../../utils/arrays';
import { listDays } from '../../pay/days';
import { sumDays } from '../../pay/totals';
import { listDayMismatches } from '../payout/monthPayout';
import { splitAtToday } from '../periodComparison';
import { filterWorkedWorkplaces, listScopeWorkplaces } from '../scopeWorkplaces';

/**
 * Returns what the calendar shows of a month:
 *
 * - `totals`, and `datedAheadYen`, the part of their take-home that is dated after `today`.
 * - `workedWorkplaces`, here and for each date. They are listed only when `scope` has all workplaces.
 * - `summariesByDate`: `{ takeHomeYen, workedWorkplaces }` for each date that has a record.
 * - `mismatchesByDate`: the entries of listDayMismatches.
 */
export function buildCalendarMonth(appData, scope, today) {
  const days = listDays(appData, scope);
  const totals = sumDays(appData, days);
  const workplaces = listScopeWorkplaces(appData, scope);
  const markedWorkplaces = scope.workplaceId === null ? workplaces : [];

  const summaryEntries = [...groupBy(days, (day) => day.date)].map(([date, dateDays]) => [
    date,
    {
      takeHomeYen: sumDays(appData, dateDays).takeHomeYen,
      workedWorkplaces: filterWorkedWorkplaces(markedWorkplaces, dateDays),
    },
  ]);
  const mismatches = concatBy(workplaces, ({ id }) =>
    listDayMismatches(appData, { ...scope, workplaceId: id }),
  );

  return {
    totals,
    datedAheadYen: splitAtToday(appData, { ...scope, days, totals }, today).datedAheadYen,
    workedWorkplaces: filterWorkedWorkplaces(markedWorkplaces, days),
    summariesByDate: new Map(summaryEntries),
    mismatchesByDate: groupBy(mismatches, (check) => check.date),
  };
}
