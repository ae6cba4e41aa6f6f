import { createSeededStorage } from '../../fakes/createSeededStorage';

const DEFAULT_NOW = new Date('2026-10-23T21:40:00+09:00');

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
  const storage = await createSeededStorage({ appData, preferences, storedValues });
  await seedBrowserStorage(page, [...storage.values]);
  await page.clock.install({ time: now });
  await page.goto('/');
}
