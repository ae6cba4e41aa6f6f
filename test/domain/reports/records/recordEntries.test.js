import { getPeriodUnit } from '../../../../src/domain/dates';
import { listMonthsWithRecords } from '../../../../src/domain/document/datedRecords';
import { EXPENSE_CATEGORIES } from '../../../../src/domain/document/enums';
import { calculateTotals } from '../../../../src/domain/pay/totals';
import { listMonthEntries } from '../../../../src/domain/reports/records/recordEntries';
import { sumBy } from '../../../../src/utils/arrays';
import { appendWorkplace, buildAppData } from '../../../builders';
import { REFERENCE_FIXTURES } from '../../../fixtures/referenceFixtures';

const EVERY_TYPE = buildAppData({
  workplace: { dailyAllowanceYen: 500, salonFeePerDayYen: 300 },
  treatments: [{}],
  expenses: [{}, { category: 'fees', amountYen: 220 }],
  payItems: [{}, { kind: 'salonCharge', amountYen: 3000 }],
  attendances: [{ startTime: '12:00', endTime: '18:00' }],
  payouts: [{ period: '2026-10', receivedYen: 12200 }],
});

function listEntries(appData, { period = '', ...filter } = {}) {
  return listMonthsWithRecords(appData)
    .filter((month) => month.startsWith(period))
    .flatMap((month) => listMonthEntries(appData, month, filter));
}

function listAmounts(appData, filter) {
  return listEntries(appData, filter).map((entry) => entry.amountYen);
}

function sumAmounts(appData, filter) {
  return sumBy(listEntries(appData, filter), (entry) => entry.amountYen);
}

function listRecordValues(appData, fieldName, filter) {
  return listEntries(appData, filter).map((entry) => entry.record[fieldName]);
}

describe('order', () => {
  test('lists the newest date first', () => {
    const dates = ['2026-10-09', '2025-12-31', '2026-10-10'];
    const appData = buildAppData({ expenses: dates.map((date) => ({ date })) });

    expect(listRecordValues(appData, 'date')).toEqual(['2026-10-10', '2026-10-09', '2025-12-31']);
  });

  test('counts a treatment after midnight as the latest of its day', () => {
    const startTimes = ['22:30', '00:15', '19:00'];
    const appData = buildAppData({ treatments: startTimes.map((startTime) => ({ startTime })) });

    expect(listRecordValues(appData, 'startTime')).toEqual(['00:15', '22:30', '19:00']);
  });

  test('lists the last entered of a day’s expenses first', () => {
    const appData = buildAppData({ expenses: [{ memo: 'First' }, { memo: 'Second' }] });

    expect(listRecordValues(appData, 'memo')).toEqual(['Second', 'First']);
  });

  test('lists the payout of a month before its last day', () => {
    const appData = buildAppData({
      treatments: [{ date: '2026-08-31' }],
      payouts: [{ period: '2026-08', receivedYen: 5000 }],
    });

    expect(listEntries(appData).map((entry) => entry.dayOfMonth)).toEqual([null, 31]);
  });
});

describe('filters', () => {
  test('selects every stored record, and no day rule, by default', () => {
    expect(listAmounts(EVERY_TYPE)).toEqual([12200, 5000, 10000, -220, -1000, -3000, 0]);
  });

  test.each([
    [{ kind: 'income' }, [5000, 500, 10000]],
    [{ kind: 'treatment' }, [5000]],
    [{ kind: 'otherIncome' }, [10000]],
    [{ kind: 'expense' }, [-220, -1000]],
    [{ kind: 'salonFee' }, [-300, -3000]],
    [{ kind: 'payout' }, [12200]],
    [{ kind: 'shift' }, [0]],
    [{ category: 'transport' }, [-1000]],
    [{ category: 'fees' }, [-220, -300, -3000]],
    [{ kind: 'expense', category: 'fees' }, [-220]],
  ])('selects by %j', (filter, expectedAmounts) => {
    expect(listAmounts(EVERY_TYPE, filter)).toEqual(expectedAmounts);
  });

  test('selects one workplace', () => {
    const appData = appendWorkplace(buildAppData({ treatments: [{}] }), { expenses: [{}] });

    expect(listAmounts(appData, { workplaceId: appData.meta.activeWorkplaceId })).toEqual([5000]);
  });

  test('selects the expenses of category other that have no memo', () => {
    const appData = buildAppData({
      expenses: [{ category: 'other', amountYen: 300 }, { category: 'other', memo: '名刺' }, {}],
    });

    expect(listAmounts(appData, { kind: 'unexplainedExpense' })).toEqual([-300]);
  });

  test('selects large items by their whole price', () => {
    const appData = buildAppData({
      expenses: [
        { category: 'supplies', amountYen: 100000, businessUsePct: 40 },
        { category: 'supplies', amountYen: 99999 },
      ],
    });

    expect(listAmounts(appData, { kind: 'largeExpense' })).toEqual([-40000]);
  });
});

describe.each(REFERENCE_FIXTURES)('in each year and month of $name', ({ appData, cases }) => {
  const scopes = cases
    .filter(({ period }) => getPeriodUnit(period) !== 'day')
    .map(({ period, workplaceId }) => ({ period, workplaceId }));
  const totalsList = scopes.map((scope) => calculateTotals(appData, scope));

  test('income entries add up to incomeYen', () => {
    const sums = scopes.map((scope) => sumAmounts(appData, { ...scope, kind: 'income' }));

    expect(sums).toEqual(totalsList.map((totals) => totals.incomeYen));
  });

  test('the entries of all accounts add up to expensesYen and salonFeeYen', () => {
    const sums = scopes.map((scope) =>
      sumBy(EXPENSE_CATEGORIES, (category) => -sumAmounts(appData, { ...scope, category })),
    );

    expect(sums).toEqual(totalsList.map((totals) => totals.expensesYen + totals.salonFeeYen));
  });
});
