import { deletePayout } from '../../../../src/domain/edits/payouts';
import { deleteTreatment } from '../../../../src/domain/edits/treatments';
import {
  calculateCashSettlement,
  checkPayout,
} from '../../../../src/domain/reports/payout/payoutCheck';
import {
  appendRecords,
  appendWorkplace,
  buildAppData,
  getScope,
  getTotals,
} from '../../../builders';

function checkPeriod(appData, period) {
  return checkPayout(appData, getScope(appData, period));
}

describe('a payout', () => {
  const unpaidAppData = buildAppData({ treatments: [{}], expenses: [{}] });
  const appData = appendRecords(unpaidAppData, {
    payouts: [{ period: '2026-10', receivedYen: 4000 }],
  });

  test('changes no total', () => {
    expect(getTotals(appData, '2026-10')).toEqual(getTotals(unpaidAppData, '2026-10'));
  });

  test('replaces the earlier payout of its period', () => {
    const payouts = [{ period: '2026-10', receivedYen: 5000 }];
    expect(appendRecords(appData, { payouts }).payouts).toMatchObject([{ receivedYen: 5000 }]);
  });

  test('can be deleted', () => {
    expect(deletePayout(appData, getScope(appData, '2026-10')).payouts).toEqual([]);
  });

  test('of a month is compared with what is due now', () => {
    expect(checkPeriod(appendRecords(appData, { treatments: [{}] }), '2026-10')).toMatchObject({
      expectedYen: 10000,
      receivedYen: 4000,
      differenceYen: -6000,
    });
  });

  test('of a month checks none of its days', () => {
    expect(checkPeriod(appData, '2026-10-23')).toBeNull();
  });

  test('of another workplace is ignored', () => {
    const payouts = [{ period: '2026-10', receivedYen: 1000 }];
    expect(checkPeriod(appendWorkplace(unpaidAppData, { payouts }), '2026-10')).toBeNull();
  });
});

describe('under daily pay', () => {
  const appData = buildAppData({
    workplace: { payCycle: 'daily' },
    tiers: [{ minMonthlyNominations: 1, bonusPct: 5 }],
    treatments: [{ date: '2026-10-01' }, { date: '2026-10-02' }, { date: '2026-10-03' }],
    expenses: [{ date: '2026-10-04' }],
    payouts: [
      { period: '2026-10-01', receivedYen: 5000 },
      { period: '2026-10-02', receivedYen: 4200 },
    ],
  });
  const tierReachedAppData = appendRecords(appData, { treatments: [{ customerType: 'regular' }] });

  test('a short day has a negative difference', () => {
    expect(checkPeriod(appData, '2026-10-02').differenceYen).toBe(-800);
  });

  test('an unchecked day has no result', () => {
    expect(checkPeriod(appData, '2026-10-03')).toBeNull();
  });

  test('a tier reached later leaves a settled day settled', () => {
    expect(checkPeriod(tierReachedAppData, '2026-10-01').differenceYen).toBe(0);
  });

  test('the month reports what its settled days gained by tiers', () => {
    expect(checkPeriod(tierReachedAppData, '2026-10').addedByTiersYen).toBe(500);
  });

  test('the month compares only its checked days', () => {
    expect(checkPeriod(appData, '2026-10')).toMatchObject({
      expectedYen: 10000,
      receivedYen: 9200,
      differenceYen: -800,
    });
  });

  test('the month lists its unchecked worked days', () => {
    expect(checkPeriod(appData, '2026-10').uncheckedDates).toEqual(['2026-10-03']);
  });

  test('a checked day still counts after its only treatment is deleted', () => {
    const result = deleteTreatment(appData, appData.treatments[0].id);
    expect(checkPeriod(result.appData, '2026-10')).toMatchObject({
      expectedYen: 5000,
      receivedYen: 9200,
    });
  });

  test('a payout for the month adds to those of its days', () => {
    const payouts = [{ period: '2026-10', receivedYen: 5800 }];
    expect(checkPeriod(appendRecords(appData, { payouts }), '2026-10')).toMatchObject({
      expectedYen: 15000,
      differenceYen: 0,
    });
  });
});

test.each([
  [15000, 14000, -7000],
  [15000, 15000, -6000],
  [6000, 12000, 0],
])(
  'with %i due and %i received, a forgotten 6,000 makes the difference %i',
  (dueYen, receivedYen, expectedYen) => {
    const appData = buildAppData({
      workplace: { payCycle: 'daily', rateFreePct: 100 },
      courses: [{ priceYen: dueYen }, { name: 'Short 30', priceYen: 6000 }],
      treatments: [{}],
      payouts: [{ period: '2026-10-23', receivedYen }],
    });
    const nextAppData = appendRecords(appData, { treatments: [{ courseName: 'Short 30' }] });
    expect(checkPeriod(nextAppData, '2026-10-23').differenceYen).toBe(expectedYen);
  },
);

describe('three daily-paid nominations that reach a tier', () => {
  const DATES = ['2026-10-01', '2026-10-02', '2026-10-03'];

  function buildPaidDays(tiers, amounts) {
    return buildAppData({
      workplace: { payCycle: 'daily' },
      tiers,
      treatments: DATES.map((date) => ({ date, customerType: 'nominated' })),
      payouts: DATES.map((period, index) => ({ period, receivedYen: amounts[index] })),
    });
  }

  function listDifferences(paidAppData) {
    return DATES.map((date) => checkPeriod(paidAppData, date).differenceYen);
  }

  const appData = buildPaidDays([{ minMonthlyNominations: 3, bonusPct: 5 }], [6000, 3000, 6500]);

  test('show only the day that matches no tier as short', () => {
    expect(listDifferences(appData)).toEqual([0, -3500, 0]);
  });

  test('leave what the tier added owed for the month', () => {
    expect(checkPeriod(appData, '2026-10')).toMatchObject({
      addedByTiersYen: 500,
      differenceYen: -4000,
    });
  });

  test('settle a day that was paid at an intermediate tier', () => {
    const tiers = [
      { minMonthlyNominations: 2, bonusPct: 2 },
      { minMonthlyNominations: 3, bonusPct: 5 },
    ];
    expect(listDifferences(buildPaidDays(tiers, [6000, 6200, 6500]))).toEqual([0, 0, 0]);
  });
});

describe('calculateCashSettlement', () => {
  test('counts the cash part of a bill that was partly paid by card', () => {
    const appData = buildAppData({
      courses: [{ priceYen: 21000, fixedPayYen: { free: 13000, nominated: 0, regular: 0 } }],
      treatments: [{ paymentMethod: 'split', cardSalesYen: 18000 }],
    });
    expect(
      calculateCashSettlement(appData, getScope(appData, '2026-10-23')).cashSettlementYen,
    ).toBe(-10000);
  });

  test.each([
    [['cash', 'card'], 16000, 2000],
    [['card', 'card'], 0, -14000],
    [[undefined, 'cash'], 32000, 18000],
  ])(
    'subtracts a 14,000 payout from the cash of payments %j',
    (methods, cashSalesYen, cashSettlementYen) => {
      const appData = buildAppData({
        workplace: { payCycle: 'daily', salonFeePerTreatmentYen: 1000 },
        courses: [{ priceYen: 16000 }],
        treatments: methods.map((paymentMethod) => ({ paymentMethod })),
      });
      expect(calculateCashSettlement(appData, getScope(appData, '2026-10-23'))).toEqual({
        cashSalesYen,
        payYen: 14000,
        cashSettlementYen,
      });
    },
  );
});
