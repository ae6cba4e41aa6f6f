import { getPeriodUnit } from '../domain/dates';
import { formatLongDate, formatMonthWithYear } from '../utils/formatDate';

/** '2026', 'October 2026' or 'Friday, 23 October', by the unit of `period`. */
export function formatPeriod(period) {
  const unit = getPeriodUnit(period);
  if (unit === 'year') return period;
  return unit === 'month' ? formatMonthWithYear(period) : formatLongDate(period);
}
