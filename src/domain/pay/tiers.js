// A tier is reached when the month's measure, on the tierBasis of the terms, is at least its minimum.
import { sortBy } from '../../utils/arrays';
import { TIER_BASES, TIER_MINIMUM_FIELD_NAMES } from '../document/enums';
import { applyRateBase, calculateSales } from './sales';

/** The measures of a month without treatments, in which no tier is reached. */
export const ZERO_TIER_MEASURES = Object.fromEntries(TIER_BASES.map((basis) => [basis, 0]));

export function isNomination(treatment) {
  return treatment.customerType !== 'free';
}

export function isRegular(treatment) {
  return treatment.customerType === 'regular';
}

/** Returns the measure on each tierBasis, for a month's `{ treatment, payTerms }` entries. */
export function calculateTierMeasures(entries) {
  const measures = { ...ZERO_TIER_MEASURES, treatments: entries.length };
  for (const { treatment, payTerms } of entries) {
    if (isNomination(treatment)) measures.allNominations += 1;
    if (isRegular(treatment)) measures.regularOnly += 1;
    measures.sales += applyRateBase(calculateSales(treatment, payTerms), payTerms);
  }
  return measures;
}

export function getTierMinimum(tier) {
  return tier.minMonthlyNominations ?? tier.minMonthlyTreatments ?? tier.minMonthlySalesYen;
}

/** Returns true when `tier` has the minimum field of `tierBasis`, and no other. */
export function hasMinimumForBasis(tier, tierBasis) {
  return Object.values(TIER_MINIMUM_FIELD_NAMES).every(
    (name) => (tier[name] !== undefined) === (name === TIER_MINIMUM_FIELD_NAMES[tierBasis]),
  );
}

/** Returns `tiers` lowest first, with only the fields that terms hold. */
export function normalizeTiers(tiers, tierBasis) {
  const minimumFieldName = TIER_MINIMUM_FIELD_NAMES[tierBasis];
  if (!tiers.every((tier) => hasMinimumForBasis(tier, tierBasis))) {
    throw new RangeError(
      `Each of tiers must have ${minimumFieldName} when tierBasis is ${tierBasis}`,
    );
  }
  return sortBy(tiers, getTierMinimum).map((tier) => ({
    [minimumFieldName]: getTierMinimum(tier),
    bonusPct: tier.bonusPct,
    bonusYen: tier.bonusYen ?? 0,
  }));
}

/** Returns the reached tier with the highest minimum, or undefined. `tiers` may be in any order. */
export function findReachedTier(tiers, tierMeasure) {
  let reachedTier;
  for (const tier of tiers) {
    const minimum = getTierMinimum(tier);
    if (minimum > tierMeasure) continue;
    if (!reachedTier || minimum > getTierMinimum(reachedTier)) reachedTier = tier;
  }
  return reachedTier;
}

/** Returns the unreached tier with the lowest minimum, or undefined. */
export function findNextTier(tiers, tierMeasure) {
  return sortBy(tiers, getTierMinimum).find((tier) => getTierMinimum(tier) > tierMeasure);
}

/** Returns what `tier`, which may be undefined, adds under `terms`. Hourly pay has no rate to raise. */
export function getTierBonus(tier, terms) {
  return {
    bonusPct: terms.payMethod === 'hourly' ? 0 : (tier?.bonusPct ?? 0),
    bonusYen: tier?.bonusYen ?? 0,
  };
}
