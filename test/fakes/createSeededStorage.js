import { createAppDataRepository } from '../../src/services/storage/appDataRepository';
import {
  createPreferencesRepository,
  DEFAULT_PREFERENCES,
} from '../../src/services/storage/preferencesRepository';
import { createMemoryStorage } from './createMemoryStorage';

/** `preferences` may be partial. `storedValues` maps keys to raw text, and is written last. */
export async function createSeededStorage({ appData, preferences, storedValues = {} }) {
  const storage = createMemoryStorage();
  if (appData) await createAppDataRepository(storage).saveAppData(appData);
  if (preferences) {
    await createPreferencesRepository(storage).writePreferences({
      ...DEFAULT_PREFERENCES,
      ...preferences,
    });
  }
  Object.entries(storedValues).forEach(([key, text]) => storage.values.set(key, text));
  return storage;
}
