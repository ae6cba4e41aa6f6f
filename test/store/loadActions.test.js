import { createAppStore } from '../../src/store/createAppStore';
import { createFakeServices } from '../fakes/createFakeServices';
import { createSeededStorage } from '../fakes/createSeededStorage';
import version1Backup from '../fixtures/v1-backup.json';
import version1Values from '../fixtures/v1-storage.json';
import { launchStore, startStore, suspendNextWrite, waitForStorage } from './support';

const FAIL_CLOSED_STATE = {
  isLocked: true,
  preferences: { isAppLockEnabled: true, areAmountsHidden: true },
};

test('starts empty and unlocked on a new phone', async () => {
  const { getState } = await startStore({ appData: null });

  expect(getState()).toMatchObject({ status: 'empty', appData: null, isLocked: false });
});

test('clears the file cache at launch', async () => {
  const { services } = await startStore();

  expect(services.files.clearCacheCount).toBe(1);
});

test.each([
  ['unreadable', '{"meta":'],
  ['unsupportedSchemaVersion', '{"meta":{"schemaVersion":999}}'],
])('leaves storage unchanged when the status is %s', async (status, rootText) => {
  const { getState, storage } = await startStore({ storedValues: { 'tedori/appData': rootText } });

  expect(getState()).toMatchObject({ status, appData: null });
  expect([...storage.values]).toEqual([['tedori/appData', rootText]]);
});

test.each(['{"theme":', 'null', '{"isAppLockEnabled":"yes"}'])(
  'locks and hides amounts when the stored preferences are %s',
  async (text) => {
    const { getState } = await startStore({ storedValues: { 'tedori/preferences': text } });

    expect(getState()).toMatchObject({ status: 'loaded', ...FAIL_CLOSED_STATE });
  },
);

describe('when reads fail at launch', () => {
  let store;

  beforeEach(async () => {
    const { services, storage } = await startStore({ preferences: { isAppLockEnabled: true } });
    storage.setReadFailure(true);
    store = await launchStore(services);
    storage.setReadFailure(false);
  });

  test('locks and hides amounts', () => {
    expect(store.getState()).toMatchObject({ status: 'unreadable', ...FAIL_CLOSED_STATE });
  });

  test('a second load reads the document and the stored preferences', async () => {
    await store.actions.loadStoredState();

    expect(store.getState()).toMatchObject({
      status: 'loaded',
      preferences: { areAmountsHidden: false },
    });
  });

  test('a second load does not lock an unlocked app', async () => {
    await store.actions.unlockApp();
    await store.actions.loadStoredState();

    expect(store.getState().isLocked).toBe(false);
  });
});

test('reports the error that made the stored document unreadable', async () => {
  const { services } = await startStore({ storedValues: { 'tedori/appData': '{' } });

  expect(services.errorReporter.reportedErrors.map((error) => error.name)).toEqual(['SyntaxError']);
});

test('has the status "migrating" while it waits to migrate older data', async () => {
  const storage = await createSeededStorage({ appData: version1Backup });
  const { getState } = createAppStore(createFakeServices({ storage }));
  const waitForPaint = jest.fn(() => getState().status);

  await getState().actions.startApp({ waitForPaint });

  expect(waitForPaint).toHaveReturnedWith('migrating');
});

describe('with schemaVersion 1 in storage', () => {
  let storage;
  let services;

  beforeEach(async () => {
    storage = await createSeededStorage({ storedValues: version1Values });
    services = createFakeServices({ storage });
  });

  function getStoredVersion() {
    return JSON.parse(storage.values.get('tedori/appData')).meta.schemaVersion;
  }

  test('a launch saves the migrated document', async () => {
    await launchStore(services);

    expect(getStoredVersion()).toBe(2);
  });

  test('the next launch writes nothing', async () => {
    await launchStore(services);
    const setSpy = jest.spyOn(storage, 'set');

    await launchStore(services);

    expect(setSpy).not.toHaveBeenCalled();
  });

  test('a second load saves it when reads failed at launch', async () => {
    storage.setReadFailure(true);
    const { actions } = await launchStore(services);
    storage.setReadFailure(false);

    await actions.loadStoredState();
    await waitForStorage();

    expect(getStoredVersion()).toBe(2);
  });

  test('the records open while that save has not finished', async () => {
    suspendNextWrite(storage);
    const { getState } = createAppStore(services);

    getState().actions.startApp();
    await waitForStorage();

    expect(getState().status).toBe('loaded');
  });

  test('a failure of that save raises no banner', async () => {
    storage.setWriteFailure(true);

    expect((await launchStore(services)).getState().hasAppDataSaveError).toBe(false);
  });

  test('a failure of that save leaves every stored value', async () => {
    storage.setWriteFailure(true, { key: 'tedori/appData' });

    await launchStore(services);

    expect(Object.fromEntries(storage.values)).toMatchObject(version1Values);
  });
});
