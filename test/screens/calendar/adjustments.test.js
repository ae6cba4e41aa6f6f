import { screen } from '@testing-library/react-native';

import { buildAppData } from '../../builders';
import {
  expectLabels,
  expectNoText,
  expectText,
  fillFields,
  getRadio,
  openDay,
  pressButtons,
  renderApp,
  selectRadio,
} from '../support';

const DISCOUNT_MESSAGE = 'A discount cannot be more than the course price.';
const PENALTY_MESSAGE = 'A penalty cannot be more than the commission.';

describe('under "More" in a new treatment', () => {
  beforeEach(async () => {
    const courses = [{}, { name: 'Long 90', minutes: 90, priceYen: 15000 }];
    await renderApp({ appData: buildAppData({ courses }) });
    await pressButtons('Add treatment', /^More/);
  });

  async function enterPenalty(text) {
    await selectRadio('Penalty');
    await fillFields({ 'Adjustment amount': text });
  }

  test('a bonus raises the commission and not the sales', async () => {
    await fillFields({ 'Adjustment amount': '800' });
    await pressButtons('Save');

    expectLabels('Commission, 5,800 yen', 'Sales, 10,000 yen');
  });

  test('a penalty may take the whole commission', async () => {
    await enterPenalty('5000');
    await pressButtons('Save');

    expectLabels('Sales, 10,000 yen', 'Commission, 0 yen');
  });

  test('a penalty above the commission is refused', async () => {
    await enterPenalty('5001');
    await pressButtons('Save');

    expectText(PENALTY_MESSAGE);
  });

  test('the penalty error clears when the adjustment becomes a bonus', async () => {
    await enterPenalty('5001');

    await selectRadio('Bonus');

    expectNoText(PENALTY_MESSAGE);
  });

  test('a discount may be the whole course price', async () => {
    await fillFields({ Discount: '10000' });
    await pressButtons('Save');

    expectLabels('Sales, 0 yen', 'Commission, 0 yen');
  });

  test('a discount above the course price is refused', async () => {
    await fillFields({ Discount: '10001' });
    await pressButtons('Save');

    expectText(DISCOUNT_MESSAGE);
  });

  test('the discount error clears when a course with a higher price is chosen', async () => {
    await fillFields({ Discount: '10001' });

    await selectRadio(/^Long 90/);

    expectNoText(DISCOUNT_MESSAGE);
  });
});

test('a logged penalty is shown without a tap on "More"', async () => {
  await renderApp({ appData: buildAppData({ treatments: [{ adjustmentYen: -1000 }] }) });
  await openDay();

  await pressButtons(/^12:00, /);

  expect(getRadio('Penalty')).toBeChecked();
  expect(screen.getByLabelText('Adjustment amount')).toHaveDisplayValue('1,000');
});
