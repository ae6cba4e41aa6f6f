// A month total is a workplace's income for a month that was not logged day by day. It is stored as
// other pay on the month's last day, and `isMonthTotal` tells it from a bonus on the same date.
import { sumBy } from '../../utils/arrays';
import { getMonth, listDates, listMonths } from '../dates';
import { changeRecords, selectRecords, sortByCreation } from '../document/datedRecords';
import { calculateTotals } from '../pay/totals';
import { saveDatedEntry } from './datedEntries';

/** A month has several `payItems` only after one was moved into it from another month or workplace. */
function getMonthTotal(appData, scope) {
  const payItems = selectRecords(appData, 'payItems', scope).filter(
    (item) => item.isMonthTotal && item.kind === 'otherIncome',
  );
  return {
    payItems: sortByCreation(payItems),
    amountYen: sumBy(payItems, (item) => item.amountYen),
    withholdingYen: sumBy(payItems, (item) => item.withholdingYen),
  };
}

/**
 * Returns `{ period, amountYen, withholdingYen, loggedIncomeYen }` for each month of the year
 * `period` that has begun by `today`. `loggedIncomeYen` is the month's income from other records.
 */
export function listMonthTotals(appData, { period: year, workplaceId }, today) {
  return listMonths(year)
    .filter((period) => period <= getMonth(today))
    .map((period) => {
      const { amountYen, withholdingYen } = getMonthTotal(appData, { period, workplaceId });
      const { incomeYen } = calculateTotals(appData, { period, workplaceId });
      return { period, amountYen, withholdingYen, loggedIncomeYen: incomeYen - amountYen };
    });
}

function saveMonthTotal(appData, draft, context) {
  const { period, workplaceId, amountYen, withholdingYen, memo } = draft;
  const stored = getMonthTotal(appData, { period, workplaceId });
  if (stored.amountYen === amountYen && stored.withholdingYen === withholdingYen) return appData;

  const keptItem = amountYen > 0 ? stored.payItems[0] : undefined;
  const deletions = stored.payItems
    .filter((item) => item !== keptItem)
    .map((before) => ({ before }));
  const nextAppData = changeRecords(appData, 'payItems', deletions);
  if (amountYen === 0) return nextAppData;

  const date = listDates(period).at(-1);
  const item = keptItem ?? { workplaceId, date, kind: 'otherIncome', memo, isMonthTotal: true };
  return saveDatedEntry(nextAppData, 'payItems', { ...item, amountYen, withholdingYen }, context);
}

/**
 * Replaces the total of each of `months`, `{ period, amountYen, withholdingYen }`. An `amountYen` of
 * 0 removes it. `memo` is for a month that has no total yet.
 */
export function saveMonthTotals(appData, { workplaceId, months, memo }, context) {
  let nextAppData = appData;
  for (const month of months) {
    nextAppData = saveMonthTotal(nextAppData, { ...month, workplaceId, memo }, context);
  }
  return nextAppData;
}
