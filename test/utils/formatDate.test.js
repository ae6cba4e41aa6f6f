import {
  formatDateWithYear,
  formatDayOfMonth,
  formatLongDate,
  formatMonthName,
  formatMonthWithYear,
  formatAbbreviatedDate,
  formatShortMonth,
  formatSpokenDate,
} from '../../src/utils/formatDate';

// Parsed as UTC, the first day of a year would be 31 December west of Greenwich.
test.each([
  ['Friday, 1 January', formatLongDate],
  ['Friday 1 January', formatSpokenDate],
  ['Fri, 1 Jan', formatAbbreviatedDate],
  ['1 Jan 2027', formatDateWithYear],
  ['Fri 1', formatDayOfMonth],
])('formats the local date 2027-01-01 as %s', (expectedText, formatDate) => {
  expect(formatDate('2027-01-01')).toBe(expectedText);
});

test.each([
  ['January 2027', formatMonthWithYear],
  ['January', formatMonthName],
  ['Jan', formatShortMonth],
])('formats the local month 2027-01 as %s', (expectedText, formatMonth) => {
  expect(formatMonth('2027-01')).toBe(expectedText);
});
