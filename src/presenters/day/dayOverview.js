import { getDay } from '../../domain/pay/days';
import { sumDays } from '../../domain/pay/totals';
import { buildSettlement } from './settlement';

/**
 * Returns what Day detail shows for `workplaces` on `date`: their `totals` together, and `sections`, a
 * `{ workplace, day, takeHomeYen, settlement }` for each.
 */
export function buildDayOverview(appData, { date, workplaces }) {
  const sections = workplaces.map((workplace) => {
    const day = getDay(appData, { date, workplaceId: workplace.id });
    return {
      workplace,
      day,
      takeHomeYen: sumDays(appData, [day]).takeHomeYen,
      settlement: buildSettlement(appData, { period: date, workplaceId: workplace.id }),
    };
  });
  const days = sections.map((section) => section.day);
  return { totals: sumDays(appData, days), sections };
}
