import { findById, groupBy, sortBy } from '../../utils/arrays';
import { memoizeByIdentity } from '../../utils/memoizeByIdentity';
import { getLocalDate } from '../dates';
import { getCurrentPayTerms, getRecordPayTerms } from './payTerms';

// Totals look up the terms of every worked day.
const indexHistory = memoizeByIdentity((appData) => {
  const entries = (appData.payTermsHistory ?? []).map((entry) => ({
    ...entry,
    payTerms: getRecordPayTerms(appData, entry),
  }));
  const sortedEntries = sortBy(entries, (entry) => entry.startDate);
  return groupBy(sortedEntries, (entry) => entry.workplaceId);
});

/**
 * Returns a workplace's `{ startDate, payTerms }` entries, oldest first. A workplace that has no
 * stored entry has always had its current terms.
 */
export function listPayTermsHistory(appData, workplaceId) {
  const entries = indexHistory(appData).get(workplaceId);
  if (entries) return entries;
  const startDate = getLocalDate(findById(appData.workplaces, workplaceId).createdAt);
  return [{ startDate, payTerms: getCurrentPayTerms(appData, workplaceId) }];
}

/** Returns the terms of the latest entry that has started by `date`, or else of the earliest. */
export function getPayTermsForDate(appData, { workplaceId, date }) {
  const entries = listPayTermsHistory(appData, workplaceId);
  return (entries.findLast((entry) => entry.startDate <= date) ?? entries[0]).payTerms;
}

export function getPayCycle(appData, { workplaceId, date }) {
  return getPayTermsForDate(appData, { workplaceId, date }).payCycle;
}
