// Every Date here is built from local fields, so the tests hold in any time zone.
import {
  countDaysBetween,
  getBusinessDate,
  getLocalDate,
  getMaxRecordDate,
  getPeriodUnit,
  getWeekdayIndex,
  listDates,
  listMonths,
  offsetDate,
  offsetPeriod,
} from '../../src/domain/dates';

describe('getLocalDate', () => {
  // In UTC, 07:30 in Tokyo is the day before, and 23:30 in Los Angeles is the day after.
  test.each([0, 7, 23])('gives the local date at %i:30', (hour) => {
    expect(getLocalDate(new Date(2026, 9, 23, hour, 30))).toBe('2026-10-23');
  });

  test.each([7, 23])('gives the local date of an ISO timestamp from %i:30', (hour) => {
    expect(getLocalDate(new Date(2026, 9, 23, hour, 30).toISOString())).toBe('2026-10-23');
  });
});

describe('getBusinessDate', () => {
  test.each([
    ['23:59', new Date(2026, 11, 31, 23, 59), '2026-12-31'],
    ['05:59', new Date(2027, 0, 1, 5, 59), '2026-12-31'],
    ['06:00', new Date(2027, 0, 1, 6, 0), '2027-01-01'],
  ])('changes at a dayCutoffHour of 6: %s', (_, now, expectedDate) => {
    expect(getBusinessDate(now, { dayCutoffHour: 6 })).toBe(expectedDate);
  });

  test('changes at midnight when dayCutoffHour is absent', () => {
    expect(getBusinessDate(new Date(2027, 0, 1, 0, 0), {})).toBe('2027-01-01');
  });

  test.each([
    ['starts', new Date(2026, 2, 8, 6, 0), '2026-03-08'],
    ['ends', new Date(2026, 10, 1, 5, 30), '2026-10-31'],
  ])('follows the wall clock on the day US daylight saving time %s', (_, now, expectedDate) => {
    expect(getBusinessDate(now, { dayCutoffHour: 6 })).toBe(expectedDate);
  });
});

test.each([
  ['2026-01-31', 1, '2026-02-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2028-03-01', -1, '2028-02-29'],
  ['2026-12-31', 1, '2027-01-01'],
  ['2026-11-01', 1, '2026-11-02'],
  ['2026-01', 1, '2026-02'],
  ['2026-01', -1, '2025-12'],
  ['2026', 1, '2027'],
])('offsetPeriod moves %s by %i to %s', (period, offset, expectedPeriod) => {
  expect(offsetPeriod(period, offset)).toBe(expectedPeriod);
});

test('offsetDate stops at the last day of a shorter month', () => {
  expect(offsetDate('2026-01-31', 1, 'month')).toBe('2026-02-28');
});

test.each([
  ['2026', 365],
  ['2028', 366],
])('the months of %s have %i consecutive dates', (year, dayCount) => {
  const dates = listMonths(year).flatMap(listDates);
  const expectedDates = Array.from({ length: dayCount }, (_, index) =>
    offsetPeriod(`${year}-01-01`, index),
  );
  expect(dates).toEqual(expectedDates);
});

test.each([
  ['2027-10-23', new Date(2026, 9, 23, 23, 30)],
  ['2029-02-28', new Date(2028, 1, 29, 7, 30)],
])('getMaxRecordDate is %s, one year ahead', (expectedDate, now) => {
  expect(getMaxRecordDate(now)).toBe(expectedDate);
});

test.each([
  ['2026-03-01', '2026-03-31', 30],
  ['2026-11-02', '2026-10-31', -2],
])(
  'countDaysBetween %s and %s is %i, across a daylight saving change',
  (fromDate, toDate, expectedCount) => {
    expect(countDaysBetween(fromDate, toDate)).toBe(expectedCount);
  },
);

test('getWeekdayIndex counts from Sunday', () => {
  expect(['2026-10-18', '2026-10-23'].map(getWeekdayIndex)).toEqual([0, 5]);
});

test('getPeriodUnit tells a year, a month and a day apart', () => {
  expect(['2026', '2026-10', '2026-10-23'].map(getPeriodUnit)).toEqual(['year', 'month', 'day']);
});
