import { appendWorkplace, buildAppData } from '../../builders';
import {
  expectLabels,
  fillFields,
  listTreatmentLabels,
  openDay,
  pickWorkplace,
  pressButtons,
  renderApp,
  selectRadio,
} from '../support';

test('the calendar shows the month that a treatment was saved into', async () => {
  await renderApp({ appData: buildAppData() });
  await pressButtons('Add treatment', /^Date, /, 'Previous month');
  await selectRadio('Tuesday 15 September');

  await pressButtons('Save', 'Back');

  expectLabels('Tuesday 15 September, take-home 5,000 yen');
});

test('the calendar shows the workplace that an expense was saved into', async () => {
  await renderApp({
    appData: appendWorkplace(buildAppData()),
    preferences: { shouldShowAllWorkplaces: false },
  });
  await openDay();
  await pressButtons('Add expense');
  await fillFields({ Amount: '500' });
  await pickWorkplace('ほぐし処 みどり');

  await pressButtons('Save', 'Back');

  expectLabels('Workplace, ほぐし処 みどり', 'October take-home, minus 500 yen');
});

test('under "All workplaces", Save opens the day with every workplace’s records', async () => {
  await renderApp({ appData: appendWorkplace(buildAppData({ treatments: [{}] })) });
  await pressButtons('Add treatment');
  await pickWorkplace('ほぐし処 みどり');

  await pressButtons('Save');

  expect(listTreatmentLabels()).toHaveLength(2);
});
