import { deleteTreatment } from '../../../src/domain/edits/treatments';
import {
  calculateCashSettlement,
  checkPayout,
  deletePayout,
  isPayoutPeriod,
} from '../../../src/domain/reports/payoutCheck';
import { appendRecords, appendWorkplace, buildAppData, getScope, getTotals } from '../../builders';

function checkPeriod(appData, period) {
  return checkPayout(appData, getScope(appData, period));
}

describe('a payout', () => {
  const unpaidAppData = buildAppData({ treatments: [{}], expenses: [{}] });
  const appData = appendRecords(unpaidAppData, {
    payouts: [{ period: '2026-10', receivedYen: 4000 }],
  });

  test('stores what was due when it was entered, before own expenses', () => {
    expect(appData.payouts).toMatchObject([
      { period: '2026-10', expectedYen: 5000, receivedYen: 4000 },
    ]);
  });

  test('changes no total', () => {
    expect(getTotals(appData, '2026-10')).toEqual(getTotals(unpaidAppData, '2026-10'));
  });

  test('replaces the earlier payout of its period', () => {
    const payouts = [{ period: '2026-10', receivedYen: 5000 }];
    expect(appendRecords(appData, { payouts }).payouts).toMatchObject([{ receivedYen: 5000 }]);
  });

  test('keeps a given expectedYen', () => {
    const payouts = [{ period: '2026-10-23', expectedYen: 4500, receivedYen: 4500 }];
    expect(appendRecords(unpaidAppData, { payouts }).payouts).toMatchObject(payouts);
  });

  test('can be deleted', () => {
    expect(deletePayout(appData, getScope(appData, '2026-10')).payouts).toEqual([]);
  });

  test('of a month is compared with what is due now', () => {
    expect(checkPeriod(appendRecords(appData, { treatments: [{}] }), '2026-10')).toEqual({
      basis: 'month',
      expectedYen: 10000,
      receivedYen: 4000,
      differenceYen: -6000,
      changedSincePayoutYen: 0,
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

  test('the month reports what its checked days have gained since', () => {
    expect(checkPeriod(tierReachedAppData, '2026-10').changedSincePayoutYen).toBe(1000);
  });

  test('the month compares only its checked days', () => {
    expect(checkPeriod(appData, '2026-10')).toMatchObject({
      basis: 'days',
      expectedYen: 10000,
      receivedYen: 9200,
      differenceYen: -800,
    });
  });

  test('the month counts its checked days among its worked days', () => {
    expect(checkPeriod(appData, '2026-10')).toMatchObject({ checkedDayCount: 2, dayCount: 3 });
  });

  test('a checked day still counts after its only treatment is deleted', () => {
    const result = deleteTreatment(appData, appData.treatments[0].id);
    expect(checkPeriod(result.appData, '2026-10')).toMatchObject({
      checkedDayCount: 2,
      dayCount: 3,
      changedSincePayoutYen: -5000,
    });
  });

  test('a payout for the month replaces the check of its days', () => {
    const payouts = [{ period: '2026-10', receivedYen: 15000 }];
    expect(checkPeriod(appendRecords(appData, { payouts }), '2026-10')).toMatchObject({
      basis: 'month',
      differenceYen: 0,
    });
  });
});

describe('calculateCashSettlement', () => {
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
        cashSettlementYen,
      });
    },
  );
});

test.each([
  ['daily', '2026-10-23', true],
  ['daily', '2026-10-22', false],
  ['daily', '2026-10', false],
  ['monthly', '2026-10-23', false],
  ['monthly', '2026-10', true],
])(
  'after a %s-paid shift on 23 October, isPayoutPeriod for %s is %s',
  (payCycle, period, expected) => {
    const appData = buildAppData({ workplace: { payCycle }, treatments: [{}] });
    expect(isPayoutPeriod(appData, getScope(appData, period))).toBe(expected);
  },
);
