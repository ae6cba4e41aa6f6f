import { listDates } from '../../../src/domain/dates';
import { calculateTotals } from '../../../src/domain/pay/totals';
import { suggestWithholding } from '../../../src/domain/pay/withholding';
import {
  appendRecords,
  appendWorkplace,
  buildAppData,
  changePaySettings,
  getTotals,
} from '../../builders';

/** Builds one treatment a date that earns `commissionYen`, withheld at 10.21%. */
function buildEarnings({ dates, commissionYen = 5000, workplace }) {
  return buildAppData({
    workplace: { withholdingOn: true, rateFreePct: 100, ...workplace },
    courses: [{ priceYen: commissionYen }],
    treatments: dates.map((date) => ({ date })),
  });
}

function getWithholding(appData, period = '2026-10') {
  return getTotals(appData, period).withholdingYen;
}

test('is 0 while withholding is off', () => {
  expect(getWithholding(buildAppData({ treatments: [{}] }))).toBe(0);
});

test('rounds down', () => {
  expect(getWithholding(buildEarnings({ dates: ['2026-10-01'], commissionYen: 222222 }))).toBe(
    22688,
  );
});

test('floors a day on its own, and the month once', () => {
  const appData = buildEarnings({ dates: ['2026-10-01', '2026-10-02'] });
  const periods = ['2026-10-01', '2026-10-02', '2026-10'];
  expect(periods.map((period) => getWithholding(appData, period))).toEqual([510, 510, 1021]);
});

test('sums the floored months for a year', () => {
  const appData = buildEarnings({ dates: ['2026-01-10', '2026-02-10', '2026-03-10'] });
  expect(getWithholding(appData, '2026')).toBe(1530);
});

test('sums the floored workplaces for all workplaces', () => {
  const description = { workplace: { withholdingOn: true }, treatments: [{}] };
  const appData = appendWorkplace(buildAppData(description), description);
  expect(calculateTotals(appData, { period: '2026-10', workplaceId: null }).withholdingYen).toBe(
    1020,
  );
});

test.each([
  ['monthly', 51050],
  ['daily', 51040],
])('under %s pay, withholds %i from twenty days of 25,000', (payCycle, expectedYen) => {
  const dates = listDates('2026-10').slice(0, 20);
  const appData = buildEarnings({ dates, commissionYen: 25000, workplace: { payCycle } });
  expect(getWithholding(appData)).toBe(expectedYen);
});

test('uses the rate of each treatment and floors their sum once', () => {
  let appData = buildEarnings({ dates: ['2026-09-23'] });
  appData = changePaySettings(appData, { withholdingPct: 3.05 });
  appData = appendRecords(appData, {
    treatments: [{ date: '2026-09-23', shouldUseCurrentTerms: true }],
  });
  // 510.5 + 152.5
  expect(getWithholding(appData, '2026-09')).toBe(663);
});

test('adds each daily-paid day to the monthly-paid days of the same month', () => {
  let appData = buildEarnings({ dates: ['2026-10-01', '2026-10-02'] });
  appData = changePaySettings(appData, { payCycle: 'daily' });
  appData = appendRecords(appData, {
    treatments: [{ date: '2026-10-03' }, { date: '2026-10-04' }],
  });
  // 1,021 + 510 + 510
  expect(getWithholding(appData)).toBe(2041);
});

test('withholds from the guarantee and the allowance at the rate of the day', () => {
  const workplace = { withholdingPct: 10, dailyGuaranteeYen: 12000, dailyAllowanceYen: 1000 };
  let appData = buildEarnings({ dates: ['2026-09-23'], workplace });
  appData = changePaySettings(appData, { withholdingOn: false });
  appData = appendRecords(appData, {
    treatments: [{ date: '2026-09-23', shouldUseCurrentTerms: true }],
  });
  // 10% of the first treatment's 5,000, the 2,000 guarantee and the 1,000 allowance
  expect(getWithholding(appData, '2026-09')).toBe(800);
});

test('is not lowered by the salon fee', () => {
  const appData = buildEarnings({ dates: ['2026-10-23'], workplace: { salonFeePerDayYen: 2000 } });
  expect(getWithholding(appData)).toBe(510);
});

test.each([
  ['2026-09-10', 0],
  ['2026-10-10', 1021],
])('suggests for other pay of 10,000 on %s what that date withholds: %i', (date, expectedYen) => {
  const appData = changePaySettings(buildAppData({ treatments: [{ date: '2026-09-10' }] }), {
    withholdingOn: true,
  });
  const workplaceId = appData.meta.activeWorkplaceId;
  expect(suggestWithholding(appData, { workplaceId, date, amountYen: 10000 })).toBe(expectedYen);
});
