import { screen } from '@testing-library/react-native';

import { appendWorkplace, buildAppData } from '../../builders';
import {
  expectHeading,
  expectLabels,
  expectNoText,
  expectText,
  fillFields,
  listLabels,
  loadStoredAppData,
  logTreatment,
  openDay,
  openTab,
  openYearReport,
  pressButtons,
  renderApp,
  resumeAppAt,
  selectRadio,
} from '../support';

const FORM_BUTTON = /^Months before Tedori/;
const EXCESS_MESSAGE = 'January tax withheld: It cannot be more than the income.';
const PARTLY_LOGGED = buildAppData({ treatments: [{ date: '2026-09-20' }] });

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

describe('after a total was saved for a month with a treatment', () => {
  beforeEach(async () => {
    await renderForm(PARTLY_LOGGED);
    await saveFields({ 'September income': '300000' });
  });

  test('the treatment is not counted twice', () => {
    expectLabels('September, 300,000 yen');
  });

  test('the form shows the total and its logged part', async () => {
    await pressButtons(FORM_BUTTON);

    expect(screen.getByLabelText('September income')).toHaveDisplayValue('300,000');
    expectText('You logged ¥5,000 of it');
  });

  test('a correction replaces the total', async () => {
    await pressButtons(FORM_BUTTON);

    await saveFields({ 'September income': '280000' });

    expectLabels('September, 280,000 yen');
  });

  test('clearing the total keeps the treatment', async () => {
    await pressButtons(FORM_BUTTON);

    await saveFields({ 'September income': '' });

    expectLabels('September, 5,000 yen');
  });

  test('Undo removes the total', async () => {
    await pressButtons('Undo');

    expectLabels('September, 5,000 yen');
  });

  test('its row in Records opens the form', async () => {
    await pressButtons('September, 300,000 yen', /Pay before Tedori, 295,000 yen/);

    expectHeading('Months before Tedori');
  });

  describe('on the last day of that month', () => {
    beforeEach(async () => {
      await pressButtons('Back');
      await openTab('Calendar');
      await pressButtons('Previous month');
      await openDay('30 September');
    });

    test('a forgotten treatment comes out of the remainder', async () => {
      await logTreatment();

      expectLabels('Pay before Tedori, 290,000 yen');
    });

    test('its row opens the form', async () => {
      await pressButtons(/^Pay before Tedori/);

      expectHeading('Months before Tedori');
    });
  });
});

test.each([
  [
    { 'September income': '4000' },
    'September income: Enter the whole month, with what you logged.',
  ],
  [
    { 'September income': '5000', 'September tax withheld': '510' },
    'September tax withheld: It is too much for the income that you did not log.',
  ],
])('%j is refused beside ¥5,000 of logged income', async (textByLabel, expectedMessage) => {
  await renderForm(PARTLY_LOGGED);

  await saveFields(textByLabel);

  expectText(expectedMessage);
});

test('a workplace with a closing day is asked for calendar months', async () => {
  await renderForm(buildAppData({ workplace: { closingDay: 15 } }));

  expectText(/not to your closing day/);
});

test('the form saves after a month has ended while it was open', async () => {
  const services = await renderForm();
  await resumeAppAt(services, new Date(2026, 10, 1, 12));

  await saveFields({ 'January income': '300000' });

  expectLabels('January, 300,000 yen');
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
