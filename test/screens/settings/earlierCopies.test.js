import { buildAppData } from '../../builders';
import {
  expectNoText,
  expectText,
  loadStoredAppData,
  logTreatment,
  openSetting,
  openTab,
  pickBackupFile,
  pressButtons,
  renderApp,
  restartApp,
  resumeAppAt,
} from '../support';

const PHONE_DATA = buildAppData({ treatments: [{}, {}], expenses: [{}] });
const BACKUP_DATA = buildAppData({
  workplace: { name: 'Lavender' },
  treatments: [{ date: '2026-10-05' }],
});
const BACKUP_TEXT = JSON.stringify(BACKUP_DATA);

const UNDO_TITLE = 'Undo last restore';
let services;

beforeEach(async () => {
  services = await renderApp({ appData: PHONE_DATA });
  await pickBackupFile(services, BACKUP_TEXT);
  await pressButtons('Restore');
});

test('confirms with both sides', async () => {
  await openSetting(UNDO_TITLE);

  expectText(/^1 treatment · 0 expenses/);
  expectText(/^2 treatments · 1 expense/);
});

test('says what was logged since the restore', async () => {
  services.clock.setNow(new Date(2026, 9, 23, 22, 0));
  await openTab('Calendar');
  await logTreatment();
  await pressButtons('Back');

  await openSetting(UNDO_TITLE);

  expectText('2 treatments Logged since that restore: 1 treatment');
});

test('"Earlier copies" restores the replaced data', async () => {
  await openSetting('Earlier copies');

  await pressButtons(/^23 Oct 2026, 21:40, 2 treatments · 1 expense/, 'Restore');

  expect(await loadStoredAppData(services)).toEqual(PHONE_DATA);
});

test('"Earlier copies" deletes the replaced data', async () => {
  await openSetting('Earlier copies');

  await pressButtons(/^Delete copy/, 'Delete');

  expectText('No earlier copies on this phone.');
});

test('brings back the replaced data after a restart on the seventh day', async () => {
  services.clock.setNow(new Date(2026, 9, 30, 21, 39));
  await restartApp(services);

  await openSetting(UNDO_TITLE);
  await pressButtons('Restore');

  expect(await loadStoredAppData(services)).toEqual(PHONE_DATA);
});

test('is no longer offered after 7 days', async () => {
  expectText(UNDO_TITLE);

  await resumeAppAt(services, new Date(2026, 9, 30, 21, 41));

  expectNoText(UNDO_TITLE);
});
