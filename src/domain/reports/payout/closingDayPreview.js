import { sortBy } from '../../../utils/arrays';
import { getPeriodUnit } from '../../dates';
import { updateRemainders } from '../../edits/monthTotals';
import { updateWorkplace } from '../../edits/workplaces';
import { checkPayout } from './payoutCheck';

/**
 * Returns `{ period, beforeYen, afterYen }` for each entered payout whose difference would change with
 * `closingDay`, oldest first. A day's payout does not depend on it.
 */
export function previewClosingDay(appData, { workplaceId, closingDay }, context) {
  const nextAppData = updateRemainders(
    updateWorkplace(appData, { id: workplaceId, closingDay }),
    context,
  );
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
