import { expect } from '@playwright/test';

import { APP_DATA_KEY } from '../../../src/services/storage/storageKeys';
import { createSeededStorage } from '../../fakes/createSeededStorage';

const DEFAULT_NOW = new Date('2026-10-23T21:40:00+09:00');

/** Writes from an empty page on the app's origin. An init script would run again on each reload. */
export async function seedBrowserStorage(page, contents) {
  const entries = [...(await createSeededStorage(contents)).values];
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
  await seedBrowserStorage(page, { appData, preferences, storedValues });
  await page.clock.install({ time: now });
  await page.goto('/');
}

/** Reloads once the document is stored. IndexedDB runs the read after any pending write. */
export async function reloadApp(page) {
  const readRoot = () =>
    page.evaluate((key) => globalThis.devServices.storage.get(key), APP_DATA_KEY);
  await expect.poll(readRoot).not.toBeNull();
  await page.reload();
}
