import { buildAppData, changePaySettings } from '../builders';
import {
  expectLabels,
  expectNoLabel,
  listLabels,
  openTab,
  pressButtons,
  renderApp,
  selectRadio,
} from './support';

// Each treatment was logged at 50% of ¥10,000. The rate is now 60% and the price ¥20,000.
beforeEach(async () => {
  const appData = buildAppData({
    treatments: [{ date: '2026-09-05' }, { date: '2026-09-20' }, { date: '2026-10-05' }],
  });
  const courses = [{ ...appData.courses[0], priceYen: 20000 }];
  await renderApp({ appData: changePaySettings({ ...appData, courses }, { rateFreePct: 60 }) });
  await openTab('Reports');
  await pressButtons('Previous month', /^Recalculate, /);
});

test.each([
  ['Current rates', 'Recalculated, 12,000 yen'],
  ['Current prices', 'Recalculated, 20,000 yen'],
  ['Both', 'Recalculated, 24,000 yen'],
])('"%s" confirms with the take-home before and after', async (sourceTitle, expectedLabel) => {
  await selectRadio(new RegExp(`^${sourceTitle}, `));

  await pressButtons('Preview');

  expectLabels('September take-home, 10,000 yen', expectedLabel);
});

test('changes only the records from the chosen day', async () => {
  await pressButtons(/^From, /);
  await selectRadio('Sunday 20 September');

  await pressButtons('Preview', 'Recalculate');

  expectLabels('Take-home, 11,000 yen');
});

test('offers only the days of the month', async () => {
  await pressButtons(/^From, /);

  expect(listLabels(/\d September$/)).toHaveLength(30);
  expectNoLabel(/^(Previous|Next) month/);
});

test('leaves later months as they were', async () => {
  await pressButtons('Preview', 'Recalculate', 'Next month');

  expectLabels('October take-home, 5,000 yen');
});

test('changes nothing when it is cancelled', async () => {
  await pressButtons('Preview', 'Cancel', 'Close');

  expectLabels('Take-home, 10,000 yen');
});

test('can be undone', async () => {
  await pressButtons('Preview', 'Recalculate');
  expectLabels('Take-home, 12,000 yen');

  await pressButtons('Undo');

  expectLabels('Take-home, 10,000 yen');
});
