import { deleteExpense, saveExpense } from '../../../src/domain/edits/expenses';
import { buildAppData, createContext, getTotals } from '../../builders';

const appData = buildAppData({ expenses: [{ amountYen: 300 }, { amountYen: 500 }] });
const [firstExpense, secondExpense] = appData.expenses;

test('saveExpense adds a draft that has no id', () => {
  const draft = {
    workplaceId: appData.meta.activeWorkplaceId,
    date: '2026-10-02',
    category: 'supplies',
    amountYen: 1320,
    memo: 'タオル',
  };
  const { expenses } = saveExpense(appData, draft, {
    now: new Date('2026-10-02T03:00Z'),
    createId: () => 'new-id',
  });
  expect(expenses).toEqual([
    firstExpense,
    secondExpense,
    {
      id: 'new-id',
      ...draft,
      payee: '',
      businessUsePct: 100,
      createdAt: '2026-10-02T03:00:00.000Z',
    },
  ]);
});

test('saveExpense replaces the expense with the id of the draft', () => {
  const draft = { ...firstExpense, amountYen: 900 };
  expect(saveExpense(appData, draft, createContext()).expenses).toEqual([draft, secondExpense]);
});

test('a new date moves an expense to the totals of that month', () => {
  const nextAppData = saveExpense(
    appData,
    { ...firstExpense, date: '2026-09-30' },
    createContext(),
  );
  const amounts = ['2026-09', '2026-10'].map((month) => getTotals(nextAppData, month).expensesYen);
  expect(amounts).toEqual([300, 500]);
});

test('deleteExpense removes one expense', () => {
  expect(deleteExpense(appData, firstExpense.id).expenses).toEqual([secondExpense]);
});

test('only the part used for work counts in totals', () => {
  const phoneAppData = buildAppData({ expenses: [{ amountYen: 8000, businessUsePct: 40 }] });
  expect(getTotals(phoneAppData, '2026-10').expensesYen).toBe(3200);
});
