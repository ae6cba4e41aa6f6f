import { formatCheckedDays, formatPayoutDifference } from '../../src/presenters/formatPayout';
import { formatYen } from '../../src/utils/formatYen';

test.each([
  [-2000, 'Paid ¥2,000 less than your records'],
  [0, 'Matches your records'],
  [500, 'Paid ¥500 more than your records'],
])('formatPayoutDifference(%i) is "%s"', (differenceYen, expectedText) => {
  expect(formatPayoutDifference(differenceYen, formatYen)).toBe(expectedText);
});

test.each([
  ['12 of 14 days checked', 12, 14],
  ['1 of 1 day checked', 1, 1],
])('formatCheckedDays gives "%s"', (expectedText, checkedDayCount, dayCount) => {
  expect(formatCheckedDays({ checkedDayCount, dayCount })).toBe(expectedText);
});
