import { appendWorkplace, buildAppData } from '../../builders';
import {
  deleteWorkplace,
  expectHeading,
  expectLabels,
  expectNoLabel,
  expectText,
  fillFields,
  getRadio,
  listLabels,
  listTreatmentLabels,
  loadStoredAppData,
  openDay,
  openSetting,
  openTab,
  pickWorkplace,
  pressButtons,
  renderApp,
  restartApp,
  selectRadio,
} from '../support';

const SECOND_NAME = 'ほぐし処 みどり';

/** October's take-home is ¥9,000 at Salon Hinoki and ¥1,600 at the second workplace. */
function buildTwoWorkplaces() {
  const appData = buildAppData({ treatments: [{}, { startTime: '15:00' }], expenses: [{}] });
  return appendWorkplace(appData, {
    workplace: { rateFreePct: 40 },
    courses: [{ name: 'Body 60', priceYen: 4000 }],
    treatments: [{ date: '2026-10-05' }],
  });
}

describe('adding and switching', () => {
  test('the switcher changes the calendar, and is remembered', async () => {
    const services = await renderApp({ appData: buildTwoWorkplaces() });

    await pickWorkplace(SECOND_NAME);
    expectLabels('October take-home, 1,600 yen');

    await restartApp(services);
    expectLabels(`Workplace, ${SECOND_NAME}`);
  });

  test('the switcher adds a workplace, whose rates the calendar then offers', async () => {
    await renderApp({ appData: buildAppData({ treatments: [{}] }) });

    await pressButtons(/^Workplace, /, 'Add workplace');
    await fillFields({ 'Workplace name': 'Lavender' });
    await pressButtons('Add workplace');

    expectLabels('Check these rates against your salon’s, Lavender · Share of sales · 50–60%');
  });

  test('Settings adds a workplace from a template', async () => {
    await renderApp({ appData: buildAppData() });
    await openTab('Settings');

    await pressButtons('Add workplace');
    await selectRadio(/^Aroma/);
    await fillFields({ 'Workplace name': 'Lavender' });
    await pressButtons('Add workplace');

    expectLabels('Lavender, Active, Share of sales · 45–50%');
  });

  test('a rename is saved without a question about rates', async () => {
    await renderApp({ appData: buildTwoWorkplaces() });
    await openSetting('Salon Hinoki');

    await fillFields({ 'Workplace name': 'サロン檜' });
    await pressButtons('Save changes');

    expectLabels('サロン檜, Active, Share of sales · 50–70%');
  });
});

describe('after the active workplace is archived', () => {
  beforeEach(async () => {
    await renderApp({ appData: buildTwoWorkplaces() });
    await openSetting('Salon Hinoki');
    await pressButtons(/^Archive workplace/, 'Back');
  });

  test('the calendar shows the other one', async () => {
    await openTab('Calendar');

    expectLabels(`Workplace, ${SECOND_NAME}`, 'October take-home, 1,600 yen');
  });

  test('the switcher omits it', async () => {
    await openTab('Calendar');
    await pressButtons(/^Workplace, /);

    expect(listLabels(/Share of sales/)).toEqual([`${SECOND_NAME}, Share of sales · 40–70%`]);
  });

  test('it can be unarchived with its records', async () => {
    await pressButtons(/^Salon Hinoki, Archived/, /^Unarchive workplace/, 'Back');

    await openTab('Calendar');
    await pickWorkplace('Salon Hinoki');
    expectLabels('October take-home, 9,000 yen');
  });

  test('unarchiving it does not claim that the calendar shows it', async () => {
    await pressButtons(/^Salon Hinoki, Archived/, /^Unarchive workplace/);

    expectText('Salon Hinoki unarchived');
  });

  test('the other one can be neither archived nor deleted, and the screen says why', async () => {
    await openSetting(SECOND_NAME);

    expectText(/only workplace in use, so it cannot be archived or deleted/);
    expectNoLabel(/^(Archive|Delete) workplace/);
  });
});

describe('deleting', () => {
  test('counts the records that go with the workplace', async () => {
    await renderApp({ appData: buildTwoWorkplaces() });
    await openSetting('Salon Hinoki');

    await pressButtons(/^Delete workplace/);

    expectText(/Its 2 treatments and 1 expense will be deleted/);
  });

  test('also counts other pay and salon charges', async () => {
    const appData = buildAppData({ payItems: [{}, { kind: 'salonCharge' }] });
    await renderApp({ appData: appendWorkplace(appData) });
    await openSetting('Salon Hinoki');

    await pressButtons(/^Delete workplace/);

    expectText(/and 2 records of other pay or salon charges will be deleted/);
  });

  test('is refused when another name is typed', async () => {
    const services = await renderApp({ appData: buildTwoWorkplaces() });
    await openSetting('Salon Hinoki');
    await pressButtons(/^Delete workplace/);

    await fillFields({ 'Type “Salon Hinoki” to confirm': 'Salon' });
    await pressButtons('Delete');

    expectText('That does not match.');
    expect((await loadStoredAppData(services)).workplaces).toHaveLength(2);
  });

  test('does not ask about unsaved edits of the deleted workplace', async () => {
    await renderApp({ appData: buildTwoWorkplaces() });
    await openSetting('Salon Hinoki');
    await fillFields({ 'Walk-in': '55' });

    await pressButtons(/^Delete workplace/);
    await fillFields({ 'Type “Salon Hinoki” to confirm': 'Salon Hinoki' });
    await pressButtons('Delete');

    expectHeading('Settings');
  });

  test('moves a report of that workplace to the remaining one', async () => {
    await renderApp({ appData: buildTwoWorkplaces() });
    await openTab('Reports');
    await pickWorkplace('Salon Hinoki');

    await deleteWorkplace('Salon Hinoki');

    await openTab('Reports');
    expectLabels(`Workplace, ${SECOND_NAME}`, 'Take-home, 1,600 yen');
  });
});

describe('moving a record', () => {
  beforeEach(async () => {
    await renderApp({ appData: buildTwoWorkplaces() });
    await pickWorkplace('Salon Hinoki');
    await openDay();
  });

  test('a treatment takes the rate of the other workplace', async () => {
    await pressButtons(/^15:00, /);

    await pickWorkplace(SECOND_NAME);
    await selectRadio(/^Body 60/);
    await pressButtons('Save');

    expect(listTreatmentLabels()).toEqual(['15:00, Body 60, Walk-in, 1,600 yen']);
    await pressButtons('Back');
    await pickWorkplace('Salon Hinoki');
    expectLabels('October take-home, 4,000 yen');
  });

  test('a treatment that is moved back has its own course again', async () => {
    await pressButtons(/^15:00, /);

    await pickWorkplace(SECOND_NAME);
    await pickWorkplace('Salon Hinoki');

    expect(getRadio(/^Standard 60/)).toBeChecked();
  });

  test('an expense leaves one workplace and enters the other', async () => {
    await pressButtons(/^Transport, /);

    await pickWorkplace(SECOND_NAME);
    await pressButtons('Save');

    expectLabels('Take-home, minus 1,000 yen');
    await pressButtons('Back');
    await pickWorkplace('Salon Hinoki');
    expectLabels('October take-home, 10,000 yen');
  });
});
