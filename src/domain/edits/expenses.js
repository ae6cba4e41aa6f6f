import { findById } from '../../utils/arrays';
import { changeRecords } from '../document/datedRecords';

/** Adds an expense, or edits the one with `draft.id`. */
export function saveExpense(appData, draft, { createId }) {
  const before = draft.id ? findById(appData.expenses, draft.id) : undefined;
  const { workplaceId, date, category, amountYen, memo } = draft;
  const after = { id: before?.id ?? createId(), workplaceId, date, category, amountYen, memo };
  return changeRecords(appData, 'expenses', [{ before, after }]);
}

export function deleteExpense(appData, expenseId) {
  return changeRecords(appData, 'expenses', [{ before: findById(appData.expenses, expenseId) }]);
}
