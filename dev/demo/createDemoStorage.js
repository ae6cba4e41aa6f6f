import { createAppDataRepository } from '../../src/services/storage/appDataRepository';
import { createDemoAppData } from '../sampleData/createDemoAppData';

const KEY_PREFIX = 'demo:';

async function seedIfEmpty(storage, now) {
  const repository = createAppDataRepository(storage);
  const { status } = await repository.loadAppData();
  if (status === 'empty') await repository.saveAppData(createDemoAppData(now));
}

/** Returns a key-prefixed view of `storage` that holds sample data from its first use. */
export function createDemoStorage(storage, now) {
  const prefixedStorage = {
    get: (key) => storage.get(KEY_PREFIX + key),
    set: (key, value) => storage.set(KEY_PREFIX + key, value),
    remove: (key) => storage.remove(KEY_PREFIX + key),
  };
  // The root component must be registered synchronously, so each call waits for the seed instead.
  const seedPromise = seedIfEmpty(prefixedStorage, now);

  return {
    get: (key) => seedPromise.then(() => prefixedStorage.get(key)),
    set: (key, value) => seedPromise.then(() => prefixedStorage.set(key, value)),
    remove: (key) => seedPromise.then(() => prefixedStorage.remove(key)),
  };
}
