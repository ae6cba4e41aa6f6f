// A pay item is an amount on the salon's statement that is no treatment: other pay or a salon charge.
import { deleteRepeatableEntry, saveRepeatableEntry } from './recurrences';

/** Adds a pay item, or edits the one with `draft.id`. */
export function savePayItem(appData, draft, context) {
  const { id, workplaceId, date, kind, amountYen, memo } = draft;
  const withholdingYen = kind === 'otherIncome' ? draft.withholdingYen : 0;
  const fields = { id, workplaceId, date, kind, amountYen, withholdingYen, memo };
  return saveRepeatableEntry(appData, 'payItems', { ...draft, fields }, context);
}

export function deletePayItem(appData, payItemId) {
  return deleteRepeatableEntry(appData, 'payItems', payItemId);
}
