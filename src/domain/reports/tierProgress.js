import { createRange } from '../../utils/arrays';
import { changeRecords, selectRecords } from '../document/datedRecords';
import { listCommissionChanges } from '../pay/monthCommissions';
import { getCurrentPayTerms } from '../pay/payTerms';
import { countNominationsByBasis, findNextTier } from '../pay/tiers';
import { calculateTotals } from '../pay/totals';

/**
 * Returns the next tier of one workplace and month, or null when there is none. `gainYen` is what
 * reaching it would add to the income already logged, by each treatment's own terms.
 */
export function calculateTierProgress(appData, scope) {
  const terms = getCurrentPayTerms(appData, scope.workplaceId);
  const treatments = selectRecords(appData, 'treatments', scope);
  const nominationCount = countNominationsByBasis(treatments)[terms.tierBasis];
  const tier = findNextTier(terms, nominationCount);
  if (!tier) return null;

  const remainingCount = tier.minMonthlyNominations - nominationCount;
  // Regulars are assumed only where the tier needs them, since older terms may count nothing else.
  const customerType = terms.tierBasis === 'regularOnly' ? 'regular' : 'nominated';
  const simulatedTreatments = createRange(0, remainingCount).map(() => ({ customerType }));
  const changes = listCommissionChanges(appData, { ...scope, simulatedTreatments });
  // Income, not commission: on a guaranteed day, more commission only shrinks the top-up.
  const gainYen =
    calculateTotals(changeRecords(appData, 'treatments', changes), scope).incomeYen -
    calculateTotals(appData, scope).incomeYen;

  return { tier, tierBasis: terms.tierBasis, nominationCount, remainingCount, gainYen };
}
