import { updateMenuItem } from '../../../src/domain/edits/menu';
import { isPayoutPeriod } from '../../../src/domain/pay/payPeriods';
import { getPayTermsForDate } from '../../../src/domain/pay/payTermsHistory';
import {
  appendRecords,
  buildAppData,
  changePaySettings,
  createContext,
  editTreatment,
  getScope,
  getTotals,
  listTreatmentValues,
} from '../../builders';

const YES = { shouldApplyToMonth: true };

function buildWorkedDays(dates, workplace) {
  return buildAppData({ workplace, treatments: dates.map((date) => ({ date })) });
}

function listCommissions(appData) {
  return listTreatmentValues(appData, 'commissionYen');
}

function listRates(appData, dates) {
  const workplaceId = appData.meta.activeWorkplaceId;
  return dates.map((date) => getPayTermsForDate(appData, { workplaceId, date }).rateFreePct);
}

describe('on 23 October, a raise answered No starts', () => {
  test.each([
    ['today, which was worked', ['2026-10-05', '2026-10-23'], '2026-10-22', '2026-10-23'],
    ['after the last worked day', ['2026-10-05'], '2026-10-05', '2026-10-06'],
    ['on the 1st at the earliest', ['2026-09-10'], '2026-09-30', '2026-10-01'],
    ['regardless of days logged ahead', ['2026-10-05', '2026-10-30'], '2026-10-05', '2026-10-06'],
  ])('%s', (_, workedDates, lastOldDate, firstNewDate) => {
    const appData = changePaySettings(buildWorkedDays(workedDates), { rateFreePct: 55 });
    expect(listRates(appData, [lastOldDate, firstNewDate])).toEqual([50, 55]);
  });

  test('before every date when no earlier day was worked', () => {
    const appData = changePaySettings(buildWorkedDays(['2026-10-23']), { rateFreePct: 55 });
    expect(listRates(appData, ['2020-01-01'])).toEqual([55]);
  });
});

describe('after a raise from 45% to 50% that was answered No', () => {
  const raisedAppData = changePaySettings(
    buildWorkedDays(['2026-10-01', '2026-10-05'], { rateFreePct: 45 }),
    { rateFreePct: 50 },
  );
  const appData = appendRecords(raisedAppData, { treatments: [{ date: '2026-10-03' }] });

  test('a forgotten treatment from before it has the old rate', () => {
    expect(listCommissions(appData)).toEqual([4500, 4500, 4500]);
  });

  test('Yes to an allowance adds the allowance and not the raise', () => {
    const nextAppData = changePaySettings(appData, { dailyAllowanceYen: 500 }, YES);
    expect(getTotals(nextAppData, '2026-10')).toMatchObject({
      allowanceYen: 1500,
      commissionYen: 13500,
    });
  });

  test('one treatment can use the current terms', () => {
    const result = editTreatment(appData, appData.treatments[0], { shouldUseCurrentTerms: true });
    expect(listCommissions(result.appData)).toEqual([5000, 4500, 4500]);
  });
});

test('a treatment that moves to another date takes the terms of that date', () => {
  const appData = changePaySettings(buildWorkedDays(['2026-09-15']), { rateFreePct: 60 });
  const result = editTreatment(appData, appData.treatments[0], { date: '2026-10-23' });
  expect(result.treatment.commissionYen).toBe(6000);
});

describe('a fee and daily pay that are set after the first treatment of today', () => {
  const changedAppData = changePaySettings(buildWorkedDays(['2026-10-23']), {
    salonFeePerTreatmentYen: 1000,
    payCycle: 'daily',
  });
  const appData = appendRecords(changedAppData, { treatments: [{}, {}] });

  test('charge every treatment of the day', () => {
    expect(getTotals(appData, '2026-10-23').salonFeeYen).toBe(3000);
  });

  test('let the day be settled', () => {
    expect(isPayoutPeriod(appData, getScope(appData, '2026-10-23'))).toBe(true);
  });
});

describe('withholding that is switched on and answered No', () => {
  const DATES = ['2026-09-25', '2026-09-30', '2026-10-01', '2026-10-16', '2026-10-23'];

  test.each([
    ['this month under monthly pay', {}, [0, 0, 510, 510, 510]],
    ['today under daily pay', { payCycle: 'daily' }, [0, 0, 0, 0, 510]],
    ['the days after a closing day in this month', { closingDay: 15 }, [0, 0, 0, 510, 510]],
    [
      'the days after a closing day in the previous month',
      { closingDay: 25 },
      [0, 510, 510, 510, 510],
    ],
  ])('reaches %s', (_, workplace, expectedAmounts) => {
    const appData = changePaySettings(buildWorkedDays(DATES, workplace), { withholdingOn: true });
    expect(DATES.map((date) => getTotals(appData, date).withholdingYen)).toEqual(expectedAmounts);
  });

  test('does not carry a raise from the same edit to logged treatments', () => {
    const appData = changePaySettings(buildWorkedDays(['2026-10-01']), {
      withholdingOn: true,
      rateFreePct: 60,
    });
    expect(listCommissions(appData)).toEqual([5000]);
  });

  test('leaves the days that were already paid daily', () => {
    const appData = buildWorkedDays(['2026-10-01'], { payCycle: 'daily' });
    const nextAppData = changePaySettings(appData, { withholdingOn: true, payCycle: 'monthly' });
    expect(getTotals(nextAppData, '2026-10').withholdingYen).toBe(0);
  });

  test('reaches the monthly-paid days on both sides of a daily-paid one', () => {
    let appData = changePaySettings(buildWorkedDays(['2026-10-01']), { payCycle: 'daily' });
    appData = appendRecords(appData, { treatments: [{ date: '2026-10-16' }] });
    appData = changePaySettings(appData, { payCycle: 'monthly' });
    appData = appendRecords(appData, { treatments: [{ date: '2026-10-23' }] });
    appData = changePaySettings(appData, { withholdingOn: true });
    expect(DATES.slice(2).map((date) => getTotals(appData, date).withholdingYen)).toEqual([
      510, 0, 510,
    ]);
  });
});

describe('fixed pay', () => {
  const fixedPayYen = { free: 7000, nominated: 7000, regular: 7000 };
  const appData = buildWorkedDays(['2026-09-10', '2026-10-05']);
  const courseId = appData.courses[0].id;
  const editedAppData = updateMenuItem(
    appData,
    { collectionName: 'courses', id: courseId, fields: { fixedPayYen } },
    createContext(),
  );

  test('from the course editor applies from the day after the last worked day', () => {
    const treatments = [{ date: '2026-10-05' }, { date: '2026-10-06' }];
    expect(listCommissions(appendRecords(editedAppData, { treatments }))).toEqual([
      5000, 5000, 5000, 7000,
    ]);
  });

  test('applies to a treatment that moves to a later date', () => {
    const result = editTreatment(editedAppData, appData.treatments[0], { date: '2026-10-23' });
    expect(result.treatment.commissionYen).toBe(7000);
  });

  test('answered Yes reaches the treatments of this month', () => {
    const fields = { fixedPayByCourseId: { [courseId]: fixedPayYen } };
    expect(listCommissions(changePaySettings(appData, fields, YES))).toEqual([5000, 7000]);
  });
});

test('a workplace without a stored history keeps its old terms for past days after a change', () => {
  const { payTermsHistory, ...appData } = buildWorkedDays(['2026-09-10'], {
    dailyAllowanceYen: 500,
  });
  const nextAppData = changePaySettings(appData, { dailyAllowanceYen: 900 });
  expect(getTotals(nextAppData, '2026-09').allowanceYen).toBe(500);
});
