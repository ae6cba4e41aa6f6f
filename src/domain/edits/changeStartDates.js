// The dates from which an edit of a workplace's pay settings takes effect.
import { getFirstDate, getMonth, offsetPeriod } from '../dates';
import { isWorkedDay, listDays } from '../pay/days';
import { getClosingDay, getClosingMonth, getPayPeriodRange } from '../pay/payPeriods';
import { getPayTermsForDate } from '../pay/payTermsHistory';

/** For the answer No: today if it was worked, or else the day after this month's last worked day. */
export function findDefaultStartDate(appData, { workplaceId, today }) {
  const period = getMonth(today);
  const lastWorkedDate = listDays(appData, { period, workplaceId }).findLast(
    (day) => day.date <= today && isWorkedDay(day),
  )?.date;
  if (!lastWorkedDate) return getFirstDate(period);
  return lastWorkedDate === today ? today : offsetPeriod(lastWorkedDate, 1);
}

/** Returns the first date of the payment that covers `today`. An earlier daily-paid date is closed. */
export function findOpenPaymentStartDate(appData, { workplaceId, today }) {
  const isPaidMonthly = (date) =>
    getPayTermsForDate(appData, { workplaceId, date }).payCycle === 'monthly';
  if (!isPaidMonthly(today)) return today;

  const closingDay = getClosingDay(appData, workplaceId);
  const { firstDate } = getPayPeriodRange(getClosingMonth(today, closingDay), closingDay);
  let startDate = today;
  while (startDate > firstDate && isPaidMonthly(offsetPeriod(startDate, -1))) {
    startDate = offsetPeriod(startDate, -1);
  }
  return startDate;
}

/** Returns true when no day before `startDate` was worked, so that a change covers those dates too. */
export function coversEarlierDates({ treatments, attendances = [] }, { workplaceId, startDate }) {
  const isEarlier = (record) => record.workplaceId === workplaceId && record.date < startDate;
  return !treatments.some(isEarlier) && !attendances.some(isEarlier);
}
