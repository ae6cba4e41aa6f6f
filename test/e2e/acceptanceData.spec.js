import { buildAppData } from '../builders';
import storedBackup from '../fixtures/backup-dated-rates.json';
import {
  downloadFile,
  expectFigure,
  fillFields,
  openTab,
  pressButtons,
  selectRadio,
  uploadFile,
} from './support/actions';
import { openApp, reloadApp } from './support/openApp';
import { openFromTab } from './support/routes';
import { expect, test } from './support/test';

const EXPECTED_BACKUP = {
  ...storedBackup,
  meta: { ...storedBackup.meta, lastBackupAt: expect.stringMatching(/^2026-10-23T/) },
};

async function downloadBackup(page) {
  await openFromTab(page, 'Settings', /^Back up,/);
  const file = await downloadFile(page, 'Create backup file');
  await pressButtons(page, 'Back');
  return file;
}

test('restoring a downloaded backup brings back a deleted workplace’s records', async ({
  page,
}) => {
  await openApp(page, { appData: storedBackup });
  const backup = await downloadBackup(page);
  await pressButtons(page, /^ほぐし処 みどり/, /^Delete workplace/);
  await fillFields(page, { 'Type “ほぐし処 みどり” to confirm': 'ほぐし処 みどり' });
  await pressButtons(page, 'Delete');
  await expect(page.getByText('ほぐし処 みどり deleted')).toBeVisible();

  await uploadFile(page, /^Restore,/, backup.text);
  await pressButtons(page, 'Restore');
  await expect(page.getByText('Your records are restored')).toBeVisible();
  await reloadApp(page);

  expect(JSON.parse((await downloadBackup(page)).text)).toEqual(EXPECTED_BACKUP);
});

test('a text file that is not JSON is refused and changes nothing', async ({ page }) => {
  await openApp(page, { appData: storedBackup });
  await openTab(page, 'Settings');

  await uploadFile(page, /^Restore,/, 'Shopping list');

  await expect(page.getByText('This file is not a valid backup')).toBeVisible();
  await reloadApp(page);
  expect(JSON.parse((await downloadBackup(page)).text)).toEqual(EXPECTED_BACKUP);
});

test('CSV export of an empty month says that it has no records', async ({ page }) => {
  await openApp(page, { appData: buildAppData({ treatments: [{}] }) });

  await openFromTab(page, 'Settings', /^Export CSV/, 'Previous month', 'Export');

  await expect(page.getByRole('status')).toContainText('No records in this period');
});

test('CSV export downloads the month’s rows after a BOM', async ({ page }) => {
  await openApp(page, { appData: buildAppData({ treatments: [{}], expenses: [{}] }) });
  await openFromTab(page, 'Settings', /^Export CSV/);

  expect(await downloadFile(page, 'Export')).toEqual({
    fileName: 'tedori-records-2026-10-all-workplaces.csv',
    text: [
      '\uFEFFdate,workplace,type,course,customer type,options,sales,commission,expense',
      '2026-10-23,Salon Hinoki,treatment,Standard 60,Walk-in,,10000,5000,',
      '2026-10-23,Salon Hinoki,expense,Transport,,,,,1000',
    ].join('\r\n'),
  });
});

test('adding, editing and reporting work with the network off', async ({ page, context }) => {
  await openApp(page, { appData: buildAppData() });
  await expectFigure(page, 'October take-home, 0 yen');
  await context.setOffline(true);

  await pressButtons(page, 'Add treatment', 'Save', /^\d\d:\d\d/);
  await selectRadio(page, 'Regular');
  await pressButtons(page, 'Save', 'Back');
  await openTab(page, 'Reports');

  await expectFigure(page, 'Take-home, 7,000 yen');
});
