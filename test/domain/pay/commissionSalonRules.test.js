import { calculateSampleCommission } from '../support/calculateSampleCommission';

const FIXED_PAY_COURSE = {
  coursePriceSnap: 16000,
  courseFixedPaySnap: { free: 7800, nominated: 8200, regular: 9500 },
};

describe('fixed pay for a course', () => {
  test.each([
    ['free', 7800],
    ['nominated', 8200],
    ['regular', 9500],
  ])('pays the amount for a %s customer', (customerType, expectedYen) => {
    const result = calculateSampleCommission({ ...FIXED_PAY_COURSE, customerType });
    expect(result.commissionYen).toBe(expectedYen);
  });

  test('adds the tier bonus on the course price', () => {
    const tiers = [{ minMonthlyNominations: 1, bonusPct: 2.5 }];
    expect(calculateSampleCommission(FIXED_PAY_COURSE, { tiers }, 1)).toMatchObject({
      appliedRatePct: 52.5,
      commissionYen: 8200,
    });
  });

  test('pays a fixed amount of 0 instead of the rate', () => {
    const courseFixedPaySnap = { free: 0, nominated: 0, regular: 0 };
    expect(calculateSampleCommission({ courseFixedPaySnap }).commissionYen).toBe(0);
  });

  test('has no effect under hourly pay', () => {
    const result = calculateSampleCommission(FIXED_PAY_COURSE, { payMethod: 'hourly' });
    expect(result.commissionYen).toBe(3000);
  });
});

describe('separate fee for regulars', () => {
  const nominationFee = { nominationFeeYen: 1000, nominationFeeSharePct: 50 };

  test.each([
    [{ regularFeeYen: 3000 }, 1500, 13000],
    [{ regularFeeSharePct: 80 }, 800, 11000],
    [{ regularFeeYen: 3000, regularFeeSharePct: 80 }, 2400, 13000],
    [{ regularFeeYen: 0 }, 0, 10000],
  ])('%j replaces only its own counterpart', (rule, nominationPayYen, salesYen) => {
    const result = calculateSampleCommission(
      { customerType: 'regular' },
      { ...nominationFee, ...rule },
    );
    expect(result).toMatchObject({ nominationPayYen, salesYen });
  });

  test('does not apply to a nominated customer', () => {
    const payTerms = { ...nominationFee, regularFeeYen: 3000, regularFeeSharePct: 80 };
    const result = calculateSampleCommission({ customerType: 'nominated' }, payTerms);
    expect(result.nominationPayYen).toBe(500);
  });
});

describe('paid extension', () => {
  const treatment = { extensionMinutes: 20 };

  test('adds the price for its minutes to sales, in units of 30 by default', () => {
    expect(calculateSampleCommission(treatment, { extensionPriceYen: 7000 }).salesYen).toBe(14666);
  });

  test('uses extensionUnitMinutes', () => {
    const payTerms = { extensionPriceYen: 1500, extensionUnitMinutes: 10 };
    expect(calculateSampleCommission(treatment, payTerms).salesYen).toBe(13000);
  });

  test('pays the applied rate on its sales', () => {
    const payTerms = {
      extensionPriceYen: 7000,
      tiers: [{ minMonthlyNominations: 1, bonusPct: 5 }],
    };
    expect(calculateSampleCommission(treatment, payTerms, 1).extensionPayYen).toBe(2566);
  });

  test('pays its prorated fixed amount instead of the rate', () => {
    const payTerms = { extensionPriceYen: 7000, extensionFixedPayYen: 2000 };
    expect(calculateSampleCommission(treatment, payTerms).extensionPayYen).toBe(1333);
  });

  test('adds to sales only under hourly pay', () => {
    const payTerms = { payMethod: 'hourly', extensionPriceYen: 6000, extensionFixedPayYen: 2000 };
    expect(calculateSampleCommission(treatment, payTerms)).toMatchObject({
      salesYen: 14000,
      commissionYen: 4000,
    });
  });
});

describe('discount', () => {
  const treatment = { customerType: 'nominated', discountYen: 2000 };

  test('lowers sales', () => {
    expect(calculateSampleCommission(treatment, { discountPolicy: 'salon' }).salesYen).toBe(8000);
  });

  test.each([
    ['beforeRate', 4800],
    ['salon', 6000],
    ['split', 5000],
    ['therapist', 4000],
  ])('policy %s leaves %i of a 60%% share', (discountPolicy, expectedYen) => {
    expect(calculateSampleCommission(treatment, { discountPolicy }).commissionYen).toBe(
      expectedYen,
    );
  });

  test.each([
    ['beforeRate', 3000],
    ['salon', 3000],
    ['split', 2000],
    ['therapist', 1000],
  ])('policy %s leaves %i of hourly pay', (discountPolicy, expectedYen) => {
    const payTerms = { payMethod: 'hourly', discountPolicy };
    expect(calculateSampleCommission(treatment, payTerms).commissionYen).toBe(expectedYen);
  });

  test('leaves the odd yen of a split to the salon', () => {
    const result = calculateSampleCommission({ discountYen: 555 }, { discountPolicy: 'split' });
    expect(result.discountShareYen).toBe(277);
  });

  test('lowers fixed pay by the rate on the discount by default', () => {
    const result = calculateSampleCommission({ ...FIXED_PAY_COURSE, discountYen: 2000 });
    expect(result.commissionYen).toBe(6800);
  });

  test('throws on an unknown policy', () => {
    expect(() => calculateSampleCommission({}, { discountPolicy: 'customer' })).toThrow(RangeError);
  });
});

describe('adjustment', () => {
  test.each([
    [1500, 6500],
    [-1500, 3500],
  ])('%i changes commission and not sales', (adjustmentYen, commissionYen) => {
    expect(calculateSampleCommission({ adjustmentYen })).toMatchObject({
      commissionYen,
      salesYen: 10000,
    });
  });

  test('clamps commission at 0', () => {
    expect(calculateSampleCommission({ adjustmentYen: -6000 })).toMatchObject({
      unclampedCommissionYen: -1000,
      commissionYen: 0,
    });
  });

  test('is added before the clamp', () => {
    const treatment = { discountYen: 8000, adjustmentYen: 4000 };
    const result = calculateSampleCommission(treatment, { discountPolicy: 'therapist' });
    expect(result.commissionYen).toBe(1000);
  });
});

test('combines fixed pay, a regular fee, a fixed extension and a split discount', () => {
  const treatment = {
    customerType: 'regular',
    courseFixedPaySnap: { free: 7000, nominated: 7000, regular: 7800 },
    extensionMinutes: 30,
    discountYen: 2000,
  };
  const payTerms = {
    regularFeeYen: 1000,
    regularFeeSharePct: 100,
    extensionPriceYen: 6000,
    extensionFixedPayYen: 2000,
    discountPolicy: 'split',
  };
  expect(calculateSampleCommission(treatment, payTerms).commissionYen).toBe(9800);
});
