// A month's pay period holds the dates that its statement and its payout cover. With a closingDay of
// 15, October's runs from 16 September to 15 October. A daily-paid date stays in its calendar month.
import { findById } from '../../utils/arrays';
import { getDayOfMonth, getMonth, getPeriodUnit, listDates, offsetPeriod } from '../dates';
import { isPayableDay, isWorkedDay, listDays } from './days';
import { getPayCycle } from './payTermsHistory';

/** Returns null when the workplace's pay closes at the end of the month. */
export function getClosingDay(appData, workplaceId) {
  return findById(appData.workplaces, workplaceId).closingDay ?? null;
}

/** Returns the month whose payment covers a monthly-paid `date`. */
export function getClosingMonth(date, closingDay) {
  const month = getMonth(date);
  return closingDay !== null && getDayOfMonth(date) > closingDay ? offsetPeriod(month, 1) : month;
}

function getClosingDate(month, closingDay) {
  const dates = listDates(month);
  return closingDay === null ? dates.at(-1) : dates[closingDay - 1];
}

/** Returns the first and last monthly-paid dates of the pay period of `month`. */
export function getPayPeriodRange(month, closingDay) {
  return {
    firstDate: offsetPeriod(getClosingDate(offsetPeriod(month, -1), closingDay), 1),
    lastDate: getClosingDate(month, closingDay),
  };
}

/** Returns the month whose pay period holds `date`. */
export function getPayMonth(appData, { workplaceId, date }) {
  if (getPayCycle(appData, { workplaceId, date }) === 'daily') return getMonth(date);
  return getClosingMonth(date, getClosingDay(appData, workplaceId));
}

/** Returns the calendar months, as scopes, that can hold a date of the pay period of `scope`. */
export function listPayPeriodScopes(appData, scope) {
  if (getClosingDay(appData, scope.workplaceId) === null) return [scope];
  return [{ ...scope, period: offsetPeriod(scope.period, -1) }, scope];
}

/** Returns the entries of listDays in the pay period of one workplace and month. */
export function listPayPeriodDays(appData, scope) {
  return listPayPeriodScopes(appData, scope)
    .flatMap((monthScope) => listDays(appData, monthScope))
    .filter((day) => getPayMonth(appData, day) === scope.period);
}

/** Under daily pay, the remainder of a month total was received on the days that were not logged. */
export function isSettledRemainder(appData, day) {
  return (
    !isWorkedDay(day) &&
    day.payItems.every((item) => item.isMonthTotal) &&
    getPayCycle(appData, day) === 'daily'
  );
}

/** Returns true for a daily-paid payable day, and for a month that pays a monthly-paid one. */
export function isPayoutPeriod(appData, scope) {
  const isDay = getPeriodUnit(scope.period) === 'day';
  const days = isDay ? listDays(appData, scope) : listPayPeriodDays(appData, scope);
  const payCycle = isDay ? 'daily' : 'monthly';
  return days.some(
    (day) =>
      isPayableDay(day) &&
      getPayCycle(appData, day) === payCycle &&
      !isSettledRemainder(appData, day),
  );
}
