import { act, screen } from '@testing-library/react-native';

import { buildAppData } from '../builders';
import {
  expectLabels,
  logTreatment,
  openDay,
  openTab,
  pickBackupFile,
  pressButtons,
  renderApp,
  resumeAppAt,
} from './support';

const OLD_FIGURE = 'October take-home, 5,000 yen';
const NEW_FIGURE = 'October take-home, 10,000 yen';

/** The calendar and Reports each show the month's take-home once. */
function countMountedFigures(label) {
  return screen.queryAllByLabelText(label, { includeHiddenElements: true }).length;
}

/** iOS tells the screen underneath that it will appear when the swipe starts, and focuses it later. */
function startBackSwipe() {
  const [tabsScreen] = screen.UNSAFE_root.findAll(({ props }) => props.onWillAppear);
  return act(async () => tabsScreen.props.onWillAppear());
}

let services;

beforeEach(async () => {
  services = await renderApp({ appData: buildAppData({ treatments: [{}] }) });
  await openTab('Reports');
  await openTab('Calendar');
  await openDay();
  await logTreatment();
});

test('an edit renders neither of the tabs underneath', () => {
  expect(countMountedFigures(OLD_FIGURE)).toBe(2);
});

test('a back swipe updates only the tab that it uncovers', async () => {
  await startBackSwipe();

  expect(countMountedFigures(NEW_FIGURE)).toBe(1);
});

test('going back shows the edit', async () => {
  await pressButtons('Back');

  expectLabels(NEW_FIGURE);
});

test('another tab shows the edit once it is opened', async () => {
  await pressButtons('Back');

  await openTab('Reports');

  expectLabels(NEW_FIGURE);
});

test('a tab that showed an edit shows its Undo', async () => {
  await pressButtons(/^Add Standard 60/, 'Back');
  await openTab('Reports');
  await pressButtons('Undo');

  await openTab('Calendar');

  expectLabels(NEW_FIGURE);
});

test.each(['Calendar', 'Reports'])('%s shows a restore of other workplaces', async (tabName) => {
  const backup = buildAppData({ workplace: { name: 'Lavender' }, treatments: [{}, {}, {}] });
  await pressButtons('Back');
  await pickBackupFile(services, JSON.stringify(backup));
  await pressButtons('Restore');

  await openTab(tabName);

  expectLabels('Workplace, Lavender', 'October take-home, 15,000 yen');
});

test('hiding amounts reaches the tabs underneath at once', async () => {
  await pressButtons('Hide amounts');

  expect(countMountedFigures('October take-home, hidden')).toBe(2);
});

test('a month that starts while the calendar is hidden shows on going back', async () => {
  await resumeAppAt(services, new Date(2026, 10, 1, 9));

  await pressButtons('Back');

  expectLabels('November take-home, 0 yen');
});
