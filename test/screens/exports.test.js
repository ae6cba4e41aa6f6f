import { archiveWorkplace } from '../../src/domain/edits/workplaces';
import { appendWorkplace, buildAppData, getByName } from '../builders';
import {
  expectLabels,
  expectNoLabel,
  expectNoText,
  expectText,
  loadStoredAppData,
  openSetting,
  pickWorkplace,
  pressButtons,
  renderApp,
  restartApp,
  resumeAppAt,
  selectRadio,
} from './support';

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

describe('CSV', () => {
  const SECOND_NAME = 'ほぐし処 みどり';
  let files;

  beforeEach(async () => {
    const appData = appendWorkplace(
      buildAppData({ treatments: [{}, { date: '2026-03-10' }], expenses: [{}] }),
      { treatments: [{ date: '2026-10-05' }] },
    );
    const { id } = getByName(appData.workplaces, SECOND_NAME);
    ({ files } = await renderApp({ appData: archiveWorkplace(appData, id) }));
    await openSetting('Export CSV');
  });

  function listExportedDates() {
    return files.sharedFiles[0].content.match(/^[\d-]{10}/gm);
  }

  test('exports this month at the active workplace', async () => {
    await pressButtons('Export');

    const text = [
      '\uFEFFdate,workplace,type,course,customer type,options,sales,commission,expense',
      '2026-10-23,Salon Hinoki,treatment,Standard 60,Walk-in,,10000,5000,',
      '2026-10-23,Salon Hinoki,expense,Transport,,,,,1000',
    ].join('\r\n');
    expect(files.sharedFiles).toEqual([
      { fileName: 'tedori-records-2026-10.csv', fileType: 'csv', content: text },
    ]);
  });

  test('exports a year', async () => {
    await selectRadio('Year');
    await pressButtons('Export');

    expect(listExportedDates()).toEqual(['2026-03-10', '2026-10-23', '2026-10-23']);
  });

  test('exports an archived workplace', async () => {
    await pickWorkplace(SECOND_NAME);
    await pressButtons('Export');

    expect(listExportedDates()).toEqual(['2026-10-05']);
  });

  test('exports all workplaces', async () => {
    await pickWorkplace('All workplaces');
    expectText('2 treatments · 1 expense');

    await pressButtons('Export');

    expect(listExportedDates()).toEqual(['2026-10-05', '2026-10-23', '2026-10-23']);
  });
});

test('each start clears the cache of exported and picked files', async () => {
  const services = await renderApp();

  await restartApp(services);

  expect(services.files.clearCacheCount).toBe(2);
});
