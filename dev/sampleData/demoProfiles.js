// The demo's workplaces, which between them use every pay method and salon rule.
import { HINOKI_PROFILE, MIDORI_PROFILE } from './salonProfiles';

function addPayFields(profile, fields) {
  return {
    ...profile,
    getPayFields: (yearsAgo) => ({ ...profile.getPayFields(yearsAgo), ...fields }),
  };
}

function createFixedPay(amountYen) {
  return { free: amountYen, nominated: amountYen, regular: amountYen };
}

export const DEMO_HINOKI_PROFILE = addPayFields(HINOKI_PROFILE, {
  lateNightBonusYen: 800,
  roundingUnitYen: 100,
  roundingMode: 'up',
});

export const DEMO_MIDORI_PROFILE = addPayFields(MIDORI_PROFILE, { closingDay: 15 });

/** Fixed pay, with a step in yen by sales before tax, and an hourly guarantee. */
export const DEMO_KAORI_PROFILE = {
  ...MIDORI_PROFILE,
  name: 'Aroma Kaori',
  template: 'aroma',
  getPayFields: () => ({
    rateBase: 'beforeTax',
    hourlyGuaranteeYen: 1200,
    tierBasis: 'sales',
    tiers: [{ minMonthlySalesYen: 80000, bonusPct: 0, bonusYen: 300 }],
  }),
  fixedPayByCourseName: {
    'Aroma 60': createFixedPay(3300),
    'Aroma 90': createFixedPay(4800),
    'Aroma 120': createFixedPay(6300),
  },
  courseWeights: [5, 4, 1],
  extensionProbability: 0,
};

export const DEMO_PROFILES = [DEMO_HINOKI_PROFILE, DEMO_MIDORI_PROFILE, DEMO_KAORI_PROFILE];
