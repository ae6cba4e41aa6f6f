import { groupBy } from '../../utils/arrays';
import { getMonth } from '../dates';
import { selectRecords } from '../document/datedRecords';
import { calculateCommission } from './commission';
import { getRecordPayTerms } from './payTerms';
import { countNominationsByBasis } from './tiers';

/** Returns each distinct month and workplace of `treatments`, as a scope. */
export function listMonthScopes(treatments) {
  const groups = groupBy(treatments, ({ date, workplaceId }) => `${getMonth(date)} ${workplaceId}`);
  return [...groups.values()].map(([{ date, workplaceId }]) => ({
    period: getMonth(date),
    workplaceId,
  }));
}

/**
 * Returns `{ treatment, payTerms, commission }` for each treatment of one month at one workplace,
 * calculated from its own terms and snapshots. `simulatedTreatments` only count towards tiers.
 */
export function calculateMonthCommissions(
  appData,
  { period, workplaceId, simulatedTreatments = [] },
) {
  const treatments = selectRecords(appData, 'treatments', { period, workplaceId });
  const nominationCounts = countNominationsByBasis([...treatments, ...simulatedTreatments]);
  return treatments.map((treatment) => {
    const payTerms = getRecordPayTerms(appData, treatment);
    const nominationCount = nominationCounts[payTerms.tierBasis];
    const commission = calculateCommission(treatment, payTerms, nominationCount);
    return { treatment, payTerms, commission };
  });
}

/** Returns the changes, for changeRecords, that bring a month's stored commissions up to date. */
export function listCommissionChanges(appData, monthScope) {
  return calculateMonthCommissions(appData, monthScope)
    .filter(
      ({ treatment, commission }) =>
        treatment.commissionYen !== commission.commissionYen ||
        treatment.appliedRatePct !== commission.appliedRatePct,
    )
    .map(({ treatment, commission: { appliedRatePct, commissionYen } }) => ({
      before: treatment,
      after: { ...treatment, appliedRatePct, commissionYen },
    }));
}
