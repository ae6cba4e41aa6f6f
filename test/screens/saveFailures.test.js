import { buildAppData } from '../builders';
import { suspendNextWrite } from '../store/support';
import {
  advanceTime,
  emitAppState,
  expectLabels,
  expectNoText,
  expectText,
  loadStoredAppData,
  logTreatment,
  pressButtons,
  renderApp,
  restartApp,
} from './support';

const BANNER_MESSAGE = 'Could not save, try again';
const SAVED_TOAST = /^Standard 60 saved/;

let services;

beforeEach(async () => {
  services = await renderApp({ appData: buildAppData() });
});

describe('after a failed write', () => {
  beforeEach(async () => {
    services.storage.setWriteFailure(true);
    await logTreatment();
  });

  test('the treatment is kept, and the banner stays across screens and time', async () => {
    await pressButtons('Back');
    await advanceTime(60_000);

    expectLabels('October take-home, 5,000 yen');
    expectText(BANNER_MESSAGE);
  });

  test('the banner says that closing the app loses the change', () => {
    expectText('Closing the app now loses your change.');
  });

  test('the toast says "saved" only once Retry has stored the treatment', async () => {
    expectNoText(SAVED_TOAST);

    services.storage.setWriteFailure(false);
    await pressButtons('Retry');

    expectText(SAVED_TOAST);
  });

  test.each([
    [['Restore the daily copy', 'Restore'], '5,000'],
    [['Not now'], '0'],
    [['Delete copy, 23 Oct 2026, 21:40, Daily copy', 'Delete'], '0'],
  ])(
    'the next launch offers the daily copy first: %j shows %s yen',
    async (buttonNames, expectedYen) => {
      await emitAppState('background');
      services.storage.setWriteFailure(false);
      await restartApp(services);

      await pressButtons(...buttonNames);

      expectLabels(`October take-home, ${expectedYen} yen`);
    },
  );

  test('the banner stays when Retry fails too', async () => {
    await pressButtons('Retry');

    expectText(BANNER_MESSAGE);
  });

  test.each([
    ['Retry', () => pressButtons('Retry'), 1],
    ['the next change', () => logTreatment(), 2],
    ['leaving the app', () => emitAppState('background'), 1],
  ])(
    '%s stores the treatment and removes the banner',
    async (_description, triggerSave, expectedCount) => {
      services.storage.setWriteFailure(false);

      await triggerSave();

      expectNoText(BANNER_MESSAGE);
      expect((await loadStoredAppData(services)).treatments).toHaveLength(expectedCount);
    },
  );
});

describe('three seconds into a write that has not finished', () => {
  let resumeWrite;

  beforeEach(async () => {
    resumeWrite = suspendNextWrite(services.storage);
    await logTreatment();
    await advanceTime(3000);
  });

  test('the banner shows instead of the toast', () => {
    expectText(BANNER_MESSAGE);
    expectNoText(SAVED_TOAST);
  });

  test('the toast replaces the banner when the write finishes', async () => {
    resumeWrite();
    await advanceTime();

    expectNoText(BANNER_MESSAGE);
    expectText(SAVED_TOAST);
  });
});
