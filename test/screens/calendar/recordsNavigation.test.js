import { buildAppData } from '../../builders';
import {
  expectHeading,
  expectLabels,
  fillFields,
  listLabels,
  pressButtons,
  renderApp,
  selectRadio,
} from '../support';

describe('from a row', () => {
  async function renderSearch(query) {
    const appData = buildAppData({
      treatments: [{ note: '肩こり' }, { date: '2026-10-22' }],
      expenses: [{ memo: 'Taxi' }],
      payItems: [{ memo: '皆勤手当' }],
      attendances: [{ date: '2026-10-21' }],
      payouts: [{ period: '2026-10', receivedYen: 20000 }],
    });
    await renderApp({ appData });
    await pressButtons('Search records');
    await fillFields({ Search: query });
  }

  test('a saved treatment returns to the same search and filter', async () => {
    await renderSearch('肩こり');
    await pressButtons(/^Kind, /);
    await selectRadio('Treatments');

    await pressButtons(/Standard 60/);
    await selectRadio('Regular');
    await pressButtons('Save');

    expectLabels('Kind, Treatments', '1 treatment, 7,000 yen');
  });

  test.each([
    ['expense', 'Taxi', '1 expense, minus 2,300 yen'],
    ['pay item', '皆勤手当', '1 other pay item, 2,300 yen'],
  ])('a saved %s returns to the list', async (_, memo, expectedTotal) => {
    await renderSearch(memo);

    await pressButtons(new RegExp(memo));
    await fillFields({ Amount: '2300' });
    await pressButtons('Save');

    expectLabels(expectedTotal);
  });

  test('a deleted record leaves the list', async () => {
    await renderSearch('Taxi');

    await pressButtons(/Taxi/, 'Delete expense', 'Delete');

    expectHeading('Nothing found for “Taxi”');
  });

  test('Undo returns a deleted record to the list', async () => {
    await renderSearch('Taxi');
    await pressButtons(/Taxi/, 'Delete expense', 'Delete');

    await pressButtons('Undo');

    expect(listLabels(/Taxi/)).toEqual(['Friday, 23 October, Transport, Taxi, minus 1,000 yen']);
  });

  test('a payout opens its check', async () => {
    await renderSearch('payout');

    await pressButtons(/Payout, Received/);

    expectHeading('Payout check');
  });

  test('a shift opens its day', async () => {
    await renderSearch('shift');

    await pressButtons(/Shift, Worked/);

    expectHeading(/21 October/);
  });
});
