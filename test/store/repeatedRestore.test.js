import { buildAppData } from '../builders';
import { addExpense, launchStore, listCopiedExpenseAmounts, startStore } from './support';

let store;

function buildWithExpense(amountYen) {
  return buildAppData({ expenses: [{ amountYen }] });
}

async function restoreFiles(...amountsYen) {
  for (const amountYen of amountsYen) {
    await store.actions.restoreAppData(buildWithExpense(amountYen));
  }
}

beforeEach(async () => {
  store = await startStore({ appData: buildWithExpense(100) });
  await restoreFiles(200);
});

test('a second restore after a restart keeps the data from before the first', async () => {
  store = await launchStore(store.services);

  await restoreFiles(300);

  expect(await listCopiedExpenseAmounts(store)).toEqual([[200], [100]]);
});

test('a second restore keeps the first copy although it cannot be read', async () => {
  const { get } = store.storage;
  store.storage.get = (key) =>
    key.endsWith('AppData/a') ? Promise.reject(new Error('EIO')) : get(key);
  await restoreFiles(300);
  store.storage.get = get;

  await store.actions.refreshEarlierCopies();

  expect(await listCopiedExpenseAmounts(store)).toEqual([[200], [100]]);
});

test('a copy holds the edits made since the previous restore', async () => {
  await addExpense(store, 250);

  await restoreFiles(300);

  expect(await listCopiedExpenseAmounts(store)).toEqual([[200, 250], [100]]);
});

test('the oldest copy and the four newest are kept', async () => {
  await restoreFiles(300, 400, 500, 600, 700, 800, 900);

  expect(await listCopiedExpenseAmounts(store)).toEqual([[800], [700], [600], [500], [100]]);
});
