import { buildReport } from '../../../src/domain/reports/report';
import { buildAppData, getScope } from '../../builders';

/** Each of `dates` has one treatment that earns 5,000. */
function comparePeriod(period, { dates, expenses, today = '2026-10-23' }) {
  const appData = buildAppData({ treatments: dates.map((date) => ({ date })), expenses });
  return buildReport(appData, getScope(appData, period), today).comparison;
}

test('compares a finished month with the whole previous month', () => {
  const dates = ['2026-08-01', '2026-08-15', '2026-08-31', '2026-09-01', '2026-09-30'];
  expect(comparePeriod('2026-09', { dates })).toMatchObject({
    changePct: -33,
    previousPeriod: '2026-08',
    previousLastDate: null,
  });
});

test('compares a month in progress up to the same day of both months', () => {
  const dates = ['2026-09-23', '2026-09-24', '2026-10-01', '2026-10-23', '2026-10-24'];
  expect(comparePeriod('2026-10', { dates })).toMatchObject({
    changePct: 100,
    previousPeriod: '2026-09',
    previousLastDate: '2026-09-23',
  });
});

test('compares a year in progress up to the same date of both years', () => {
  const dates = ['2025-10-23', '2025-10-24', '2026-01-05'];
  expect(comparePeriod('2026', { dates })).toMatchObject({
    changePct: 0,
    previousPeriod: '2025',
    previousLastDate: '2025-10-23',
  });
});

test('ends the span at the last day of a shorter previous month', () => {
  const comparison = comparePeriod('2026-03', { dates: ['2026-02-28'], today: '2026-03-31' });
  expect(comparison.previousLastDate).toBe('2026-02-28');
});

test('is null for a month still to come', () => {
  expect(comparePeriod('2026-11', { dates: ['2026-10-01', '2026-11-01'] })).toBeNull();
});

test.each([
  ['when the previous month is empty', '2026-10', { dates: ['2026-10-01'] }],
  [
    'when the previous month is negative',
    '2026-10',
    { dates: ['2026-10-01'], expenses: [{ date: '2026-09-01' }] },
  ],
])('changePct is null %s', (_, period, records) => {
  expect(comparePeriod(period, records).changePct).toBeNull();
});

describe('regularRatioChangePoints', () => {
  const OCTOBER_TREATMENTS = [{ customerType: 'regular' }, { customerType: 'nominated' }, {}, {}];

  function compareOctober(septemberTreatments) {
    const appData = buildAppData({ treatments: [...septemberTreatments, ...OCTOBER_TREATMENTS] });
    const { comparison } = buildReport(appData, getScope(appData, '2026-10'), '2026-10-23');
    return comparison.regularRatioChangePoints;
  }

  test('is the difference of the two ratios over the same span', () => {
    expect(
      compareOctober([
        { date: '2026-09-01', customerType: 'regular' },
        { date: '2026-09-23' },
        { date: '2026-09-24' },
      ]),
    ).toBe(-25);
  });

  test('is null when the previous span has no treatment', () => {
    expect(compareOctober([])).toBeNull();
  });
});
