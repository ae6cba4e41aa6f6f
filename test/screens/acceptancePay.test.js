import { screen } from '@testing-library/react-native';

import { buildAppData, listTreatmentValues } from '../builders';
import { listTreatmentPay, saveDraft, saveDraftAndAnswer } from './settings/paySettings/support';
import {
  expectLabels,
  fillFields,
  listLabels,
  loadStoredAppData,
  logTreatment,
  openDay,
  openSetting,
  openTab,
  openYearReport,
  pressButtons,
  renderApp,
  renderWorkplaceEditor,
  selectRadio,
  startFreshInstall,
  toggleCheckbox,
  toggleSwitch,
} from './support';

/** Sets up a workplace with one ¥10,000 course of 60 minutes, and ends on its pay form. */
async function setUpWorkplace() {
  const services = await startFreshInstall(/^Custom/);
  await openSetting('Salon Hinoki');
  await selectRadio('Courses');
  await pressButtons(/^Standard 60, /);
  await fillFields({ Price: '10000' });
  await pressButtons('Save');
  await selectRadio('Pay');
  return services;
}

async function addOptionAndTypeNominationPay() {
  await selectRadio('Options');
  await pressButtons('Add option');
  await fillFields({ Name: 'Hot stone', Price: '1000', 'Your share': '50' });
  await pressButtons('Save');
  await selectRadio('Pay');
  await fillFields({ Nominated: '60', Fee: '2000', 'Your share': '100' });
}

async function logNominationWithOption() {
  await pressButtons('Add treatment');
  await selectRadio('Nominated');
  await toggleCheckbox(/^Hot stone/);
  await pressButtons('Save');
}

async function typeTier() {
  await pressButtons('Add a step');
  await fillFields({ 'Step 1 from': '3', 'Step 1 adds': '5' });
}

async function typeHourlyRate() {
  await selectRadio('Hourly');
  await fillFields({ 'Hourly rate': '3000' });
}

async function logExtendedWalkIn() {
  await pressButtons('Add treatment');
  await selectRadio('Walk-in');
  await selectRadio('30 min');
  await pressButtons('Save');
}

test('the first workplace opens the calendar and has its template’s courses', async () => {
  await startFreshInstall(/^Relaxation/);
  expect(screen.getByLabelText('Calendar')).toBeSelected();

  await pressButtons('Add treatment');

  expect(listLabels(/ min · /)).toEqual([
    'Body 30, 30 min · ¥2,400',
    'Body 60, 60 min · ¥3,980',
    'Body 90, 90 min · ¥5,980',
    'Body 120, 120 min · ¥7,960',
    'Foot 30, 30 min · ¥2,800',
  ]);
});

test('a walk-in at 50% of a ¥10,000 course pays ¥5,000', async () => {
  await setUpWorkplace();
  await fillFields({ 'Walk-in': '50' });
  await saveDraft();

  await logTreatment('Walk-in');

  expect(listTreatmentPay()).toEqual(['Standard 60, Walk-in, 5,000 yen']);
});

test('a nomination with its fee and an option pays ¥8,500', async () => {
  await setUpWorkplace();
  await addOptionAndTypeNominationPay();
  await saveDraft();

  await logNominationWithOption();

  expect(listTreatmentPay()).toEqual(['Standard 60, Nominated, Hot stone, 8,500 yen']);
});

test('the third nomination moves all three to 65%', async () => {
  const services = await setUpWorkplace();
  await fillFields({ Nominated: '60' });
  await typeTier();
  await saveDraft();
  await logTreatment('Nominated');
  await logTreatment('Nominated');
  expectLabels('Commission, 12,000 yen');

  await logTreatment('Nominated');

  expectLabels('Commission, 19,500 yen');
  expect(listTreatmentValues(await loadStoredAppData(services), 'appliedRatePct')).toEqual([
    65, 65, 65,
  ]);
});

test('¥3,000 an hour pays ¥4,500 for 60 minutes and a 30-minute extension', async () => {
  await setUpWorkplace();
  await typeHourlyRate();
  await saveDraft();

  await logExtendedWalkIn();

  expect(listTreatmentPay()).toEqual(['Standard 60, Walk-in, +30 min, 4,500 yen']);
});

test('a share, a fee, a step and hourly pay follow each other with every default answer', async () => {
  async function reopenWorkplace() {
    await pressButtons('Back');
    await openSetting('Salon Hinoki');
  }

  const services = await setUpWorkplace();
  await saveDraft();
  await logTreatment('Walk-in');
  expect(listTreatmentPay()).toEqual(['Standard 60, Walk-in, 5,000 yen']);

  await reopenWorkplace();
  await addOptionAndTypeNominationPay();
  await saveDraftAndAnswer();
  await logNominationWithOption();
  expect(listTreatmentPay()).toContain('Standard 60, Nominated, Hot stone, 8,500 yen');

  await reopenWorkplace();
  await typeTier();
  await saveDraft();
  await logTreatment('Nominated');
  await logTreatment('Nominated');
  expect(listTreatmentValues(await loadStoredAppData(services), 'appliedRatePct')).toEqual([
    55, 65, 65, 65,
  ]);

  await reopenWorkplace();
  await typeHourlyRate();
  await saveDraftAndAnswer();
  await logExtendedWalkIn();
  expect(listTreatmentPay()).toContain('Standard 60, Walk-in, +30 min, 4,500 yen');
});

test('withholding that is switched on last reaches the whole month with the default answer', async () => {
  await renderWorkplaceEditor({
    courses: [{ priceYen: 100000 }],
    treatments: [{ date: '2026-10-05' }, { date: '2026-10-20' }],
    expenses: [{ amountYen: 2000 }],
  });

  await toggleSwitch(/^Tax withheld/);
  await saveDraftAndAnswer();

  await openTab('Reports');
  expectLabels('October take-home, 87,790 yen');
});

test('the month report deducts withholding and expenses from commission', async () => {
  const appData = buildAppData({
    workplace: { withholdingOn: true, withholdingPct: 10.21 },
    courses: [{ priceYen: 100000 }],
    treatments: [{ date: '2026-10-05' }, { date: '2026-10-20' }],
    expenses: [{ amountYen: 2000 }],
  });
  await renderApp({ appData });

  await openTab('Reports');

  expectLabels('Commission, 100,000 yen', 'Take-home, 87,790 yen');
});

test('changing a walk-in to a regular updates the commission, the day and the month', async () => {
  await renderApp({ appData: buildAppData({ treatments: [{ date: '2026-10-05' }, {}] }) });
  await openDay();

  await pressButtons(/^12:00, /);
  await selectRadio('Regular');
  await pressButtons('Save');

  expectLabels('12:00, Standard 60, Regular, 7,000 yen', 'Take-home, 7,000 yen');
  await pressButtons('Back');
  expectLabels('Friday 23 October, take-home 7,000 yen', 'October take-home, 12,000 yen');
});

test('the year view charts three months and totals them', async () => {
  const treatments = [
    { date: '2026-03-10' },
    { date: '2026-06-10', customerType: 'nominated' },
    { date: '2026-10-10', customerType: 'regular' },
  ];
  await renderApp({ appData: buildAppData({ treatments }) });

  await openYearReport();

  const [chartLabel] = listLabels(/^Take-home by month/);
  expect(chartLabel.match(/\w+, [1-9][\d,]* yen/g)).toEqual([
    'Mar, 5,000 yen',
    'Jun, 6,000 yen',
    'Oct, 7,000 yen',
  ]);
  expectLabels('Gross sales, 30,000 yen', 'Take-home, 18,000 yen');
});
