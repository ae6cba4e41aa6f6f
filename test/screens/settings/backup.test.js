import { buildAppData } from '../../builders';
import {
  expectLabels,
  expectNoLabel,
  expectNoText,
  expectText,
  loadStoredAppData,
  openSetting,
  pressButtons,
  renderApp,
  restartApp,
  resumeAppAt,
} from '../support';

describe('backup', () => {
  const appData = buildAppData({ treatments: [{}], expenses: [{}] });
  let services;

  beforeEach(async () => {
    services = await renderApp({ appData });
    await openSetting('Back up');
  });

  test('shares all data as a dated JSON file', async () => {
    await pressButtons('Create backup file');

    const [{ fileName, content }] = services.files.sharedFiles;
    expect(fileName).toBe('tedori-backup-2026-10-23.json');
    expect(JSON.parse(content)).toEqual({
      ...appData,
      meta: { ...appData.meta, lastBackupAt: services.clock.getNow().toISOString() },
    });
  });

  test('a closed share sheet shows no message and records no backup', async () => {
    await pressButtons('Create backup file', 'Back');

    expectNoText(/Could not|Backup recorded/);
    expect((await loadStoredAppData(services)).meta.lastBackupAt).toBeNull();
  });

  test('"I saved the file" records the backup', async () => {
    await pressButtons('Create backup file', 'I saved the file');

    expectLabels('Back up, Last backup today');
  });

  test('a file that cannot be written shows an error and cannot be confirmed', async () => {
    jest.spyOn(services.files, 'shareFile').mockRejectedValue(new Error('No space left on device'));

    await pressButtons('Create backup file');

    expectText('Could not create the file, try again');
    expectNoLabel('I saved the file');
  });
});

describe('the backup reminder', () => {
  const REMINDER_TITLE = 'Back up your records';
  const appData = buildAppData({ treatments: [{}], now: new Date(2026, 8, 23, 12) });

  test('appears once records have gone 30 days without a backup', async () => {
    const services = await renderApp({ appData, now: new Date(2026, 9, 22, 12) });
    expectNoText(REMINDER_TITLE);

    await resumeAppAt(services, new Date(2026, 9, 23, 12));

    expectText(REMINDER_TITLE);
  });

  test('stays dismissed after a restart', async () => {
    const services = await renderApp({ appData });

    await pressButtons('Dismiss backup reminder');
    await restartApp(services);

    expectNoText(REMINDER_TITLE);
  });

  test('leads to a backup, which ends it', async () => {
    await renderApp({ appData });

    await pressButtons(/^Back up your records/, 'Create backup file', 'I saved the file');

    expectLabels('October 2026, choose a month');
    expectNoText(REMINDER_TITLE);
  });
});

test('each start clears the cache of exported and picked files', async () => {
  const services = await renderApp();

  await restartApp(services);

  expect(services.files.clearCacheCount).toBe(2);
});
