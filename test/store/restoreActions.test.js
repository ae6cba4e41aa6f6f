import { parseBackup } from '../../src/domain/document/backup';
import { buildAppData } from '../builders';
import {
  addExpense,
  advanceClock,
  DAY_MS,
  launchStore,
  listExpenseAmounts,
  loadStoredAppData,
  startStore,
  suspendNextWrite,
} from './support';

const RESTORED_AT = '2026-10-23T12:00:00.000Z';
const appData = buildAppData({ expenses: [{ amountYen: 100 }] });
const backup = buildAppData({ expenses: [{ amountYen: 900 }] });

describe('restoreAppData', () => {
  test('replaces the state and the stored document', async () => {
    const { getState, actions, storage } = await startStore({ appData });
    await actions.restoreAppData(backup);

    expect(getState().appData).toEqual(backup);
    expect(await loadStoredAppData(storage)).toEqual(backup);
  });

  test('rejects and changes nothing when the write fails', async () => {
    const { getState, actions, storage } = await startStore({ appData });
    const previousState = getState();
    storage.setWriteFailure(true);

    await expect(actions.restoreAppData(backup)).rejects.toThrow('Simulated write failure');
    expect(getState()).toEqual(previousState);
    expect(await loadStoredAppData(storage)).toEqual(appData);
  });

  test('keeps the replaced data across a restart', async () => {
    const { actions, services } = await startStore({ appData, now: new Date(RESTORED_AT) });
    await actions.restoreAppData(backup);
    const restartedStore = await launchStore(services);

    expect(restartedStore.getState().replacedAt).toBe(RESTORED_AT);
    expect(await restartedStore.actions.loadReplacedAppData()).toEqual(appData);
  });

  test('offers no undo when it replaces unreadable data', async () => {
    const { getState, actions } = await startStore({ storedValues: { 'tedori/appData': '{' } });
    await actions.restoreAppData(backup);

    expect(getState()).toMatchObject({ status: 'loaded', replacedAt: null });
  });

  test.each([
    ['offers the undo for 7 days', 7 * DAY_MS, RESTORED_AT],
    ['ends the undo after 7 days', 7 * DAY_MS + 1, null],
  ])('%s', async (_, elapsedMs, expectedReplacedAt) => {
    const { getState, actions, services } = await startStore({ now: new Date(RESTORED_AT) });
    await actions.restoreAppData(backup);
    advanceClock(services, elapsedMs);
    await actions.refreshReplacedAt();

    expect(getState().replacedAt).toBe(expectedReplacedAt);
  });
});

describe('restoreAppData after a failed save', () => {
  let store;

  beforeEach(async () => {
    store = await startStore({ appData });
    store.storage.setWriteFailure(true);
    await addExpense(store, 200);
    store.storage.setWriteFailure(false);
  });

  test('keeps the unsaved edit in the replaced data', async () => {
    await store.actions.restoreAppData(backup);

    expect(listExpenseAmounts(await store.actions.loadReplacedAppData())).toEqual([100, 200]);
  });

  test('clears the save error', async () => {
    await store.actions.restoreAppData(backup);

    expect(store.getState().hasAppDataSaveError).toBe(false);
  });

  // The app calls retrySave whenever it moves to the background.
  test('is not overwritten by a retrySave that starts while it is writing', async () => {
    const resumeWrite = suspendNextWrite(store.storage);
    const restorePromise = store.actions.restoreAppData(backup);
    const retryPromise = store.actions.retrySave();
    resumeWrite();
    await Promise.all([restorePromise, retryPromise]);

    expect(listExpenseAmounts(await loadStoredAppData(store.storage))).toEqual([900]);
  });
});

describe('resetAppData', () => {
  test('removes the document, the replaced data and the daily copy', async () => {
    const { getState, actions, services, storage } = await startStore({ appData });
    await actions.restoreAppData(backup);
    await actions.writeDailyCopy();
    await actions.resetAppData();

    expect(getState()).toMatchObject({ status: 'empty', appData: null, dailyCopyWrittenAt: null });
    expect([...storage.values.keys()]).toEqual([]);
    expect(await services.dailyCopy.read()).toBeNull();
  });

  test('keeps the daily copy when storage cannot be erased', async () => {
    const { actions, services, storage } = await startStore({ appData });
    await actions.writeDailyCopy();
    storage.setWriteFailure(true);

    await expect(actions.resetAppData()).rejects.toThrow('Simulated write failure');
    expect(parseBackup(await services.dailyCopy.read())).toEqual(appData);
  });
});

describe('writeDailyCopy', () => {
  async function listCopiedAmounts({ services }) {
    return listExpenseAmounts(parseBackup(await services.dailyCopy.read()));
  }

  async function startWithOutdatedCopy() {
    const store = await startStore({ appData, now: new Date(2026, 9, 23, 0, 0) });
    await store.actions.writeDailyCopy();
    await addExpense(store, 200);
    return store;
  }

  test('writes no second copy on the same local date', async () => {
    const store = await startWithOutdatedCopy();
    store.services.clock.setNow(new Date(2026, 9, 23, 23, 59));
    await store.actions.writeDailyCopy();

    expect(await listCopiedAmounts(store)).toEqual([100]);
  });

  test('writes no second copy after a restart on the same date', async () => {
    const store = await launchStore((await startWithOutdatedCopy()).services);
    await store.actions.writeDailyCopy();

    expect(await listCopiedAmounts(store)).toEqual([100]);
  });

  test('writes a new copy on the next local date', async () => {
    const store = await startWithOutdatedCopy();
    store.services.clock.setNow(new Date(2026, 9, 24, 0, 0));
    await store.actions.writeDailyCopy();

    expect(await listCopiedAmounts(store)).toEqual([100, 200]);
  });

  test('keeps the copy when storage has lost the document', async () => {
    const { services, storage } = await startWithOutdatedCopy();
    storage.values.clear();
    advanceClock(services, 2 * DAY_MS);
    const store = await launchStore(services);
    await store.actions.writeDailyCopy();

    expect(await listCopiedAmounts(store)).toEqual([100]);
  });

  test('tries again on the same date after a failed write', async () => {
    const store = await startStore({ appData });
    jest.spyOn(store.services.dailyCopy, 'write').mockRejectedValueOnce(new Error('Disk is full'));
    await store.actions.writeDailyCopy();
    await store.actions.writeDailyCopy();

    expect(await listCopiedAmounts(store)).toEqual([100]);
  });

  test('does nothing on iOS, which has no dailyCopy service', async () => {
    const reportError = jest.fn();
    const store = await startStore({ dailyCopy: null, errorReporter: { reportError } });
    await store.actions.writeDailyCopy();

    expect(store.getState().dailyCopyWrittenAt).toBeNull();
    expect(reportError).not.toHaveBeenCalled();
  });
});

test('a damaged document is not written as the daily copy', async () => {
  const appData = { ...buildAppData({ treatments: [{}] }), payTerms: [] };
  const { actions, services } = await startStore({ appData });

  await actions.writeDailyCopy();

  expect(await services.dailyCopy.read()).toBeNull();
});
