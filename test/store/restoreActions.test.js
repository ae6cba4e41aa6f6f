import { parseBackup } from '../../src/domain/document/backup';
import { createRange } from '../../src/utils/arrays';
import { buildAppData } from '../builders';
import {
  addExpense,
  advanceClock,
  DAY_MS,
  launchStore,
  listCopiedExpenseAmounts,
  listExpenseAmounts,
  loadStoredAppData,
  readEarlierCopies,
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

    expect(restartedStore.getState().earlierCopies).toMatchObject([{ replacedAt: RESTORED_AT }]);
    expect(await listCopiedExpenseAmounts(restartedStore)).toEqual([[100]]);
  });

  test('keeps intact data that one failed read at launch made unreadable', async () => {
    const { services, storage } = await startStore({ appData });
    storage.setReadFailure(true);
    const store = await launchStore(services);
    storage.setReadFailure(false);

    await store.actions.restoreAppData(backup);

    expect(await listCopiedExpenseAmounts(store)).toEqual([[100]]);
  });

  test('keeps nothing with shouldKeepCopy: false', async () => {
    const { getState, actions } = await startStore({ appData });
    await actions.restoreAppData(backup, { shouldKeepCopy: false });

    expect(getState()).toMatchObject({ appData: backup, earlierCopies: [] });
  });

  test.each([
    ['keeps the copy for 7 days', 7 * DAY_MS, 1],
    ['removes the copy after 7 days', 7 * DAY_MS + 1, 0],
  ])('%s', async (_, elapsedMs, expectedCount) => {
    const { getState, actions, services } = await startStore();
    await actions.restoreAppData(backup);
    advanceClock(services, elapsedMs);
    await actions.refreshEarlierCopies();

    expect(getState().earlierCopies).toHaveLength(expectedCount);
  });

  test.each([
    ['damaged', (values) => values.set('tedori/appData', '{')],
    ['lost', (values) => values.delete('tedori/appData')],
  ])('keeps an expired copy while the root is %s', async (_, damageValues) => {
    const { actions, services, storage } = await startStore({ appData });
    await actions.restoreAppData(backup);
    damageValues(storage.values);
    advanceClock(services, 30 * DAY_MS);

    expect(await listCopiedExpenseAmounts(await launchStore(services))).toEqual([[100]]);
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

    expect(await listCopiedExpenseAmounts(store)).toEqual([[100, 200]]);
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

    expect(getState()).toMatchObject({ status: 'empty', appData: null, dailyCopy: null });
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

test('an old backup supplies the workplace for pages whose root was lost', async () => {
  const [expense] = appData.expenses;
  const expenses = createRange(0, 250).map((index) => ({ ...expense, id: `expense-${index}` }));
  const store = await startStore({
    appData: { ...appData, expenses },
    storedValues: { 'tedori/appData': '' },
  });

  await store.actions.restoreAppData(appData);

  expect(await readEarlierCopies(store)).toMatchObject([{ expenses: expenses.slice(0, 200) }]);
});
