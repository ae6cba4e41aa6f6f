import { createAppDataRepository } from '../../../src/services/appDataRepository';
import {
  createPreferencesRepository,
  DEFAULT_PREFERENCES,
} from '../../../src/services/preferencesRepository';
import { createMemoryStorage } from '../../fakes/createMemoryStorage';

const DEFAULT_NOW = new Date('2026-10-23T21:40:00+09:00');

async function buildStorageEntries({ appData, preferences, storedValues = {} }) {
  const storage = createMemoryStorage();
  if (appData) {
    await createAppDataRepository(storage).saveAppData(appData);
  }
  if (preferences) {
    await createPreferencesRepository(storage).savePreferences({
      ...DEFAULT_PREFERENCES,
      ...preferences,
    });
  }
  return [...storage.values, ...Object.entries(storedValues)];
}

/** Writes from an empty page on the app's origin. An init script would run again on each reload. */
async function seedBrowserStorage(page, entries) {
  await page.route('/seed', (route) => route.fulfill({ contentType: 'text/html', body: '' }), {
    times: 1,
  });
  await page.goto('/seed');
  await page.addScriptTag({ path: require.resolve('idb-keyval/dist/umd.js') });
  await page.evaluate((storageEntries) => window.idbKeyval.setMany(storageEntries), entries);
}

/**
 * Opens the app with a clock that starts at `now` and keeps running. storedValues is an object of
 * raw key-to-text entries, written after appData and preferences.
 */
export async function openApp(
  page,
  { appData, preferences, storedValues, now = DEFAULT_NOW } = {},
) {
  await seedBrowserStorage(page, await buildStorageEntries({ appData, preferences, storedValues }));
  await page.clock.install({ time: now });
  await page.goto('/');
}
