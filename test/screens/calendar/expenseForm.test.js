import { fireEvent, screen } from '@testing-library/react-native';

import { buildAppData } from '../../builders';
import {
  advanceTime,
  expectHeading,
  expectLabels,
  expectNoText,
  expectText,
  fillFields,
  listLabels,
  openDay,
  pickDate,
  pressButtonTwice,
  pressButtons,
  renderApp,
  selectRadio,
} from '../support';

describe('a new expense', () => {
  beforeEach(async () => {
    await renderApp({
      appData: buildAppData({ workplace: { withholdingOn: true }, treatments: [{}] }),
    });
    await openDay();
    await pressButtons('Add expense');
  });

  test('is listed with its category and memo', async () => {
    await fillFields({ Amount: '1200', Memo: 'オイル' });
    await selectRadio('Supplies');
    await pressButtons('Save');

    expectLabels('Supplies, オイル, minus 1,200 yen');
  });

  test('lowers the day’s take-home', async () => {
    await fillFields({ Amount: '1200' });
    await pressButtons('Save');

    expectLabels('Take-home, 3,290 yen');
  });

  test('is stored once when Save is tapped twice', async () => {
    await fillFields({ Amount: '500' });

    await pressButtonTwice('Save');

    expect(listLabels(/^Transport/)).toEqual(['Transport, minus 500 yen']);
  });

  test('asks before a typed amount is discarded', async () => {
    await fillFields({ Amount: '500' });

    await pressButtons('Close');

    expectHeading('Discard your changes?');
  });

  test.each(['１２，０００', '12,000', '¥12,000', '￥１２０００', '12000円', ' 12000 '])(
    'reads the amount %j as 12000',
    async (text) => {
      await fillFields({ Amount: text });
      await pressButtons('Save');

      expectLabels('Transport, minus 12,000 yen');
    },
  );

  test.each([
    ['12.5', 'Yen amounts have no decimals.'],
    ['1e3', 'Use digits only, like 12000.'],
    ['0x10', 'Use digits only, like 12000.'],
    ['abc', 'Use digits only, like 12000.'],
    ['-5', 'Enter an amount from 1 to 9,999,999.'],
    ['0', 'Enter an amount from 1 to 9,999,999.'],
    ['10000000', 'Enter an amount from 1 to 9,999,999.'],
    ['', 'Enter an amount.'],
  ])('refuses the amount %j with its cause', async (text, expectedMessage) => {
    await fillFields({ Amount: text });
    await pressButtons('Save');

    expectText(expectedMessage);
  });

  test('leaves the amount as it was typed', async () => {
    await fillFields({ Amount: '１２，０００' });

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('１２，０００');
  });

  test('groups the amount’s digits after it is left', async () => {
    await fillFields({ Amount: '12000' });

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12,000');
  });

  test('shows the amount as it was typed when it is focused again', async () => {
    await fillFields({ Amount: '12000' });

    fireEvent(screen.getByLabelText('Amount'), 'focus');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12000');
  });

  test('clears an error as soon as the text changes', async () => {
    await fillFields({ Amount: 'abc' });

    fireEvent.changeText(screen.getByLabelText('Amount'), '5');
    await advanceTime();

    expectNoText('Use digits only, like 12000.');
  });

  test('shows no error when the untouched amount loses focus', async () => {
    fireEvent(screen.getByLabelText('Amount'), 'blur');
    await advanceTime();

    expectNoText('Enter an amount.');
  });

  test('can be saved after a refused Save', async () => {
    await pressButtons('Save');

    await fillFields({ Amount: '500' });
    await pressButtons('Save');

    expectLabels('Transport, minus 500 yen');
  });

  test('does not limit the memo while it is being composed', async () => {
    const memoInput = screen.getByLabelText('Memo');

    fireEvent.changeText(memoInput, 'あ'.repeat(201));
    await advanceTime();

    expect(memoInput).not.toHaveProp('maxLength');
    expect(memoInput).toHaveDisplayValue('あ'.repeat(201));
    expectNoText('Use 200 characters or fewer.');
  });

  test('checks the length of the memo on blur', async () => {
    await fillFields({ Memo: 'あ'.repeat(201) });

    expectText('Use 200 characters or fewer.');
  });
});

describe('a logged expense', () => {
  const ROW_LABEL = 'Transport, minus 1,000 yen';

  beforeEach(async () => {
    await renderApp({ appData: buildAppData({ expenses: [{}] }) });
    await openDay();
    await pressButtons(ROW_LABEL);
  });

  test('takes another amount', async () => {
    await fillFields({ Amount: '640' });
    await pressButtons('Save');

    expect(listLabels(/^Transport/)).toEqual(['Transport, minus 640 yen']);
  });

  test('opens Day detail of its new date', async () => {
    await pickDate('Tuesday 20 October');
    await pressButtons('Save');

    expectHeading('Tuesday, 20 October');
    expectLabels(ROW_LABEL);
  });

  test('is deleted after confirmation', async () => {
    await pressButtons('Delete expense', 'Delete');

    expect(listLabels(/^Transport/)).toEqual([]);
  });

  test('stays when the deletion is cancelled', async () => {
    await pressButtons('Delete expense', 'Cancel', 'Close');

    expectLabels(ROW_LABEL);
  });

  test('returns when the deletion is undone', async () => {
    await pressButtons('Delete expense', 'Delete', 'Undo');

    expectLabels(ROW_LABEL);
  });
});
