import dayjs from 'dayjs';

import { createRange } from '../utils/arrays';
import { getDayCutoffHour } from './times';

// A period is a local string: a year, a month or a day. Periods never pass through UTC, and
// periods of one unit compare correctly as strings.
const PERIOD_FORMATS = { year: 'YYYY', month: 'YYYY-MM', day: 'YYYY-MM-DD' };

/** Returns 'year', 'month' or 'day'. */
export function getPeriodUnit(period) {
  if (period.length === PERIOD_FORMATS.year.length) return 'year';
  return period.length === PERIOD_FORMATS.month.length ? 'month' : 'day';
}

export function getYear(period) {
  return period.slice(0, 4);
}

export function getMonth(period) {
  return period.slice(0, 7);
}

export function getDayOfMonth(date) {
  return Number(date.slice(8));
}

/** Returns 0 for Sunday to 6 for Saturday. A year's report calls it for each day, so it avoids dayjs. */
export function getWeekdayIndex(date) {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day).getDay();
}

export function getFirstDate(month) {
  return `${month}-01`;
}

/** Moves `period` by `offset` of its own unit: ('2026-01', -1) → '2025-12'. */
export function offsetPeriod(period, offset) {
  const unit = getPeriodUnit(period);
  return dayjs(period).add(offset, unit).format(PERIOD_FORMATS[unit]);
}

/** Moves a date by months or years, stopping at the last day of a shorter month. */
export function offsetDate(date, offset, unit) {
  return dayjs(date).add(offset, unit).format(PERIOD_FORMATS.day);
}

function padTwoDigits(number) {
  return String(number).padStart(2, '0');
}

function listSubperiods(period, count) {
  return createRange(1, count).map((number) => `${period}-${padTwoDigits(number)}`);
}

export function listMonths(year) {
  return listSubperiods(year, 12);
}

export function listDates(month) {
  return listSubperiods(month, dayjs(month).daysInMonth());
}

/** Returns the signed number of calendar days from `fromDate` to `toDate`. */
export function countDaysBetween(fromDate, toDate) {
  return dayjs(toDate).diff(fromDate, 'day');
}

/**
 * Returns the local date of `timestamp`, which is a Date or an ISO string. Selectors call it on every
 * change of the store, so it avoids dayjs.
 */
export function getLocalDate(timestamp) {
  const date = new Date(timestamp);
  return `${date.getFullYear()}-${padTwoDigits(date.getMonth() + 1)}-${padTwoDigits(date.getDate())}`;
}

/** Returns "today" at `workplace`: the previous date until its dayCutoffHour. */
export function getBusinessDate(now, workplace) {
  const date = getLocalDate(now);
  return now.getHours() < getDayCutoffHour(workplace) ? offsetPeriod(date, -1) : date;
}

/** Returns the latest date that a record may be given: one year after `now`. */
export function getMaxRecordDate(now) {
  return offsetDate(getLocalDate(now), 1, 'year');
}
