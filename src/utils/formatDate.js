import dayjs from 'dayjs';

/** Formats a local date, month or year string with a dayjs pattern. */
function formatPeriodAs(period, pattern) {
  return dayjs(period).format(pattern);
}

/** 'Friday, 23 October' */
export function formatLongDate(date) {
  return formatPeriodAs(date, 'dddd, D MMMM');
}

/** 'Friday 23 October', for screen readers. */
export function formatSpokenDate(date) {
  return formatPeriodAs(date, 'dddd D MMMM');
}

/** '23 October' */
export function formatDayAndMonth(date) {
  return formatPeriodAs(date, 'D MMMM');
}

/** 'Fri, 23 Oct' */
export function formatAbbreviatedDate(date) {
  return formatPeriodAs(date, 'ddd, D MMM');
}

/** '23 Oct 2026' */
export function formatDateWithYear(date) {
  return formatPeriodAs(date, 'D MMM YYYY');
}

/** '23 Oct 2026, 21:40', for a Date or an ISO time. */
export function formatDateAndTime(timestamp) {
  return formatPeriodAs(timestamp, 'D MMM YYYY, HH:mm');
}

/** 'Fri 23' */
export function formatDayOfMonth(date) {
  return formatPeriodAs(date, 'ddd D');
}

/** 'October 2026' */
export function formatMonthWithYear(month) {
  return formatPeriodAs(month, 'MMMM YYYY');
}

/** 'October' */
export function formatMonthName(month) {
  return formatPeriodAs(month, 'MMMM');
}

/** 'Oct' */
export function formatShortMonth(month) {
  return formatPeriodAs(month, 'MMM');
}
