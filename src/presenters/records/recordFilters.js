import { EXPENSE_CATEGORIES } from '../../domain/document/enums';
import { EXPENSE_CATEGORY_DETAILS } from '../expenseCategories';
import { formatPeriod } from '../formatPeriod';

const KIND_LABELS = {
  income: 'All income',
  treatment: 'Treatments',
  otherIncome: 'Other pay',
  expense: 'All expenses',
  unexplainedExpense: '“Other” with no memo',
  largeExpense: 'Large items',
  salonFee: 'Salon fees',
  payout: 'Payouts',
  shift: 'Shifts',
};

/** The choices of the kind filter. The other kinds are reached from the tax summary. */
export const KIND_FILTER_GROUPS = [
  {
    title: 'Income',
    choices: [{ kind: 'income' }, { kind: 'treatment' }, { kind: 'otherIncome' }],
  },
  {
    title: 'Expenses',
    choices: [
      { kind: 'expense' },
      ...EXPENSE_CATEGORIES.map((category) => ({ kind: 'expense', category })),
    ],
  },
  { title: 'Salon', choices: [{ kind: 'salonFee' }, { kind: 'payout' }, { kind: 'shift' }] },
];

export function formatKindFilter({ kind, category }) {
  if (!category) return kind ? KIND_LABELS[kind] : 'Any kind';
  return EXPENSE_CATEGORY_DETAILS[category].label;
}

export function formatPeriodFilter(period) {
  return period ? formatPeriod(period) : 'Any time';
}

export function isFiltered(filter) {
  return Object.values(filter).some(Boolean);
}

/** Returns the `{ title, message }` of a list with no entry. `hasRecords` is of the whole document. */
export function describeEmptyResults({ hasRecords, filter, query, areAmountsHidden }) {
  if (!hasRecords) {
    return {
      title: 'No records yet',
      message: 'Add a treatment or an expense on the calendar, and you can find it here.',
    };
  }
  if (query === '' && filter.kind === 'unexplainedExpense') {
    return {
      title: 'Every “Other” expense here has a memo',
      message: 'Go back to your tax summary.',
    };
  }
  if (query === '') {
    return {
      title: 'No records match these filters',
      message: 'Try a longer period, or any kind.',
    };
  }
  return {
    title: `Nothing found for “${query}”`,
    message: areAmountsHidden
      ? 'Try a note, a payee, a course or an option. Amounts are not searched while they are hidden.'
      : 'Try a note, a payee, a course, an option or an amount.',
  };
}
