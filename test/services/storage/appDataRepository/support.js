import { createAppDataRepository } from '../../../../src/services/storage/appDataRepository';
import { createMemoryStorage } from '../../../fakes/createMemoryStorage';
import backup from '../../../fixtures/backup-dated-rates.json';

export const ROOT_KEY = 'tedori/appData';
export const FIRST_PAGE_KEY = 'tedori/appData/treatments/0/a';
export const REPLACED_AT = '2027-01-09T12:00:00.000Z';

/** Returns a document whose treatment ids start with idPrefix, so that no two share a page. */
export function buildAppData(treatmentCount, idPrefix = 'treatment') {
  const treatments = Array.from({ length: treatmentCount }, (_, index) => ({
    ...backup.treatments[index % backup.treatments.length],
    id: `${idPrefix}-${index}`,
  }));
  return { ...backup, treatments };
}

export function editTreatment(appData, index) {
  return {
    ...appData,
    treatments: appData.treatments.with(index, { ...appData.treatments[index], note: 'edited' }),
  };
}

/**
 * Returns a repository on its own storage. After setInterceptor(interceptor), each of its storage
 * calls runs interceptor({ method, key, proceed }), where proceed() makes the real call.
 */
export function createHarness(initialEntries) {
  const storage = createMemoryStorage(initialEntries);
  let interceptor = null;
  const wrapMethod = (method) => async (key, value) => {
    const proceed = () => storage[method](key, value);
    return interceptor ? interceptor({ method, key, proceed }) : proceed();
  };

  return {
    storage,
    repository: createAppDataRepository({
      get: wrapMethod('get'),
      set: wrapMethod('set'),
      remove: wrapMethod('remove'),
    }),
    setInterceptor(nextInterceptor) {
      interceptor = nextInterceptor;
    },
  };
}

export async function createSavedHarness(appData) {
  const harness = createHarness();
  await harness.repository.saveAppData(appData);
  return harness;
}

/** Returns an interceptor that rejects each call for which shouldFail(call) is true. */
export function failCalls(shouldFail) {
  return (call) =>
    shouldFail(call) ? Promise.reject(new Error('Simulated failure')) : call.proceed();
}

/** An interceptor that writes the main root and then reports a failure. */
export async function failAfterRootWrite({ method, key, proceed }) {
  const result = await proceed();
  if (method === 'set' && key === ROOT_KEY) {
    throw new Error('Simulated failure');
  }
  return result;
}

export function loadAfterRestart(storage) {
  return createAppDataRepository(storage).loadAppData();
}

export function listKeys(storage) {
  return [...storage.values.keys()].sort();
}

/** Restores appData over currentAppData, or over whatever is stored, and keeps a copy of that. */
export function restoreAppData(repository, appData, currentAppData = null) {
  return repository.replaceAppData(appData, { currentAppData, replacedAt: REPLACED_AT });
}

/** Resolves to the unvalidated document of each earlier copy, newest first. */
export async function readEarlierCopies(repository) {
  const copies = await repository.listEarlierCopies();
  return Promise.all(
    copies.map(async ({ key }) => (await repository.salvageEarlierCopy(key)).content),
  );
}

export function truncateValue({ values }, key, removedLength) {
  values.set(key, values.get(key).slice(0, -removedLength));
}

export function patchRoot({ values }, fields) {
  values.set(ROOT_KEY, JSON.stringify({ ...JSON.parse(values.get(ROOT_KEY)), ...fields }));
}
