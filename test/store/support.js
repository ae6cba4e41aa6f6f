import { createAppDataRepository } from '../../src/services/storage/appDataRepository';
import { createAppStore } from '../../src/store/createAppStore';
import { buildAppData } from '../builders';
import { createFakeServices } from '../fakes/createFakeServices';
import { createSeededStorage } from '../fakes/createSeededStorage';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The fakes use only microtasks, so every queued storage call ends before the next macrotask. */
export function waitForStorage() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Starts a new store on `services`, as a launch of the app does. */
export async function launchStore(services) {
  const { getState } = createAppStore(services);
  const { actions } = getState();
  await actions.startApp();
  return { getState, actions, services, storage: services.storage };
}

/** Takes the options of createSeededStorage and of createFakeServices. */
export async function startStore(options = {}) {
  const { appData = buildAppData(), preferences, storedValues, ...serviceOptions } = options;
  const storage = await createSeededStorage({ appData, preferences, storedValues });
  return launchStore(createFakeServices({ storage, ...serviceOptions }));
}

export async function loadStoredAppData(storage) {
  await waitForStorage();
  return (await createAppDataRepository(storage).loadAppData()).appData;
}

export function advanceClock({ clock }, durationMs) {
  clock.setNow(new Date(clock.getNow().getTime() + durationMs));
}

/** Suspends the next storage.set. Returns the function that lets it continue. */
export function suspendNextWrite(storage) {
  const { set } = storage;
  let resumeWrite;
  const resumePromise = new Promise((resolve) => {
    resumeWrite = resolve;
  });
  storage.set = async (key, value) => {
    storage.set = set;
    await resumePromise;
    return set(key, value);
  };
  return resumeWrite;
}

export async function addExpense({ getState, actions }, amountYen) {
  const workplaceId = getState().appData.meta.activeWorkplaceId;
  actions.saveExpense({ workplaceId, date: '2026-10-23', category: 'other', amountYen, memo: '' });
  await waitForStorage();
}

export function listExpenseAmounts(appData) {
  return appData.expenses.map((expense) => expense.amountYen);
}

/** Resolves to the document of each earlier copy, newest first. */
export function readEarlierCopies({ getState, actions }) {
  return Promise.all(
    getState().earlierCopies.map(
      async ({ key }) => (await actions.recoverEarlierCopy(key)).appData,
    ),
  );
}

export async function listCopiedExpenseAmounts(store) {
  return (await readEarlierCopies(store)).map(listExpenseAmounts);
}
