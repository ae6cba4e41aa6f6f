import { createLargeAppData } from '../../dev/sampleData/createLargeAppData';
import { buildAppData } from '../builders';
import { DEFAULT_NOW } from '../fakes/createFakeClock';
import { downloadFile, getControl, pressButtons, uploadFile } from './support/actions';
import { openApp, seedBrowserStorage } from './support/openApp';
import { openFromTab } from './support/routes';
import { expect, test } from './support/test';

const PAGE_KEY = 'tedori/appData/treatments/40/a';
const LAST_INDEX_OF_PAGE = 8199;

async function cutPageAndReload(page) {
  await getControl(page, 'tab', 'Settings').waitFor();
  await page.evaluate(async (key) => {
    const { storage } = globalThis.devServices;
    await storage.set(key, (await storage.get(key)).slice(0, -20));
  }, PAGE_KEY);
  await page.reload();
}

async function downloadBackupText(page) {
  await openFromTab(page, 'Settings', /^Back up,/);
  return (await downloadFile(page, 'Create backup file')).text;
}

async function eraseStorageAndReload(page) {
  // Leaves the app first, which would otherwise write its daily copy on the way out.
  await seedBrowserStorage(page, {});
  await page.evaluate(() => window.idbKeyval.clear());
  await page.goto('/');
  await getControl(page, 'button', 'Start tracking').waitFor();
}

async function moveToBackground(page) {
  await getControl(page, 'tab', 'Settings').waitFor();
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  const readCopyTime = () => page.evaluate(() => globalThis.devServices.dailyCopy.getWrittenAt());
  await expect.poll(readCopyTime).not.toBeNull();
}

test('the daily copy restores the records after storage has lost them', async ({ page }) => {
  await openApp(page, { appData: buildAppData({ treatments: [{}] }) });
  await moveToBackground(page);
  await page.evaluate(() => globalThis.devServices.storage.remove('tedori/appData'));
  await page.reload();

  await pressButtons(page, /Daily copy, 1 treatment/, 'Restore');

  await expect(page.getByLabel('October take-home, 5,000 yen')).toBeVisible();
});

test('ten years with a cut page are recovered, backed up, and restored on an empty install', async ({
  page,
}) => {
  test.slow();
  const appData = createLargeAppData({ treatmentCount: 15600, now: DEFAULT_NOW });
  await openApp(page, { appData });
  await cutPageAndReload(page);

  await pressButtons(page, 'Recover what can be read');
  await expect(page.getByText('15,599 treatments can be recovered. 1 cannot.')).toBeVisible();
  await pressButtons(page, 'Recover');
  const backupText = await downloadBackupText(page);
  await eraseStorageAndReload(page);
  await uploadFile(page, 'Restore from a backup', backupText);
  await pressButtons(page, 'Restore');

  expect(JSON.parse(await downloadBackupText(page))).toEqual({
    ...appData,
    meta: { ...appData.meta, lastBackupAt: expect.any(String) },
    treatments: appData.treatments.toSpliced(LAST_INDEX_OF_PAGE, 1),
  });
});
