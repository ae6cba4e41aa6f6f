import { sortBy } from '../../utils/arrays';
import { memoizeByIdentity } from '../../utils/memoizeByIdentity';

export function isNomination(treatment) {
  return treatment.customerType !== 'free';
}

/** Returns the count that tiers are measured against, for each value of `tierBasis`. */
export function countNominationsByBasis(treatments) {
  return {
    allNominations: treatments.filter(isNomination).length,
    regularOnly: treatments.filter((treatment) => treatment.customerType === 'regular').length,
  };
}

const sortByMinimum = memoizeByIdentity((tiers) =>
  sortBy(tiers, (tier) => tier.minMonthlyNominations),
);

/** Returns the bonus of the reached tier with the highest minimum. Hourly pay has no bonus. */
export function getTierBonusPct({ payMethod, tiers }, nominationCount) {
  if (payMethod === 'hourly') return 0;
  const isReached = (tier) => tier.minMonthlyNominations <= nominationCount;
  return sortByMinimum(tiers).findLast(isReached)?.bonusPct ?? 0;
}

/** Returns the unreached tier with the lowest minimum, or undefined. */
export function findNextTier({ payMethod, tiers }, nominationCount) {
  if (payMethod === 'hourly') return undefined;
  return sortByMinimum(tiers).find((tier) => tier.minMonthlyNominations > nominationCount);
}
