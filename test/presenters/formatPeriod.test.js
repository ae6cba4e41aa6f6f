import { formatPeriod } from '../../src/presenters/formatPeriod';

test.each([
  ['2026', '2026'],
  ['2026-10', 'October 2026'],
  ['2026-10-23', 'Friday, 23 October'],
])('formatPeriod(%s) is %s', (period, expectedText) => {
  expect(formatPeriod(period)).toBe(expectedText);
});
