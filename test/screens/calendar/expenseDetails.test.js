import { screen } from '@testing-library/react-native';

import { EXPENSE_CATEGORIES } from '../../../src/domain/document/enums';
import { buildAppData } from '../../builders';
import {
  expectLabels,
  expectNoText,
  expectText,
  fillFields,
  getRadio,
  listLabels,
  openDay,
  pressButtons,
  renderApp,
} from '../support';

async function openExpenseForm(expenses) {
  await renderApp({ appData: buildAppData({ expenses }) });
  await openDay();
  await pressButtons('Add expense');
}

describe('the category', () => {
  function listCategoryLabels() {
    return screen.getAllByRole('radio').map((radio) => radio.props.accessibilityLabel);
  }

  test('starts with four choices', async () => {
    await openExpenseForm();

    expect(listCategoryLabels()).toEqual(['Transport', 'Supplies', 'Clothing', 'Other']);
  });

  test('offers each of EXPENSE_CATEGORIES under "More"', async () => {
    await openExpenseForm();

    await pressButtons('More categories');

    expect(listCategoryLabels()).toHaveLength(EXPENSE_CATEGORIES.length);
  });

  test('of a logged expense shows without a tap on "More"', async () => {
    await renderApp({ appData: buildAppData({ expenses: [{ category: 'training' }] }) });
    await openDay();

    await pressButtons(/^Training, /);

    expect(getRadio('Training')).toBeChecked();
  });
});

describe('the payee', () => {
  beforeEach(() =>
    openExpenseForm([
      { date: '2026-08-01', payee: 'JR東日本' },
      { date: '2026-09-01', payee: '東京メトロ' },
      { date: '2026-10-01', payee: 'JR東日本' },
      { date: '2026-10-02', payee: 'マツキヨ', category: 'supplies' },
    ]),
  );

  test('is suggested from the category’s earlier expenses, newest first', () => {
    expect(listLabels(/^Paid to /)).toEqual(['Paid to JR東日本', 'Paid to 東京メトロ']);
  });

  test('is suggested from every category by its reading in hiragana', async () => {
    await fillFields({ 'Paid to': 'まつ' });

    expect(listLabels(/^Paid to /)).toEqual(['Paid to マツキヨ']);
  });

  test('is saved from a suggestion', async () => {
    await fillFields({ Amount: '420' });

    await pressButtons('Paid to 東京メトロ', 'Save');

    expectLabels('Transport, 東京メトロ, minus 420 yen');
  });

  test('is refused over 30 characters', async () => {
    await fillFields({ 'Paid to': 'あ'.repeat(31) });

    expectText('Use 30 characters or fewer.');
  });
});

test('a new expense keeps "Used for work" and "Every month" behind a button', async () => {
  await openExpenseForm();

  expectNoText(/^(Used for work|Every month)$/);
});

test('an expense that is partly used for work opens with that share shown', async () => {
  await renderApp({
    appData: buildAppData({ expenses: [{ amountYen: 8000, businessUsePct: 40 }] }),
  });
  await openDay();

  await pressButtons(/^Transport, /);

  expectText('¥3,200 of ¥8,000 counts as an expense.');
});

describe('"Used for work"', () => {
  beforeEach(async () => {
    await openExpenseForm();
    await pressButtons('More: used for work, every month');
  });

  test('shows what counts', async () => {
    await fillFields({ Amount: '8000', 'Used for work': '40' });

    expectText('¥3,200 of ¥8,000 counts as an expense.');
  });

  test('lowers take-home by that part only', async () => {
    await fillFields({ Amount: '8000', 'Used for work': '40' });
    await pressButtons('Save');

    expectLabels('Take-home, minus 3,200 yen');
  });

  test('is refused above 100%', async () => {
    await fillFields({ 'Used for work': '101' });

    expectText('Enter a rate from 0 to 100.');
  });
});
