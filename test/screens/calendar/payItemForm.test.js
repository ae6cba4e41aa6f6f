import { screen } from '@testing-library/react-native';

import { buildAppData } from '../../builders';
import {
  expectLabels,
  expectNoLabel,
  expectNoText,
  expectText,
  fillFields,
  openDay,
  pressButtons,
  renderApp,
  selectRadio,
} from '../support';

const WORKPLACE = { withholdingOn: true };
const LIMIT_MESSAGE = 'Tax withheld cannot be more than the amount.';

function expectWithholdingText(text) {
  expect(screen.getByLabelText('Tax withheld')).toHaveDisplayValue(text);
}

describe('a new pay item', () => {
  beforeEach(async () => {
    await renderApp({ appData: buildAppData({ workplace: WORKPLACE }) });
    await openDay();
    await pressButtons('Add other pay or a salon charge');
  });

  test('suggests the tax withheld from the workplace’s terms', async () => {
    await fillFields({ Amount: '10000' });

    expectWithholdingText('1,021');
  });

  test('raises take-home by other pay less its tax', async () => {
    await fillFields({ Amount: '10000' });
    await pressButtons('Save');

    expectLabels('Take-home, 8,979 yen');
  });

  test.each(['500', ''])('keeps tax edited to %j when the amount is retyped', async (text) => {
    await fillFields({ Amount: '10000', 'Tax withheld': text });

    await fillFields({ Amount: '' });
    await fillFields({ Amount: '20000' });

    expectWithholdingText(text);
  });

  test('refuses tax above the amount', async () => {
    await fillFields({ Amount: '10000', 'Tax withheld': '10001' });
    await pressButtons('Save');

    expectText(LIMIT_MESSAGE);
  });

  test('loses that error when the amount is raised', async () => {
    await fillFields({ Amount: '1000', 'Tax withheld': '1021' });

    await fillFields({ Amount: '10000' });

    expectNoText(LIMIT_MESSAGE);
  });

  test('lowers take-home by a salon charge, whatever tax was typed before', async () => {
    await fillFields({ Amount: '3000', 'Tax withheld': 'abc' });

    await selectRadio(/^Salon charge/);
    await pressButtons('Save');

    expectLabels('Take-home, minus 3,000 yen');
  });
});

describe('logged other pay', () => {
  async function openOtherPay(withholdingYen) {
    const appData = buildAppData({ workplace: WORKPLACE, payItems: [{ withholdingYen }] });
    await renderApp({ appData });
    await openDay();
    await pressButtons(/^Other pay, /);
  }

  test('recalculates tax that was the suggested one', async () => {
    await openOtherPay(1021);

    await fillFields({ Amount: '20000' });

    expectWithholdingText('2,042');
  });

  test('keeps tax that was edited', async () => {
    await openOtherPay(500);

    await fillFields({ Amount: '20000' });

    expectWithholdingText('500');
  });

  test('is deleted after confirmation', async () => {
    await openOtherPay(0);

    await pressButtons('Delete other pay', 'Delete');

    expectNoLabel(/^Other pay, /);
  });

  test('returns when the deletion is undone', async () => {
    await openOtherPay(0);

    await pressButtons('Delete other pay', 'Delete', 'Undo');

    expectLabels('Take-home, 10,000 yen');
  });
});
