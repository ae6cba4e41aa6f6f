// Tiers tie the treatments of one month at one workplace together. `scope` is such a month.
import { groupBy } from '../../utils/arrays';
import { getMonth } from '../dates';
import { selectRecords } from '../document/datedRecords';
import { calculateCommission } from './commission';
import { getRecordPayTerms } from './payTerms';
import { calculateTierMeasures } from './tiers';

/** Returns each distinct month and workplace of `records`, as a scope. */
export function listMonthScopes(records) {
  const groups = groupBy(records, ({ date, workplaceId }) => `${getMonth(date)} ${workplaceId}`);
  return [...groups.values()].map(([{ date, workplaceId }]) => ({
    period: getMonth(date),
    workplaceId,
  }));
}

/** Returns `{ treatment, payTerms }` for each treatment in `scope`. */
export function listTreatmentsWithTerms(appData, scope) {
  return selectRecords(appData, 'treatments', scope).map((treatment) => ({
    treatment,
    payTerms: getRecordPayTerms(appData, treatment),
  }));
}

export function calculateMonthTierMeasures(appData, scope) {
  return calculateTierMeasures(listTreatmentsWithTerms(appData, scope));
}

/**
 * Returns `{ treatment, payTerms, commission }` for each treatment, calculated from its own terms and
 * snapshots. `assumedMeasures` replaces the month's measure on each tierBasis that it lists.
 */
export function calculateMonthCommissions(appData, scope, assumedMeasures = {}) {
  const entries = listTreatmentsWithTerms(appData, scope);
  const measures = { ...calculateTierMeasures(entries), ...assumedMeasures };
  return entries.map(({ treatment, payTerms }) => ({
    treatment,
    payTerms,
    commission: calculateCommission(treatment, payTerms, measures[payTerms.tierBasis]),
  }));
}

/** Returns the changes, for changeRecords, that bring a month's stored commissions up to date. */
export function listCommissionChanges(appData, scope, assumedMeasures) {
  return calculateMonthCommissions(appData, scope, assumedMeasures)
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
