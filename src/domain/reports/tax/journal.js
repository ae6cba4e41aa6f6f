import { concatBy, sortBy, sumBy } from '../../../utils/arrays';
import { sortByCreation } from '../../document/datedRecords';
import { calculateBusinessAmount } from '../../pay/businessUse';
import { isWorkedDay, listDays } from '../../pay/days';
import { sumDays } from '../../pay/totals';
import { listWorkplaceMonths, SALON_FEE_CATEGORY } from './taxFigures';

/**
 * Returns `{ day, incomeYen, withholdingYen, dayFeeYen }` for the `days` of one workplace and month.
 *
 * A month's withholding is floored once, so it can exceed the sum of its floored days. The remainder
 * goes on the last day with withholding. Any part that this day's income cannot cover goes on the
 * next candidate, so that no day's income less withholding is negative.
 */
function calculateDayAmounts(appData, days) {
  const dayAmounts = days.map((day) => {
    const { incomeYen, withholdingYen, dayFeeYen } = sumDays(appData, [day]);
    return { day, incomeYen, withholdingYen, dayFeeYen };
  });
  const candidates = [
    ...dayAmounts.filter((amounts) => amounts.withholdingYen > 0).reverse(),
    ...dayAmounts.filter((amounts) => amounts.withholdingYen === 0).reverse(),
  ];

  let remainderYen =
    sumDays(appData, days).withholdingYen - sumBy(dayAmounts, (amounts) => amounts.withholdingYen);
  for (const amounts of candidates) {
    const addedYen = Math.min(remainderYen, amounts.incomeYen - amounts.withholdingYen);
    amounts.withholdingYen += addedYen;
    remainderYen -= addedYen;
  }
  return dayAmounts;
}

function listDayEntries({ day, incomeYen, withholdingYen, dayFeeYen }) {
  const listPayItems = (kind) => sortByCreation(day.payItems.filter((item) => item.kind === kind));
  const entries = [
    {
      kind: 'income',
      amountYen: incomeYen - withholdingYen,
      isWorkedDay: isWorkedDay(day),
      payItems: listPayItems('otherIncome'),
    },
    { kind: 'withholding', amountYen: withholdingYen },
    { kind: 'salonFee', category: SALON_FEE_CATEGORY, amountYen: dayFeeYen, memo: '' },
    ...listPayItems('salonCharge').map(({ amountYen, memo }) => ({
      kind: 'salonFee',
      category: SALON_FEE_CATEGORY,
      amountYen,
      memo,
    })),
    ...sortByCreation(day.expenses).map((expense) => ({
      kind: 'expense',
      category: expense.category,
      amountYen: calculateBusinessAmount(expense),
      expense,
    })),
  ];
  return entries
    .filter((entry) => entry.amountYen !== 0)
    .map((entry) => ({ date: day.date, workplaceId: day.workplaceId, ...entry }));
}

/**
 * Returns the entries of `year` for every workplace, in date order. Each is
 * `{ date, workplaceId, kind, amountYen }` with a positive amount, and by its `kind`:
 *
 * - 'income', a day's income less the tax withheld, has `isWorkedDay` and the day's `payItems`.
 * - 'withholding' is the rest of that day's income.
 * - 'salonFee', a day's fee or one salon charge, has `category` and `memo`.
 * - 'expense', the part of one that was used for work, has `category` and `expense`.
 */
export function buildJournal(appData, year) {
  const dayAmounts = concatBy(listWorkplaceMonths(appData, year), (scope) =>
    calculateDayAmounts(appData, listDays(appData, scope)),
  );
  return concatBy(
    sortBy(dayAmounts, ({ day }) => day.date),
    listDayEntries,
  );
}
