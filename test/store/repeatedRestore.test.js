import { buildAppData } from '../builders';
import { addExpense, listExpenseAmounts, startStore } from './support';

function buildWithExpense(amountYen) {
  return buildAppData({ expenses: [{ amountYen }] });
}

function restoreFile({ actions }, amountYen) {
  return actions.restoreAppData(buildWithExpense(amountYen), { isFromFile: true });
}

test('restoring two files in a row keeps the data from before the first', async () => {
  const store = await startStore({ appData: buildWithExpense(100) });

  await restoreFile(store, 200);
  await restoreFile(store, 300);

  expect(listExpenseAmounts(await store.actions.loadReplacedAppData())).toEqual([100]);
});

test('a restored file that was edited since is what the next restore keeps', async () => {
  const store = await startStore({ appData: buildWithExpense(100) });
  await restoreFile(store, 200);
  await addExpense(store, 250);

  await restoreFile(store, 300);

  expect(listExpenseAmounts(await store.actions.loadReplacedAppData())).toEqual([200, 250]);
});
