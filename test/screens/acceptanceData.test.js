import { createErrorReporter } from '../../src/services/errorReporter';
import { appendWorkplace, buildAppData } from '../builders';
import {
  deleteWorkplace,
  expectHeading,
  expectLabels,
  expectText,
  loadStoredAppData,
  logTreatment,
  openSetting,
  openTab,
  pickBackupFile,
  pickWorkplace,
  pressButtons,
  renderApp,
  selectRadio,
  startFreshInstall,
} from './support';

test('a backup brings back the records of a deleted workplace', async () => {
  const records = { treatments: [{}], expenses: [{}] };
  const appData = appendWorkplace(buildAppData(records), records);
  const services = await renderApp({ appData });
  await openSetting('Back up');
  await pressButtons('Create backup file', 'I saved the file');
  await deleteWorkplace('Salon Hinoki');
  expect((await loadStoredAppData(services)).treatments).toHaveLength(1);

  await pickBackupFile(services, services.files.sharedFiles[0].content);
  await pressButtons('Restore');

  expect(await loadStoredAppData(services)).toEqual({
    ...appData,
    meta: { ...appData.meta, lastBackupAt: services.clock.getNow().toISOString() },
  });
  await openTab('Calendar');
  await pickWorkplace('Salon Hinoki');
  expectLabels('October take-home, 4,000 yen');
});

test('a file that is not JSON is refused and changes nothing', async () => {
  const appData = buildAppData({ treatments: [{}] });
  const services = await renderApp({ appData });

  await pickBackupFile(services, 'Shopping list: oil, towels');

  expectHeading('This file is not a valid backup');
  expect(await loadStoredAppData(services)).toEqual(appData);
});

test('a CSV export of an empty month shows a message and writes no file', async () => {
  const { files } = await renderApp({ appData: buildAppData({ treatments: [{}] }) });
  await openSetting('Export CSV');

  await pressButtons('Previous month', 'Export');

  expectText('No records in this period.');
  expect(files.sharedFiles).toEqual([]);
});

test('adding, editing and reporting make no network request', async () => {
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new TypeError('Network request failed'));
  const errorReporter = createErrorReporter({
    endpointUrl: 'https://errors.invalid',
    appVersion: '1.0.0',
  });
  await startFreshInstall(/^Relaxation/, { errorReporter });

  await logTreatment('Walk-in');
  await pressButtons(/^\d\d:\d\d, /);
  await selectRadio('Nominated');
  await pressButtons('Save', 'Back');
  await openTab('Reports');

  expectLabels('Take-home, 1,500 yen');
  expect(fetchSpy).not.toHaveBeenCalled();
  fetchSpy.mockRestore();
});
