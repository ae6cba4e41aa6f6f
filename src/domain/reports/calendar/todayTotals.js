import { concatBy } from '../../../utils/arrays';
import { getBusinessDate } from '../../dates';
import { listDays } from '../../pay/days';
import { sumDays } from '../../pay/totals';
import { listScopeWorkplaces } from '../scopeWorkplaces';

/**
 * Returns today's totals at `workplaceId`, or at every workplace when it is null. Each workplace has
 * its own business date, so after midnight they can cover two dates.
 */
export function calculateTodayTotals(appData, { workplaceId, now }) {
  const days = concatBy(listScopeWorkplaces(appData, { workplaceId }), (workplace) =>
    listDays(appData, { period: getBusinessDate(now, workplace), workplaceId: workplace.id }),
  );
  return sumDays(appData, days);
}
