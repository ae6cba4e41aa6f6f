import { getYear } from '../../domain/dates';

/**
 * Returns the `{ name, params }` of the form that edits `payItem`. The remainder of a month total is
 * derived, so it opens that total. `formParams` are added to those of PayItemForm.
 */
export function getPayItemRoute({ id, date, workplaceId, isMonthTotal }, formParams) {
  return isMonthTotal
    ? { name: 'MonthTotals', params: { period: getYear(date), workplaceId } }
    : { name: 'PayItemForm', params: { payItemId: id, ...formParams } };
}
