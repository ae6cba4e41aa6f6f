import { calculateSampleCommission } from '../support/calculateSampleCommission';

const OPTION = { priceYen: 1000, sharePct: 50 };

describe('share of sales', () => {
  test.each([
    ['free', 50, 5000],
    ['nominated', 60, 6000],
    ['regular', 70, 7000],
  ])('pays the rate of a %s customer', (customerType, appliedRatePct, commissionYen) => {
    expect(calculateSampleCommission({ customerType })).toMatchObject({
      appliedRatePct,
      commissionYen,
    });
  });

  test('pays exactly 7,700 for 11,000 at 70%', () => {
    const result = calculateSampleCommission({ coursePriceSnap: 11000 }, { rateFreePct: 70 });
    expect(result.commissionYen).toBe(7700);
  });

  test('adds the shares of the option and the nomination fee', () => {
    const treatment = { customerType: 'nominated', optionSnap: [OPTION] };
    expect(calculateSampleCommission(treatment, { nominationFeeYen: 2000 })).toMatchObject({
      coursePayYen: 6000,
      optionPayYen: 500,
      nominationPayYen: 2000,
      commissionYen: 8500,
    });
  });

  test.each([
    [1, 549],
    [2, 1098],
  ])('floors each of %i options on its own', (optionCount, optionPayYen) => {
    const optionSnap = Array(optionCount).fill({ priceYen: 1650, sharePct: 33.33 });
    expect(calculateSampleCommission({ optionSnap }).optionPayYen).toBe(optionPayYen);
  });

  test.each([
    ['free', 0],
    ['nominated', 412],
    ['regular', 412],
  ])('pays a %s treatment %i of a 550 nomination fee at 75%%', (customerType, expectedYen) => {
    const payTerms = { nominationFeeYen: 550, nominationFeeSharePct: 75 };
    expect(calculateSampleCommission({ customerType }, payTerms).nominationPayYen).toBe(
      expectedYen,
    );
  });

  test('counts the course, options and nomination fee as sales', () => {
    const treatment = { customerType: 'regular', optionSnap: [OPTION] };
    expect(calculateSampleCommission(treatment, { nominationFeeYen: 2000 }).salesYen).toBe(13000);
  });
});

describe('tiers', () => {
  const tiers = [
    { minMonthlyNominations: 10, bonusPct: 8 },
    { minMonthlyNominations: 3, bonusPct: 5 },
  ];

  test.each([
    [2, 60],
    [3, 65],
    [9, 65],
    [10, 68],
  ])('with %i nominations the nominated rate is %i%%', (nominationCount, expectedPct) => {
    const result = calculateSampleCommission(
      { customerType: 'nominated' },
      { tiers },
      nominationCount,
    );
    expect(result.appliedRatePct).toBe(expectedPct);
  });

  test('takes the tier with the highest minimum, even when its bonus is lower', () => {
    const payTerms = { tiers: [...tiers, { minMonthlyNominations: 20, bonusPct: 1 }] };
    expect(calculateSampleCommission({}, payTerms, 20).tierBonusPct).toBe(1);
  });

  test('raises the rate of a walk-in too', () => {
    expect(calculateSampleCommission({}, { tiers }, 3).appliedRatePct).toBe(55);
  });

  test('caps appliedRatePct at 100', () => {
    expect(calculateSampleCommission({}, { rateFreePct: 98, tiers }, 3).appliedRatePct).toBe(100);
  });

  test('leaves option pay unchanged', () => {
    expect(calculateSampleCommission({ optionSnap: [OPTION] }, { tiers }, 3).optionPayYen).toBe(
      500,
    );
  });

  test('has no effect under hourly pay', () => {
    expect(calculateSampleCommission({}, { payMethod: 'hourly', tiers }, 10)).toMatchObject({
      appliedRatePct: 0,
      commissionYen: 3000,
    });
  });
});

describe('hourly pay', () => {
  test('pays for the minutes of the course and the extension', () => {
    const payTerms = { payMethod: 'hourly', hourlyRateYen: 3000 };
    expect(calculateSampleCommission({ extensionMinutes: 30 }, payTerms).commissionYen).toBe(4500);
  });

  test('rounds down', () => {
    const payTerms = { payMethod: 'hourly', hourlyRateYen: 2450 };
    expect(calculateSampleCommission({ courseMinutesSnap: 70 }, payTerms).commissionYen).toBe(2858);
  });

  test('floors the course and the extension together', () => {
    const treatment = { courseMinutesSnap: 40, extensionMinutes: 20 };
    const payTerms = { payMethod: 'hourly', hourlyRateYen: 2450 };
    expect(calculateSampleCommission(treatment, payTerms).commissionYen).toBe(2450);
  });

  test('adds the shares of the option and the nomination fee', () => {
    const treatment = { customerType: 'nominated', optionSnap: [OPTION] };
    const payTerms = { payMethod: 'hourly', nominationFeeYen: 300 };
    expect(calculateSampleCommission(treatment, payTerms).commissionYen).toBe(3800);
  });
});
