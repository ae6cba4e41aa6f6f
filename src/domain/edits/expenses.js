import { DEFAULT_BUSINESS_USE_PCT } from '../pay/businessUse';
import { deleteRepeatableEntry, saveRepeatableEntry } from './recurrences';

/** Adds an expense, or edits the one with `draft.id`. */
export function saveExpense(appData, draft, context) {
  const { id, workplaceId, date, category, amountYen, memo } = draft;
  const { payee = '', businessUsePct = DEFAULT_BUSINESS_USE_PCT } = draft;
  const fields = { id, workplaceId, date, category, amountYen, memo, payee, businessUsePct };
  return saveRepeatableEntry(appData, 'expenses', { ...draft, fields }, context);
}

export function deleteExpense(appData, expenseId) {
  return deleteRepeatableEntry(appData, 'expenses', expenseId);
}
