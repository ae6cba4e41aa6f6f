import { sortBy } from '../../utils/arrays';
import { getPeriodUnit } from '../dates';
import { updateWorkplace } from '../edits/workplaces';
import { checkPayout } from './payoutCheck';

/**
 * Returns `{ period, beforeYen, afterYen }` for each entered payout whose difference would change with
 * `closingDay`, oldest first. A day's payout does not depend on it.
 */
export function previewClosingDay(appData, { workplaceId, closingDay }) {
  const nextAppData = updateWorkplace(appData, { id: workplaceId, closingDay });
  const monthPayouts = (appData.payouts ?? []).filter(
    (payout) => payout.workplaceId === workplaceId && getPeriodUnit(payout.period) === 'month',
  );
  return sortBy(monthPayouts, (payout) => payout.period)
    .map(({ period }) => ({
      period,
      beforeYen: checkPayout(appData, { period, workplaceId }).differenceYen,
      afterYen: checkPayout(nextAppData, { period, workplaceId }).differenceYen,
    }))
    .filter(({ beforeYen, afterYen }) => beforeYen !== afterYen);
}
