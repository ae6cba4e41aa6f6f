import { screen } from '@testing-library/react-native';

import { buildAppData } from '../../builders';
import {
  expectLabels,
  expectNoText,
  expectText,
  fillFields,
  loadStoredAppData,
  openDay,
  pressButtons,
  renderApp,
  selectRadio,
  toggleCheckbox,
} from '../support';

async function openLoggedTreatment(workplace, treatment) {
  await renderApp({ appData: buildAppData({ workplace, treatments: [treatment] }) });
  await openDay();
  await pressButtons(/^12:00, /);
}

describe('the extension', () => {
  const WORKPLACE = { extensionPriceYen: 6000 };

  test('takes one tap on a chip', async () => {
    await openLoggedTreatment(WORKPLACE, {});

    await selectRadio('30 min');

    expectLabels('Customer pays, 16,000 yen', 'Commission, 8,000 yen');
  });

  test('is removed by "None"', async () => {
    await openLoggedTreatment(WORKPLACE, { extensionMinutes: 45 });

    await selectRadio('None');

    expectLabels('Commission, 5,000 yen');
  });

  test('takes typed minutes under "Other"', async () => {
    await openLoggedTreatment(WORKPLACE, {});

    await selectRadio('Other');
    await fillFields({ 'Extension minutes': '45' });

    expectLabels('Commission, 9,500 yen');
  });

  test('keeps its input open when the typed minutes equal a chip', async () => {
    await openLoggedTreatment(WORKPLACE, { extensionMinutes: 45 });

    await fillFields({ 'Extension minutes': '30' });

    expect(screen.getByLabelText('Extension minutes')).toHaveDisplayValue('30');
  });

  test('is refused over 600 minutes', async () => {
    await openLoggedTreatment(WORKPLACE, { extensionMinutes: 45 });

    await fillFields({ 'Extension minutes': '601' });
    await pressButtons('Save');

    expectText('Enter minutes from 0 to 600.');
  });
});

describe('a bill of ¥21,000 paid by both', () => {
  const LIMIT_MESSAGE = 'The card part cannot be more than what the customer pays.';
  let services;

  beforeEach(async () => {
    const fixedPayYen = { free: 13000, nominated: 13000, regular: 13000 };
    const appData = buildAppData({
      workplace: { payCycle: 'daily' },
      courses: [{ priceYen: 21000, fixedPayYen }],
      options: [{}],
    });
    services = await renderApp({ appData });
    await pressButtons('Add treatment');
    await selectRadio('Both');
  });

  test('says how much of it is cash', async () => {
    await fillFields({ 'Paid by card or QR': '18000' });

    expectText('The other ¥3,000 is cash.');
  });

  test('counts only its cash in the day’s settlement', async () => {
    await fillFields({ 'Paid by card or QR': '18000' });
    await pressButtons('Save');

    expectLabels('Cash from customers, 3,000 yen');
  });

  test('is refused without a card part', async () => {
    await pressButtons('Save');

    expectText('Enter an amount.');
  });

  test('is refused with a card part above the bill', async () => {
    await fillFields({ 'Paid by card or QR': '21001' });
    await pressButtons('Save');

    expectText(LIMIT_MESSAGE);
  });

  test('loses that error when an option raises the bill', async () => {
    await fillFields({ 'Paid by card or QR': '21001' });

    await toggleCheckbox('Hot stone');

    expectNoText(LIMIT_MESSAGE);
  });

  test('ignores a mistyped card part after a switch to cash', async () => {
    await fillFields({ 'Paid by card or QR': 'abc' });

    await selectRadio('Cash');
    await pressButtons('Save');

    const [treatment] = (await loadStoredAppData(services)).treatments;
    expect(treatment).not.toHaveProperty('cardSalesYen');
  });
});

test('a logged split bill shows its card part under monthly pay too', async () => {
  await openLoggedTreatment({}, { paymentMethod: 'split', cardSalesYen: 4000 });

  expect(screen.getByLabelText('Paid by card or QR')).toHaveDisplayValue('4,000');
});
