import { listDays } from '../../../src/domain/pay/days';
import { listEarnings } from '../../../src/domain/reports/earnings';
import { sumBy } from '../../../src/utils/arrays';
import { buildAppData, getScope } from '../../builders';
import { REFERENCE_FIXTURES } from '../../fixtures/referenceFixtures';

function listPeriodEarnings(appData, period = '2026-10') {
  return listEarnings(appData, listDays(appData, getScope(appData, period)));
}

test('lists each kind of earning with its count', () => {
  const appData = buildAppData({
    workplace: { nominationFeeYen: 1000, regularFeeYen: 2000, extensionPriceYen: 6000 },
    courses: [{}, { name: 'Fixed', fixedPayYen: { free: 7800, nominated: 7800, regular: 7800 } }],
    options: [{ name: 'Head' }, { name: 'Hand' }],
    treatments: [
      { customerType: 'regular', adjustmentYen: -300 },
      { customerType: 'nominated', optionNames: ['Head', 'Hand'], adjustmentYen: 800 },
      { courseName: 'Fixed', extensionMinutes: 30, discountYen: 1000 },
    ],
  });
  expect(listPeriodEarnings(appData)).toEqual([
    { kind: 'course', count: 2, amountYen: 13000 },
    { kind: 'fixedPayCourse', count: 1, amountYen: 7800 },
    { kind: 'extension', count: 1, amountYen: 3000 },
    { kind: 'option', count: 2, amountYen: 1000 },
    { kind: 'nominationFee', count: 1, amountYen: 1000 },
    { kind: 'regularFee', count: 1, amountYen: 2000 },
    { kind: 'discount', count: 1, amountYen: -500 },
    { kind: 'bonus', count: 1, amountYen: 800 },
    { kind: 'penalty', count: 1, amountYen: -300 },
  ]);
});

test('lists the fee of a regular as a nomination fee when there is no separate one', () => {
  const appData = buildAppData({
    workplace: { nominationFeeYen: 1000 },
    treatments: [{ customerType: 'regular' }],
  });
  expect(listPeriodEarnings(appData).map(({ kind }) => kind)).toEqual(['course', 'nominationFee']);
});

test('applies the tier of the whole month to a single day', () => {
  const appData = buildAppData({
    tiers: [{ minMonthlyNominations: 1, bonusPct: 5 }],
    treatments: [{ date: '2026-10-01' }, { customerType: 'nominated' }],
  });
  expect(listPeriodEarnings(appData, '2026-10-01')).toEqual([
    { kind: 'course', count: 1, amountYen: 5500 },
  ]);
});

test('explains a commission clamped at 0 with a correction', () => {
  const appData = buildAppData({
    workplace: { discountPolicy: 'therapist' },
    treatments: [{ discountYen: 8000 }],
  });
  expect(listPeriodEarnings(appData).at(-1)).toEqual({
    kind: 'correction',
    count: 1,
    amountYen: 3000,
  });
});

test('explains a restored commission that differs from the rules with a correction', () => {
  const appData = buildAppData({ treatments: [{}] });
  const treatments = [{ ...appData.treatments[0], commissionYen: 4990 }];
  expect(listPeriodEarnings({ ...appData, treatments }).at(-1)).toEqual({
    kind: 'correction',
    count: 1,
    amountYen: -10,
  });
});

test.each(REFERENCE_FIXTURES)(
  'adds up to commissionYen in every period of $name',
  ({ appData, cases }) => {
    const sums = cases.map((scope) =>
      sumBy(listEarnings(appData, listDays(appData, scope)), (earning) => earning.amountYen),
    );
    expect(sums).toEqual(cases.map(({ totals }) => totals.commissionYen));
  },
);

test('lists each bonus rule that paid', () => {
  const appData = buildAppData({
    workplace: { lateNightBonusYen: 800, tierBasis: 'treatments' },
    tiers: [{ minMonthlyTreatments: 2, bonusPct: 0, bonusYen: 500 }],
    treatments: [{}, { startTime: '23:30' }],
  });
  expect(listPeriodEarnings(appData).slice(1)).toEqual([
    { kind: 'tierBonus', count: 2, amountYen: 1000 },
    { kind: 'lateNightBonus', count: 1, amountYen: 800 },
  ]);
});
