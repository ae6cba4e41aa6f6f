/** An item that costs this much or more is usually depreciated. */
export const LARGE_EXPENSE_YEN = 100_000;

/** Compares the whole price, whatever part of it was used for work. */
export function isLargeExpense(expense) {
  return expense.amountYen >= LARGE_EXPENSE_YEN;
}

/** Returns true when neither `category` nor `memo` says what the expense was for. */
export function isUnexplainedExpense(expense) {
  return expense.category === 'other' && expense.memo.trim() === '';
}
