import { calculateCommission } from '../../../src/domain/pay/commission';

// Neither record has a salon rule field, as in a backup that never used one.
const TREATMENT = {
  coursePriceSnap: 10000,
  courseMinutesSnap: 60,
  customerType: 'free',
  optionSnap: [],
  extensionMinutes: 0,
};

const PAY_TERMS = {
  payMethod: 'salesShare',
  hourlyRateYen: 3000,
  rateFreePct: 50,
  rateNominatedPct: 60,
  rateRegularPct: 70,
  nominationFeeYen: 0,
  nominationFeeSharePct: 100,
  tiers: [],
};

/** Calls calculateCommission with the given fields merged into TREATMENT and PAY_TERMS. */
export function calculateSampleCommission(treatment = {}, payTerms = {}, nominationCount = 0) {
  return calculateCommission(
    { ...TREATMENT, ...treatment },
    { ...PAY_TERMS, ...payTerms },
    nominationCount,
  );
}
