import { buildAppData, getTotals, listTreatmentValues } from '../../builders';
import { calculateSampleCommission } from '../support/calculateSampleCommission';

function listCommissions(description) {
  return listTreatmentValues(buildAppData(description), 'commissionYen');
}

function getDayTotals(description) {
  return getTotals(buildAppData(description), '2026-10-23');
}

describe('rateBase', () => {
  const BEFORE_TAX = { rateBase: 'beforeTax' };

  test.each([
    ['price', 11000, 60, 6600],
    ['beforeTax', 11000, 60, 6000],
    ['priceMinusTenPct', 11000, 60, 5940],
    ['beforeTax', 3980, 50, 1809],
  ])(
    '%s: a course of %i at %i%% pays %i',
    (rateBase, coursePriceSnap, rateFreePct, expectedYen) => {
      const result = calculateSampleCommission({ coursePriceSnap }, { rateBase, rateFreePct });
      expect(result.commissionYen).toBe(expectedYen);
    },
  );

  test('applies to an option', () => {
    const optionSnap = [{ priceYen: 2200, sharePct: 50 }];
    expect(calculateSampleCommission({ optionSnap }, BEFORE_TAX).optionPayYen).toBe(1000);
  });

  test('applies to an extension', () => {
    const terms = { ...BEFORE_TAX, extensionPriceYen: 5500 };
    expect(calculateSampleCommission({ extensionMinutes: 30 }, terms).extensionPayYen).toBe(2500);
  });

  test('applies after a discount that is taken off before the rate', () => {
    const treatment = { coursePriceSnap: 11000, discountYen: 2200 };
    expect(calculateSampleCommission(treatment, BEFORE_TAX).commissionYen).toBe(4000);
  });

  test('changes neither sales nor the nomination fee', () => {
    const terms = { ...BEFORE_TAX, nominationFeeYen: 1100 };
    expect(calculateSampleCommission({ customerType: 'nominated' }, terms)).toMatchObject({
      salesYen: 11100,
      nominationPayYen: 1100,
    });
  });
});

describe('tiers', () => {
  test('by sales raise the whole month', () => {
    const appData = buildAppData({
      workplace: { rateFreePct: 45, tierBasis: 'sales' },
      tiers: [{ minMonthlySalesYen: 800000, bonusPct: 7 }],
      courses: [{ priceYen: 440000 }],
      treatments: [{ date: '2026-10-01' }, {}],
    });
    expect(getTotals(appData, '2026-10').commissionYen).toBe(457600);
  });

  test.each([
    [11000, 7600],
    [11001, 7100],
  ])(
    'by sales apply rateBase to the whole bill: from %i, pay is %i',
    (minMonthlySalesYen, expectedYen) => {
      const commissions = listCommissions({
        workplace: { tierBasis: 'sales', rateBase: 'beforeTax', nominationFeeYen: 1100 },
        tiers: [{ minMonthlySalesYen, bonusPct: 5 }],
        courses: [{ priceYen: 11000 }],
        treatments: [{ customerType: 'nominated' }],
      });
      expect(commissions).toEqual([expectedYen]);
    },
  );

  test('by treatments count walk-ins', () => {
    const commissions = listCommissions({
      workplace: { tierBasis: 'treatments' },
      tiers: [{ minMonthlyTreatments: 2, bonusPct: 5 }],
      treatments: [{}, {}],
    });
    expect(commissions).toEqual([5500, 5500]);
  });

  test.each([
    ['salesShare', 8000],
    ['hourly', 2900],
  ])('in yen add to %s pay', (payMethod, expectedYen) => {
    const commissions = listCommissions({
      workplace: { payMethod, hourlyRateYen: 2400 },
      tiers: [{ minMonthlyNominations: 1, bonusPct: 0, bonusYen: 500 }],
      courses: [{ fixedPayYen: { free: 7500, nominated: 7500, regular: 7500 } }],
      treatments: [{ customerType: 'nominated' }],
    });
    expect(commissions).toEqual([expectedYen]);
  });
});

test.each([
  ['23:00', '22:59', 5000],
  ['23:00', '23:00', 5800],
  ['23:00', '04:59', 5800],
  ['23:00', '05:00', 5000],
  ['00:30', '23:30', 5000],
  ['00:30', '00:30', 5800],
])(
  'with a late-night bonus of 800 from %s, a treatment at %s pays %i',
  (lateNightBonusStartTime, startTime, expectedYen) => {
    const terms = { lateNightBonusYen: 800, lateNightBonusStartTime };
    expect(calculateSampleCommission({ startTime }, terms).commissionYen).toBe(expectedYen);
  },
);

describe('an hourly guarantee of 1,000, with 6,000 earned', () => {
  const SHIFT = { startTime: '18:00', endTime: '02:00' };

  function getGuarantee(attendance, dailyGuaranteeYen = 0) {
    const workplace = { rateFreePct: 60, hourlyGuaranteeYen: 1000, dailyGuaranteeYen };
    return getDayTotals({ workplace, treatments: [{}], attendances: [attendance] }).guaranteeYen;
  }

  test('tops up a shift that ends on the next day', () => {
    expect(getGuarantee(SHIFT)).toBe(2000);
  });

  test('is replaced by a larger daily guarantee', () => {
    expect(getGuarantee(SHIFT, 9000)).toBe(3000);
  });

  test('pays nothing without shift hours', () => {
    expect(getGuarantee({})).toBe(0);
  });
});

describe('rounding of 21,750', () => {
  function getRounding(workplace, payItems) {
    return getDayTotals({
      workplace: { payCycle: 'daily', roundingUnitYen: 100, roundingMode: 'up', ...workplace },
      courses: [{ priceYen: 43500 }],
      treatments: [{}],
      payItems,
    }).roundingYen;
  }

  test.each([
    ['up', 100, 50],
    ['down', 100, -50],
    ['nearest', 100, 50],
    ['down', 1000, -750],
    ['up', 10, 0],
  ])('%s to %i adds %i', (roundingMode, roundingUnitYen, expectedYen) => {
    expect(getRounding({ roundingMode, roundingUnitYen })).toBe(expectedYen);
  });

  test('includes the pay items of the day', () => {
    expect(getRounding({}, [{ amountYen: 30 }])).toBe(20);
  });

  test('does not apply under monthly pay', () => {
    expect(getRounding({ payCycle: 'monthly' })).toBe(0);
  });

  test('does not apply once fees make the amount due negative', () => {
    expect(getRounding({ salonFeePerDayYen: 30000 })).toBe(0);
  });
});
