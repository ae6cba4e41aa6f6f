// A month total is a workplace's income and tax withheld for a whole month that was logged only in
// part, or not at all. What the logged records do not cover is its remainder: other pay with
// `isMonthTotal`. Every figure counts the remainder and not the total, so no income counts twice.
import { getMonth, listDates, listMonths } from '../dates';
import { selectRecords } from '../document/datedRecords';
import { listDays } from '../pay/days';
import { getClosingDay, isPayoutPeriod } from '../pay/payPeriods';
import { sumDays } from '../pay/totals';
import { deleteDatedEntry, saveDatedEntry } from './datedEntries';

function findRemainder(appData, scope) {
  return selectRecords(appData, 'payItems', scope).find((item) => item.isMonthTotal);
}

function calculateLoggedTotals(appData, scope) {
  const days = listDays(appData, scope).map((day) => ({
    ...day,
    payItems: day.payItems.filter((item) => !item.isMonthTotal),
  }));
  return sumDays(appData, days);
}

/** A total of the current month would absorb the treatments that are still to come. */
export function listEndedMonths(year, today) {
  return listMonths(year).filter((month) => month < getMonth(today));
}

/**
 * Returns `{ period, incomeYen, withholdingYen, logged }` for each ended month of the year `period`.
 * The amounts are 0 without a remainder. `logged` is the totals of the month's other records.
 */
export function listMonthTotals(appData, { period: year, workplaceId }, today) {
  return listEndedMonths(year, today).map((period) => {
    const remainder = findRemainder(appData, { period, workplaceId });
    const logged = calculateLoggedTotals(appData, { period, workplaceId });
    return {
      period,
      incomeYen: remainder ? logged.incomeYen + remainder.amountYen : 0,
      withholdingYen: remainder ? logged.withholdingYen + remainder.withholdingYen : 0,
      logged,
    };
  });
}

function subtractLogged(monthTotal, logged) {
  return {
    amountYen: Math.max(0, monthTotal.incomeYen - logged.incomeYen),
    withholdingYen: Math.max(0, monthTotal.withholdingYen - logged.withholdingYen),
  };
}

/** Returns true when the remainder of `monthTotal` would withhold more than it pays. */
export function hasExcessiveRemainderWithholding(monthTotal, logged) {
  const { amountYen, withholdingYen } = subtractLogged(monthTotal, logged);
  return withholdingYen > amountYen;
}

/** Returns the month's last date on which a remainder changes no day's or other month's amount due. */
function getRemainderDate(appData, { period: month, workplaceId }) {
  const dates = listDates(month).slice(0, getClosingDay(appData, workplaceId) ?? Infinity);
  return (
    dates.findLast((period) => !isPayoutPeriod(appData, { period, workplaceId })) ?? dates.at(-1)
  );
}

function updateRemainder(appData, monthTotal, context) {
  const { period, workplaceId } = monthTotal;
  const scope = { period, workplaceId };
  const stored = findRemainder(appData, scope);
  const logged = calculateLoggedTotals(appData, scope);
  const { amountYen, withholdingYen } = subtractLogged(monthTotal, logged);
  if (amountYen === 0) return stored ? deleteDatedEntry(appData, 'payItems', stored.id) : appData;

  const fields = {
    date: getRemainderDate(appData, scope),
    amountYen,
    withholdingYen: Math.min(withholdingYen, amountYen),
  };
  if (Object.keys(fields).every((name) => fields[name] === stored?.[name])) return appData;

  const item = stored ?? { workplaceId, kind: 'otherIncome', memo: '', isMonthTotal: true };
  return saveDatedEntry(appData, 'payItems', { ...item, ...fields }, context);
}

/** Makes each month with a total add up to it again. Every edit and its preview end with this. */
export function updateRemainders(appData, context) {
  return (appData.monthTotals ?? []).reduce(
    (nextAppData, monthTotal) => updateRemainder(nextAppData, monthTotal, context),
    appData,
  );
}

function saveMonthTotal(appData, fields, context) {
  const monthTotals = (appData.monthTotals ?? []).filter(
    ({ period, workplaceId }) => period !== fields.period || workplaceId !== fields.workplaceId,
  );
  if (fields.incomeYen > 0) monthTotals.push({ id: context.createId(), ...fields });
  return updateRemainder({ ...appData, monthTotals }, fields, context);
}

/** Replaces the total of each of `months`, `{ period, incomeYen, withholdingYen }`. ¥0 removes it. */
export function saveMonthTotals(appData, { workplaceId, months }, context) {
  return months.reduce(
    (nextAppData, month) => saveMonthTotal(nextAppData, { workplaceId, ...month }, context),
    appData,
  );
}
