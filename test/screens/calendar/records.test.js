import { screen } from '@testing-library/react-native';

import { createRange } from '../../../src/utils/arrays';
import { appendWorkplace, buildAppData } from '../../builders';
import {
  expectHeading,
  expectLabels,
  expectNoLabel,
  expectNoText,
  expectText,
  fillFields,
  listLabels,
  pickWorkplace,
  pressButtons,
  renderApp,
  selectRadio,
} from '../support';

const RECORDS = {
  treatments: [{ note: '肩こり' }, { date: '2025-12-30', customerType: 'regular' }],
  expenses: [{ date: '2026-09-04', category: 'training', amountYen: 8800, memo: '肩コリ講習' }],
};
const NEWEST_ROW = 'Friday, 23 October, Standard 60, Walk-in, 肩こり, 5,000 yen';
const EXPENSE_ROW = 'Friday, 4 September, Training, 肩コリ講習, minus 8,800 yen';
const OLDEST_ROW = 'Tuesday, 30 December, Standard 60, Regular, 7,000 yen';

async function renderRecords(appData = buildAppData(RECORDS), preferences) {
  await renderApp({ appData, preferences });
  await pressButtons('Search records');
}

function listRows() {
  return listLabels(/^\w+day, /);
}

async function pickFilter(chipLabel, choiceLabel) {
  await pressButtons(new RegExp(`^${chipLabel}, `));
  await selectRadio(choiceLabel);
}

describe('list', () => {
  test('shows every record, newest first', async () => {
    await renderRecords();

    expect(listRows()).toEqual([NEWEST_ROW, EXPENSE_ROW, OLDEST_ROW]);
  });

  test('heads each month with its year', async () => {
    await renderRecords();

    expectHeading('December 2025');
  });

  test('renders only the first rows of a long list', async () => {
    await renderRecords(buildAppData({ expenses: createRange(0, 200).map(() => ({})) }));

    expect(listRows().length).toBeLessThan(20);
  });

  test('says how to start when there are no records', async () => {
    await renderRecords(buildAppData());

    expectHeading('No records yet');
  });
});

describe('search', () => {
  test('shows the matches and their totals', async () => {
    await renderRecords();

    await fillFields({ Search: 'ｺﾘ' });

    expect(listRows()).toEqual([NEWEST_ROW, EXPENSE_ROW]);
    expectLabels('1 treatment, 5,000 yen', '1 expense, minus 8,800 yen');
  });

  test('finds an amount that is half typed', async () => {
    await renderRecords();

    await fillFields({ Search: '88' });

    expect(listRows()).toEqual([EXPENSE_ROW]);
  });

  test('keeps a row mounted while the query changes', async () => {
    await renderRecords();
    const row = screen.getByLabelText(NEWEST_ROW);

    await fillFields({ Search: '肩' });

    expect(row).toBeOnTheScreen();
  });

  test('names a query that has no match', async () => {
    await renderRecords();

    await fillFields({ Search: 'タオル' });

    expectHeading('Nothing found for “タオル”');
  });

  test('shows every record again after Clear search', async () => {
    await renderRecords();
    await fillFields({ Search: 'タオル' });

    await pressButtons('Clear search');

    expect(listRows()).toHaveLength(3);
  });

  test('does not write the query back to the input', async () => {
    await renderRecords();

    await fillFields({ Search: 'かた' });

    expect(screen.getByLabelText('Search')).not.toHaveProp('value');
  });
});

describe('filters', () => {
  test.each([
    ['Period', 'All of 2026', [NEWEST_ROW, EXPENSE_ROW]],
    ['Period', 'September 2026', [EXPENSE_ROW]],
    ['Kind', 'Treatments', [NEWEST_ROW, OLDEST_ROW]],
    ['Kind', 'Training', [EXPENSE_ROW]],
  ])('filters by %s: %s', async (chipLabel, choiceLabel, expectedRows) => {
    await renderRecords();

    await pickFilter(chipLabel, choiceLabel);

    expect(listRows()).toEqual(expectedRows);
  });

  test('filters by workplace', async () => {
    await renderRecords(appendWorkplace(buildAppData(RECORDS), { expenses: [{}] }));

    await pickWorkplace('ほぐし処 みどり');

    expect(listRows()).toEqual(['Friday, 23 October, Transport, minus 1,000 yen']);
  });

  test('has chips for period, workplace and kind, in that order', async () => {
    await renderRecords(appendWorkplace(buildAppData()));

    expect(listLabels(/^(Period|Workplace|Kind), /)).toEqual([
      'Period, Any time',
      'Workplace, All workplaces',
      'Kind, Any kind',
    ]);
  });

  test('offers no workplace filter for one workplace', async () => {
    await renderRecords();

    expectNoLabel(/^Workplace, /);
  });

  test('keeps the query after Clear filters', async () => {
    await renderRecords();
    await pickFilter('Kind', 'Payouts');
    await fillFields({ Search: '講習' });

    await pressButtons('Clear filters');

    expect(listRows()).toEqual([EXPENSE_ROW]);
  });
});

describe('with amounts hidden', () => {
  const appData = buildAppData({ expenses: [{ amountYen: 8000, businessUsePct: 40 }] });

  test('shows no amount', async () => {
    await renderRecords(appData, { areAmountsHidden: true });

    expect(listRows()).toEqual(['Friday, 23 October, Transport, 40% of ¥••••, hidden']);
    expectNoText(/¥\d/);
  });

  test('does not search amounts, and says so', async () => {
    await renderRecords(appData, { areAmountsHidden: true });

    await fillFields({ Search: '8000' });

    expectText(/Amounts are not searched while they are hidden/);
  });
});
