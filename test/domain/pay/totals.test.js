import { archiveWorkplace } from '../../../src/domain/edits/workplaces';
import { calculateTotals } from '../../../src/domain/pay/totals';
import { appendWorkplace, buildAppData, getTotals } from '../../builders';
import { REFERENCE_FIXTURES } from '../../fixtures/referenceFixtures';

const ALL_IN_OCTOBER = { period: '2026-10', workplaceId: null };

test('take-home is commission less withholding and expenses', () => {
  const appData = buildAppData({
    workplace: { withholdingOn: true },
    treatments: Array(20).fill({}),
    expenses: [{ amountYen: 2000 }],
  });
  expect(getTotals(appData, '2026-10')).toMatchObject({
    commissionYen: 100000,
    withholdingYen: 10210,
    expensesYen: 2000,
    takeHomeYen: 87790,
  });
});

test('the salon owes income less withholding and its fee', () => {
  const appData = buildAppData({
    workplace: {
      withholdingOn: true,
      dailyGuaranteeYen: 9000,
      dailyAllowanceYen: 1000,
      salonFeePerDayYen: 500,
    },
    treatments: [{}],
    expenses: [{ amountYen: 300 }],
  });
  expect(getTotals(appData, '2026-10')).toMatchObject({
    incomeYen: 10000,
    withholdingYen: 1021,
    salonFeeYen: 500,
    expectedPayoutYen: 8479,
    takeHomeYen: 8179,
  });
});

test('take-home can be negative', () => {
  const appData = buildAppData({ expenses: [{ amountYen: 4200 }] });
  expect(getTotals(appData, '2026-10').takeHomeYen).toBe(-4200);
});

test('every total of an empty period is 0', () => {
  expect(new Set(Object.values(getTotals(buildAppData(), '2026')))).toEqual(new Set([0]));
});

test.each([
  ['2026-12-31', 1],
  ['2026-12', 2],
  ['2026', 3],
])('the period %s has %i treatments', (period, expectedCount) => {
  const dates = ['2025-12-31', '2026-01-01', '2026-12-01', '2026-12-31', '2027-01-01'];
  const appData = buildAppData({ treatments: dates.map((date) => ({ date })) });
  expect(getTotals(appData, period).treatmentCount).toBe(expectedCount);
});

test('nominationCount includes nominated customers when only regulars count for tiers', () => {
  const appData = buildAppData({
    workplace: { tierBasis: 'regularOnly' },
    treatments: [{}, { customerType: 'nominated' }, { customerType: 'regular' }],
  });
  expect(getTotals(appData, '2026-10').nominationCount).toBe(2);
});

test('commissionYen sums the stored values without recalculating them', () => {
  const appData = buildAppData({ treatments: [{}] });
  const treatments = [{ ...appData.treatments[0], commissionYen: 4321 }];
  expect(getTotals({ ...appData, treatments }, '2026-10').commissionYen).toBe(4321);
});

describe('for all workplaces', () => {
  const appData = appendWorkplace(buildAppData({ treatments: [{}] }), { treatments: [{}] });

  test('includes an archived workplace', () => {
    const archivedAppData = archiveWorkplace(appData, appData.workplaces[1].id);
    expect(calculateTotals(archivedAppData, ALL_IN_OCTOBER).commissionYen).toBe(10000);
  });

  test('counts a date worked at two workplaces as one day', () => {
    expect(calculateTotals(appData, ALL_IN_OCTOBER).workedDayCount).toBe(1);
  });
});

describe.each(REFERENCE_FIXTURES)('$name', ({ appData, cases }) => {
  test.each(cases)(
    'has the reference totals for $period at workplace $workplaceId',
    ({ totals, ...scope }) => {
      expect(calculateTotals(appData, scope)).toMatchObject(totals);
    },
  );
});
