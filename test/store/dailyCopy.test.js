import { parseBackup } from '../../src/domain/document/backup';
import { selectNeedsRecovery } from '../../src/store/restoreActions';
import { buildAppData } from '../builders';
import {
  addExpense,
  advanceClock,
  DAY_MS,
  launchStore,
  listCopiedExpenseAmounts,
  listExpenseAmounts,
  startStore,
  waitForStorage,
} from './support';

const appData = buildAppData({ expenses: [{ amountYen: 100 }] });
const backup = buildAppData({ expenses: [{ amountYen: 900 }] });

async function listCopiedAmounts({ services }) {
  return listExpenseAmounts(parseBackup(await services.dailyCopy.read()));
}

describe('writeDailyCopy', () => {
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
});

test('a damaged document is not written as the daily copy', async () => {
  const appData = { ...buildAppData({ treatments: [{}] }), payTerms: [] };
  const { actions, services } = await startStore({ appData });

  await actions.writeDailyCopy();

  expect(await services.dailyCopy.read()).toBeNull();
});

describe('after today’s copy was written', () => {
  let store;

  beforeEach(async () => {
    store = await startStore({ appData });
    await store.actions.writeDailyCopy();
  });

  test('it follows a restore', async () => {
    await store.actions.restoreAppData(backup);

    expect(await listCopiedAmounts(store)).toEqual([900]);
  });

  test('a launch does not read it', async () => {
    const readSpy = jest.spyOn(store.services.dailyCopy, 'read');
    await launchStore(store.services);

    expect(readSpy).not.toHaveBeenCalled();
  });

  test('a record that was deleted since is not offered', async () => {
    store.actions.deleteExpense(appData.expenses[0].id);
    await waitForStorage();

    expect(selectNeedsRecovery((await launchStore(store.services)).getState())).toBe(false);
  });

  test('it is offered when storage is erased and its date cannot be read', async () => {
    store.storage.values.clear();
    jest.spyOn(store.services.dailyCopy, 'getWrittenAt').mockRejectedValue(new Error('EIO'));

    expect(selectNeedsRecovery((await launchStore(store.services)).getState())).toBe(true);
  });

  test('it becomes an earlier copy when a backup is restored into erased storage', async () => {
    store.storage.values.clear();
    const restartedStore = await launchStore(store.services);
    await restartedStore.actions.restoreAppData(backup);

    expect(await listCopiedExpenseAmounts(restartedStore)).toEqual([[100]]);
  });
});

describe('a copy with an edit that storage never committed', () => {
  let store;

  beforeEach(async () => {
    store = await startStore({ appData });
    await store.actions.writeDailyCopy();
    store.storage.setWriteFailure(true);
    await addExpense(store, 200);
    await store.actions.writeDailyCopy();
    store.storage.setWriteFailure(false);
    advanceClock(store.services, DAY_MS);
  });

  test('is offered at the next launch', async () => {
    expect(selectNeedsRecovery((await launchStore(store.services)).getState())).toBe(true);
  });

  test('is not overwritten', async () => {
    await (await launchStore(store.services)).actions.writeDailyCopy();

    expect(await listCopiedAmounts(store)).toEqual([100, 200]);
  });

  test('is not offered when a retry has stored the edit', async () => {
    await store.actions.retrySave();

    expect(selectNeedsRecovery((await launchStore(store.services)).getState())).toBe(false);
  });
});
