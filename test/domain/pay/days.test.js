import { saveExpense } from '../../../src/domain/edits/expenses';
import { getDay, listDays } from '../../../src/domain/pay/days';
import {
  appendWorkplace,
  buildAppData,
  changePaySettings,
  createContext,
  getTotals,
} from '../../builders';

function getToday(appData) {
  return getDay(appData, { date: '2026-10-23', workplaceId: appData.meta.activeWorkplaceId });
}

test('a day has the terms of its date, whatever its treatments have', () => {
  const appData = buildAppData({ workplace: { dailyAllowanceYen: 500 }, treatments: [{}] });
  const nextAppData = changePaySettings(appData, { dailyAllowanceYen: 900 });
  expect(getToday(nextAppData).payTerms.dailyAllowanceYen).toBe(900);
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
    [0, ['05:59', '06:00', '20:00', '01:30']],
    [6, ['06:00', '20:00', '01:30', '05:59']],
  ])('orders start times for a dayCutoffHour of %i', (dayCutoffHour, expectedTimes) => {
    const treatments = ['20:00', '05:59', '01:30', '06:00'].map((startTime) => ({ startTime }));
    const day = getToday(buildAppData({ workplace: { dayCutoffHour }, treatments }));
    expect(day.treatments.map((treatment) => treatment.startTime)).toEqual(expectedTimes);
  });

  test('orders expenses by entry, whatever their ids', () => {
    const appData = ['c', 'a', 'b'].reduce((nextAppData, id) => {
      const draft = { ...getToday(nextAppData), category: 'transport', amountYen: 100, memo: '' };
      return saveExpense(nextAppData, draft, { ...createContext(), createId: () => id });
    }, buildAppData());
    expect(getToday(appData).expenses.map(({ id }) => id)).toEqual(['c', 'a', 'b']);
  });

  test('puts an expense without createdAt first', () => {
    const appData = buildAppData({ expenses: [{ amountYen: 100 }, { amountYen: 200 }] });
    const [first, { createdAt, ...second }] = appData.expenses;
    expect(getToday({ ...appData, expenses: [first, second] }).expenses).toEqual([second, first]);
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
