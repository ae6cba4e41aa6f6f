import { saveExpense } from '../../../src/domain/edits/expenses';
import { deleteTreatment } from '../../../src/domain/edits/treatments';
import { getDay, listDays } from '../../../src/domain/pay/days';
import {
  appendRecords,
  appendWorkplace,
  buildAppData,
  changePaySettings,
  createContext,
  getTotals,
} from '../../builders';

function getToday(appData) {
  return getDay(appData, { date: '2026-10-23', workplaceId: appData.meta.activeWorkplaceId });
}

describe('the pay terms of a day', () => {
  /** Logs `firstRecords` under an allowance of 500, then a 09:00 treatment under one of 900. */
  function buildMixedDay(firstRecords) {
    let appData = buildAppData({ workplace: { dailyAllowanceYen: 500 }, ...firstRecords });
    appData = changePaySettings(appData, { dailyAllowanceYen: 900 });
    return appendRecords(appData, {
      treatments: [{ startTime: '09:00' }],
      now: new Date(2026, 9, 23, 22),
    });
  }

  test('are those of its first-created treatment, not its earliest', () => {
    const appData = buildMixedDay({ treatments: [{ startTime: '18:00' }] });
    expect(getToday(appData).payTerms.dailyAllowanceYen).toBe(500);
  });

  test('pass to the next treatment when the first is deleted', () => {
    const appData = buildMixedDay({ treatments: [{}] });
    const result = deleteTreatment(appData, appData.treatments[0].id);
    expect(getToday(result.appData).payTerms.dailyAllowanceYen).toBe(900);
  });

  test('are those of a treatment rather than an earlier attendance', () => {
    expect(getToday(buildMixedDay({ attendances: [{}] })).payTerms.dailyAllowanceYen).toBe(900);
  });

  test('are those of its attendance when it has no treatment', () => {
    const appData = buildMixedDay({ attendances: [{}] });
    const result = deleteTreatment(appData, appData.treatments[0].id);
    expect(getToday(result.appData).payTerms.dailyAllowanceYen).toBe(500);
  });
});

describe('getDay', () => {
  test('returns an empty entry for a date with no record', () => {
    expect(getToday(buildAppData())).toMatchObject({
      treatments: [],
      expenses: [],
      payTerms: null,
    });
  });

  test.each([
    [0, ['01:30', '05:59', '06:00', '20:00']],
    [6, ['06:00', '20:00', '01:30', '05:59']],
  ])('orders start times for a dayCutoffHour of %i', (dayCutoffHour, expectedTimes) => {
    const treatments = ['20:00', '05:59', '01:30', '06:00'].map((startTime) => ({ startTime }));
    const day = getToday(buildAppData({ workplace: { dayCutoffHour }, treatments }));
    expect(day.treatments.map((treatment) => treatment.startTime)).toEqual(expectedTimes);
  });

  test('orders expenses by category', () => {
    const expenses = [{ category: 'other' }, { category: 'transport' }];
    expect(getToday(buildAppData({ expenses })).expenses).toMatchObject([
      { category: 'transport' },
      { category: 'other' },
    ]);
  });

  test('keeps the order of expenses when one is edited', () => {
    let appData = buildAppData({ expenses: [{ amountYen: 100 }, { amountYen: 200 }] });
    appData = saveExpense(appData, { ...appData.expenses[0], amountYen: 300 }, createContext());
    expect(getToday(appData).expenses).toMatchObject([{ amountYen: 300 }, { amountYen: 200 }]);
  });
});

test('listDays has one entry for each date and workplace, in date order', () => {
  const appData = appendWorkplace(buildAppData({ treatments: [{}, {}], expenses: [{}] }), {
    treatments: [{}],
    attendances: [{ date: '2026-10-05' }],
  });
  const [hinoki, midori] = appData.workplaces;
  expect(listDays(appData, { period: '2026-10', workplaceId: null })).toMatchObject([
    { date: '2026-10-05', workplaceId: midori.id },
    { date: '2026-10-23', workplaceId: hinoki.id },
    { date: '2026-10-23', workplaceId: midori.id },
  ]);
});

test('changing dayCutoffHour moves no treatment to another date', () => {
  let appData = buildAppData({ treatments: [{ date: '2026-10-01', startTime: '01:00' }] });
  appData = changePaySettings(appData, { dayCutoffHour: 6 }, { shouldApplyToMonth: true });
  expect(getTotals(appData, '2026-10-01').takeHomeYen).toBe(5000);
});
