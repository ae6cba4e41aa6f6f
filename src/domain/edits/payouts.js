// A payout records what was received for a day or a month at one workplace. It changes no total.
import { changeRecords, selectRecords } from '../document/datedRecords';

export function findPayout(appData, scope) {
  return selectRecords(appData, 'payouts', scope).find(({ period }) => period === scope.period);
}

/** Adds or replaces a period's payout. `receivedYen` is negative when it was paid to the salon. */
export function savePayout(appData, { workplaceId, period, receivedYen }, { createId }) {
  const before = findPayout(appData, { period, workplaceId });
  const after = { id: before?.id ?? createId(), workplaceId, period, receivedYen };
  return changeRecords(appData, 'payouts', [{ before, after }]);
}

export function deletePayout(appData, scope) {
  return changeRecords(appData, 'payouts', [{ before: findPayout(appData, scope) }]);
}
