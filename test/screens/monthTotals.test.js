import { screen } from '@testing-library/react-native';

import { appendWorkplace, buildAppData } from '../builders';
import {
  expectLabels,
  expectNoText,
  expectText,
  fillFields,
  listLabels,
  loadStoredAppData,
  openYearReport,
  pressButtons,
  renderApp,
  selectRadio,
} from './support';

const FORM_BUTTON = /^Months before Tedori/;
const EXCESS_MESSAGE = 'January tax withheld: It cannot be more than the income.';

async function renderForm(appData = buildAppData(), options) {
  const services = await renderApp({ appData, ...options });
  await openYearReport();
  await pressButtons(/^Tax summary/, FORM_BUTTON);
  return services;
}

async function saveFields(textByLabel) {
  await fillFields(textByLabel);
  await pressButtons('Save');
}

test('someone who installs the app in February can enter last year', async () => {
  const now = new Date(2027, 1, 10, 12);
  await renderApp({ appData: buildAppData({ now }), now });
  await openYearReport();
  await pressButtons(/^Tax summary/, /^Year, /);
  await selectRadio('2026');
  await pressButtons(FORM_BUTTON);

  await saveFields({
    'January income': '３００，０００',
    'January tax withheld': '30630',
    'December income': '250000',
  });

  expect(listLabels(/^Salon Hinoki/)).toEqual([
    'Salon Hinoki, 550,000 yen',
    'Salon Hinoki, 30,630 yen',
  ]);
});

describe('after a total was saved beside a bonus', () => {
  beforeEach(async () => {
    await renderForm(buildAppData({ payItems: [{ date: '2026-01-31', amountYen: 10000 }] }));
    await saveFields({ 'January income': '300000' });
  });

  test('the form shows the total apart from the bonus', async () => {
    await pressButtons(FORM_BUTTON);

    expect(screen.getByLabelText('January income')).toHaveDisplayValue('300,000');
    expectText('Adds to the ¥10,000 already logged');
  });

  test('a correction replaces the total', async () => {
    await pressButtons(FORM_BUTTON);

    await saveFields({ 'January income': '280000' });

    expectLabels('January, 290,000 yen');
  });

  test('clearing the total keeps the bonus', async () => {
    await pressButtons(FORM_BUTTON);

    await saveFields({ 'January income': '' });

    expectLabels('January, 10,000 yen');
  });

  test('Undo removes the total', async () => {
    await pressButtons('Undo');

    expectLabels('January, 10,000 yen');
  });
});

test('with two workplaces, the totals go to the one that was picked', async () => {
  await renderForm(appendWorkplace(buildAppData()));
  await selectRadio(/^ほぐし処 みどり/);

  await saveFields({ 'March income': '80000' });

  expectLabels('ほぐし処 みどり, 80,000 yen');
});

test.each([1, 2])('more tax than income is refused at a font scale of %i', async (fontScale) => {
  const services = await renderForm(buildAppData(), { fontScale });

  await saveFields({ 'January tax withheld': '5000' });

  expectText(EXCESS_MESSAGE);
  expect((await loadStoredAppData(services)).payItems).toEqual([]);
});

test('entering the income clears the error of its tax withheld', async () => {
  await renderForm();

  await fillFields({ 'January tax withheld': '5000', 'January income': '50000' });

  expectNoText(EXCESS_MESSAGE);
});

test('an income that is no number gets only its own message', async () => {
  await renderForm();

  await saveFields({ 'January income': '30万', 'January tax withheld': '5000' });

  expectText('January income: Use digits only, like 12000.');
  expectNoText(EXCESS_MESSAGE);
});
