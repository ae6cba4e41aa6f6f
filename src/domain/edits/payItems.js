// A pay item is an amount on the salon's statement that is no treatment: other pay or a salon charge.
import { deleteDatedEntry } from './datedEntries';
import { saveRepeatableEntry } from './recurrences';

/** Adds a pay item, or edits the one with `draft.id`. */
export function savePayItem(appData, draft, context) {
  const { id, workplaceId, date, kind, amountYen, memo, isRecurring } = draft;
  const withholdingYen = kind === 'otherIncome' ? draft.withholdingYen : 0;
  const fields = { id, workplaceId, date, kind, amountYen, withholdingYen, memo };
  return saveRepeatableEntry(appData, 'payItems', { ...fields, isRecurring }, context);
}

export function deletePayItem(appData, payItemId) {
  return deleteDatedEntry(appData, 'payItems', payItemId);
}
