import { getPeriodUnit } from '../../../src/domain/dates';
import { buildReport } from '../../../src/domain/reports/report';
import { buildAppData, getScope } from '../../builders';
import { REFERENCE_FIXTURES } from '../../fixtures/referenceFixtures';

const appData = buildAppData({
  workplace: { extensionPriceYen: 2000 },
  treatments: [{ date: '2026-03-10' }, { date: '2026-10-01' }, {}, { extensionMinutes: 30 }],
  expenses: [
    { date: '2026-06-15', amountYen: 700 },
    { date: '2026-10-02', amountYen: 1001 },
  ],
});

function buildPeriodReport(period) {
  return buildReport(appData, getScope(appData, period), '2026-10-23');
}

test('a month has an entry for each of its days', () => {
  const { subperiods } = buildPeriodReport('2026-10');
  expect(subperiods).toHaveLength(31);
  expect(subperiods.slice(0, 3)).toMatchObject([
    { period: '2026-10-01', hasRecords: true, totals: { takeHomeYen: 5000 } },
    { period: '2026-10-02', hasRecords: true, totals: { takeHomeYen: -1001 } },
    { period: '2026-10-03', hasRecords: false, totals: { takeHomeYen: 0 } },
  ]);
});

test('a year has an entry for each of its months', () => {
  const amounts = buildPeriodReport('2026').subperiods.map(({ totals }) => totals.takeHomeYen);
  expect(amounts).toEqual([0, 0, 5000, 0, 0, -700, 0, 0, 0, 14999, 0, 0]);
});

test('take-home a day divides by worked days only', () => {
  expect(buildPeriodReport('2026-10').averages.takeHomePerDayYen).toBe(7499);
});

test('commission an hour includes the minutes of extensions', () => {
  // 16,000 over 210 minutes
  expect(buildPeriodReport('2026-10').averages.commissionPerHourYen).toBe(4571);
});

test('a month with only an expense has no averages', () => {
  expect(buildPeriodReport('2026-06').averages).toMatchObject({
    takeHomePerDayYen: null,
    commissionPerHourYen: null,
    takeHomePerShiftHourYen: null,
  });
});

test.each([
  ['2026-06', true],
  ['2026-07', false],
])('hasRecords for %s is %s', (period, expected) => {
  expect(buildPeriodReport(period).hasRecords).toBe(expected);
});

test.each([
  ['a month in progress', '2026-10', 9999],
  ['a year in progress', '2026', 9999],
  ['a finished month', '2026-03', 0],
])('datedAheadYen of %s', (_, period, expected) => {
  expect(buildReport(appData, getScope(appData, period), '2026-10-01').datedAheadYen).toBe(
    expected,
  );
});

test.each(REFERENCE_FIXTURES)('the totals of each year match $name', (fixture) => {
  const yearCases = fixture.cases.filter(({ period }) => getPeriodUnit(period) === 'year');
  const totalsList = yearCases.map(
    (scope) => buildReport(fixture.appData, scope, '2026-10-23').totals,
  );
  expect(totalsList).toMatchObject(yearCases.map(({ totals }) => totals));
});
