import { SALON_RULE_DEFAULTS } from '../../../src/domain/document/schemas/payFields';
import { isAttendancePaid } from '../../../src/domain/pay/dayRules';
import { buildAppData, getTotals } from '../../builders';

/** Returns the totals of a worked day on which each treatment earns 8,000. */
function getDayTotals(workplace, treatmentCount) {
  const appData = buildAppData({
    workplace,
    courses: [{ priceYen: 16000 }],
    treatments: Array(treatmentCount).fill({}),
    attendances: [{}],
  });
  return getTotals(appData, '2026-10-23');
}

describe('minimum guarantee', () => {
  test.each([
    [0, 20000],
    [1, 12000],
    [3, 0],
  ])('tops up a day of %i treatments by %i', (treatmentCount, expectedYen) => {
    expect(getDayTotals({ dailyGuaranteeYen: 20000 }, treatmentCount).guaranteeYen).toBe(
      expectedYen,
    );
  });

  test('is not lowered by what another day earned', () => {
    const appData = buildAppData({
      workplace: { dailyGuaranteeYen: 8000 },
      treatments: [{ date: '2026-10-01' }, {}, {}, {}],
    });
    expect(getTotals(appData, '2026-10').guaranteeYen).toBe(3000);
  });
});

describe('transport allowance', () => {
  test.each([0, 1, 3])('is paid once on a worked day of %i treatments', (treatmentCount) => {
    expect(getDayTotals({ dailyAllowanceYen: 500 }, treatmentCount).allowanceYen).toBe(500);
  });
});

describe('salon fee', () => {
  test.each([
    [0, 0],
    [1, 1000],
    [2, 2000],
    [3, 2000],
  ])('for %i treatments is %i under a daily cap', (treatmentCount, expectedYen) => {
    const workplace = { salonFeePerTreatmentYen: 1000, salonFeeDailyCapYen: 2000 };
    expect(getDayTotals(workplace, treatmentCount).salonFeeYen).toBe(expectedYen);
  });

  test('adds its daily, per-treatment and percentage parts', () => {
    const workplace = { salonFeePerDayYen: 500, salonFeePerTreatmentYen: 100, salonFeePct: 10 };
    expect(getDayTotals(workplace, 2).salonFeeYen).toBe(2300);
  });

  test('floors the percentage once for the day', () => {
    expect(getDayTotals({ salonFeePct: 1.01 }, 2).salonFeeYen).toBe(161);
  });

  test('has no daily part on a day with no treatment', () => {
    expect(getDayTotals({ salonFeePerDayYen: 500 }, 0).salonFeeYen).toBe(0);
  });

  test('takes no percentage of the guarantee', () => {
    expect(getDayTotals({ salonFeePct: 10, dailyGuaranteeYen: 20000 }, 1).salonFeeYen).toBe(800);
  });

  test('is 0 under a cap of 0', () => {
    expect(getDayTotals({ salonFeePerDayYen: 500, salonFeeDailyCapYen: 0 }, 1).salonFeeYen).toBe(0);
  });

  test('counts neither as tax withheld nor as an own expense', () => {
    expect(getDayTotals({ salonFeePerDayYen: 500 }, 1)).toMatchObject({
      withholdingYen: 0,
      expensesYen: 0,
      takeHomeYen: 7500,
    });
  });
});

test('a day with only an expense is not worked', () => {
  const workplace = { dailyGuaranteeYen: 20000, dailyAllowanceYen: 500 };
  expect(getTotals(buildAppData({ workplace, expenses: [{}] }), '2026-10')).toMatchObject({
    workedDayCount: 0,
    incomeYen: 0,
  });
});

test.each([
  [{}, false],
  [{ dailyGuaranteeYen: 5000 }, true],
  [{ hourlyGuaranteeYen: 1000 }, true],
  [{ dailyAllowanceYen: 500 }, true],
])('isAttendancePaid under the rules %j is %s', (rules, expected) => {
  expect(isAttendancePaid({ ...SALON_RULE_DEFAULTS, ...rules })).toBe(expected);
});
