import {
  addExpense,
  launchStore,
  listExpenseAmounts,
  loadStoredAppData,
  startStore,
  suspendNextWrite,
  waitForStorage,
} from './support';

describe('after a failed write of appData', () => {
  let store;

  beforeEach(async () => {
    store = await startStore();
    store.storage.setWriteFailure(true);
    await addExpense(store, 100);
  });

  test('keeps the edit in the state', () => {
    expect(listExpenseAmounts(store.getState().appData)).toEqual([100]);
  });

  test('sets hasAppDataSaveError', () => {
    expect(store.getState().hasAppDataSaveError).toBe(true);
  });

  test('the next edit stores both edits and clears the error', async () => {
    store.storage.setWriteFailure(false);
    await addExpense(store, 200);

    expect(listExpenseAmounts(await loadStoredAppData(store.storage))).toEqual([100, 200]);
    expect(store.getState().hasAppDataSaveError).toBe(false);
  });

  test('retrySave stores the edit and clears the error', async () => {
    store.storage.setWriteFailure(false);
    await store.actions.retrySave();

    expect(listExpenseAmounts(await loadStoredAppData(store.storage))).toEqual([100]);
    expect(store.getState().hasAppDataSaveError).toBe(false);
  });

  test('a failed retrySave keeps the error', async () => {
    await store.actions.retrySave();

    expect(store.getState().hasAppDataSaveError).toBe(true);
  });

  test('a saved preference does not clear the error', async () => {
    store.storage.setWriteFailure(false);
    store.actions.updatePreferences({ theme: 'dark' });
    await waitForStorage();

    expect(store.getState().hasAppDataSaveError).toBe(true);
  });
});

describe('after a failed write of preferences', () => {
  let store;

  beforeEach(async () => {
    store = await startStore();
    store.storage.setWriteFailure(true);
    store.actions.updatePreferences({ theme: 'dark' });
    await waitForStorage();
  });

  test('keeps the preference and sets hasPreferencesSaveError', () => {
    expect(store.getState()).toMatchObject({
      preferences: { theme: 'dark' },
      hasPreferencesSaveError: true,
    });
  });

  test('retrySave stores the preference and clears the error', async () => {
    store.storage.setWriteFailure(false);
    await store.actions.retrySave();

    expect((await launchStore(store.services)).getState().preferences.theme).toBe('dark');
    expect(store.getState().hasPreferencesSaveError).toBe(false);
  });
});

describe('overlapping saves', () => {
  let store;
  let resumeWrite;

  beforeEach(async () => {
    store = await startStore();
    resumeWrite = suspendNextWrite(store.storage);
    await addExpense(store, 100);
    await addExpense(store, 200);
  });

  // A write that stays suspended would leave its save timeout running.
  afterEach(() => resumeWrite());

  test('show each edit before it is stored', () => {
    expect(listExpenseAmounts(store.getState().appData)).toEqual([100, 200]);
  });

  test('store the newest state', async () => {
    resumeWrite();

    expect(listExpenseAmounts(await loadStoredAppData(store.storage))).toEqual([100, 200]);
  });

  test('leave no error when only the earlier one fails', async () => {
    resumeWrite(Promise.reject(new Error('Simulated write failure')));
    await waitForStorage();

    expect(store.getState().hasAppDataSaveError).toBe(false);
  });

  test('leave the error when only the later one fails', async () => {
    jest.spyOn(store.storage, 'set').mockRejectedValue(new Error('Simulated write failure'));
    resumeWrite();
    await waitForStorage();

    expect(store.getState().hasAppDataSaveError).toBe(true);
  });
});

test('reports a failed write', async () => {
  const reportError = jest.fn();
  const store = await startStore({ errorReporter: { reportError } });
  store.storage.setWriteFailure(true);
  await addExpense(store, 100);

  expect(reportError).toHaveBeenCalledTimes(1);
});

test('retrySave writes nothing when no write has failed', async () => {
  const { actions, storage } = await startStore();
  const setSpy = jest.spyOn(storage, 'set');
  await actions.retrySave();

  expect(setSpy).not.toHaveBeenCalled();
});
