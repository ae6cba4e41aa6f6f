// The dates from which an edit of a workplace's pay settings takes effect.
import { getFirstDate, getMonth, offsetPeriod } from '../dates';
import { isWorkedDay, listDays } from '../pay/days';
import { getClosingDay, getClosingMonth, getPayPeriodRange } from '../pay/payPeriods';
import { getPayCycle } from '../pay/payTermsHistory';

/** For the answer No: today if it was worked, or else the day after this month's last worked day. */
export function findDefaultStartDate(appData, { workplaceId, today }) {
  const period = getMonth(today);
  const lastWorkedDate = listDays(appData, { period, workplaceId }).findLast(
    (day) => day.date <= today && isWorkedDay(day),
  )?.date;
  if (!lastWorkedDate) return getFirstDate(period);
  return lastWorkedDate === today ? today : offsetPeriod(lastWorkedDate, 1);
}

/**
 * Returns the dates of the payment that covers `today`, and all later ones, as `{ startDate, endDate }`
 * ranges for changeHistory, oldest first. An earlier daily-paid date is closed, so it splits a range.
 */
export function listOpenPaymentRanges(appData, { workplaceId, today }) {
  const isPaidMonthly = (date) => getPayCycle(appData, { workplaceId, date }) === 'monthly';
  const ranges = [{ startDate: today, endDate: null }];
  if (!isPaidMonthly(today)) return ranges;

  const closingDay = getClosingDay(appData, workplaceId);
  const { firstDate } = getPayPeriodRange(getClosingMonth(today, closingDay), closingDay);
  for (let endDate = today; endDate > firstDate; endDate = offsetPeriod(endDate, -1)) {
    const startDate = offsetPeriod(endDate, -1);
    if (!isPaidMonthly(startDate)) continue;
    if (ranges[0].startDate === endDate) {
      ranges[0].startDate = startDate;
    } else {
      ranges.unshift({ startDate, endDate });
    }
  }
  return ranges;
}

/** Returns true when no day before `startDate` was worked, so that a change covers those dates too. */
export function coversEarlierDates({ treatments, attendances = [] }, { workplaceId, startDate }) {
  const isEarlier = (record) => record.workplaceId === workplaceId && record.date < startDate;
  return !treatments.some(isEarlier) && !attendances.some(isEarlier);
}
