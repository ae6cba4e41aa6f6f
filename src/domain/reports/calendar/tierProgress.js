import { listDays } from '../../pay/days';
import { calculateMonthTierMeasures, listCommissionChanges } from '../../pay/monthCommissions';
import { getCurrentPayTerms } from '../../pay/payTerms';
import { findNextTier, findReachedTier, getTierBonus, getTierMinimum } from '../../pay/tiers';
import { sumDays } from '../../pay/totals';

function summarizeTier(tier, terms) {
  return tier ? { minimum: getTierMinimum(tier), ...getTierBonus(tier, terms) } : null;
}

/** Income, not commission: on a guaranteed day, more commission only shrinks the top-up. */
function calculateGain(appData, scope, assumedMeasures) {
  const changes = listCommissionChanges(appData, scope, assumedMeasures);
  const raisedTreatments = new Map(changes.map(({ before, after }) => [before, after]));
  const days = listDays(appData, scope);
  const raisedDays = days.map((day) => ({
    ...day,
    treatments: day.treatments.map((treatment) => raisedTreatments.get(treatment) ?? treatment),
  }));
  return sumDays(appData, raisedDays).incomeYen - sumDays(appData, days).incomeYen;
}

/**
 * Returns `{ tierBasis, tierMeasure, reachedTier, nextTier }` for one workplace and month, or null when
 * no tier pays anything. Each tier is `{ minimum, bonusPct, bonusYen }` or null. `nextTier` also has
 * `remainingMeasure`, and `gainYen`: what reaching it would add to the income already logged.
 */
export function calculateTierProgress(appData, scope) {
  const terms = getCurrentPayTerms(appData, scope.workplaceId);
  const { tiers, tierBasis } = terms;
  const bonuses = tiers.map((tier) => getTierBonus(tier, terms));
  if (bonuses.every(({ bonusPct, bonusYen }) => bonusPct === 0 && bonusYen === 0)) return null;

  const tierMeasure = calculateMonthTierMeasures(appData, scope)[tierBasis];
  const nextTier = summarizeTier(findNextTier(tiers, tierMeasure), terms);
  return {
    tierBasis,
    tierMeasure,
    reachedTier: summarizeTier(findReachedTier(tiers, tierMeasure), terms),
    nextTier: nextTier && {
      ...nextTier,
      remainingMeasure: nextTier.minimum - tierMeasure,
      gainYen: calculateGain(appData, scope, { [tierBasis]: nextTier.minimum }),
    },
  };
}
