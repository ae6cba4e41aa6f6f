import { serializeBackup } from '../../../../src/domain/document/backup';
import { APP_DATA_KEY } from '../../../../src/services/storage/storageKeys';
import {
  getControl,
  openTab,
  pressButtons,
  uploadFile,
} from '../../../../test/e2e/support/actions';
import { seedBrowserStorage } from '../../../../test/e2e/support/openApp';
import { openFromTab } from '../../../../test/e2e/support/routes';
import { createFakeClock, DEFAULT_NOW } from '../../../../test/fakes/createFakeClock';
import { createMemoryStorage } from '../../../../test/fakes/createMemoryStorage';
import version1Backup from '../../../../test/fixtures/v1-backup.json';
import { createLargeAppData } from '../../../sampleData/createLargeAppData';
import { createDailyCopyStandIn } from '../../../standIns/createDailyCopyStandIn';
import { createTemplateAppData, createTemplateScene, createTypicalAppData } from '../sceneData';

const ONE_DAY = { treatments: [{}, {}, {}], expenses: [{}] };
const EARLIER_DAY = { treatments: [{ date: '2026-09-12' }] };

function waitForHeading(page, name) {
  return getControl(page, 'heading', name).waitFor();
}

async function pickFile(page, text) {
  await openTab(page, 'Settings');
  await uploadFile(page, /^Restore,/, text);
  await page.getByRole('alertdialog').waitFor();
}

async function restoreAppData(page, appData) {
  await pickFile(page, serializeBackup(appData));
  await pressButtons(page, 'Restore');
  await getControl(page, 'button', /^Undo last restore/).waitFor();
}

/** Relaunches beside a daily copy of `appData`, after overwriting any `storedValues`. */
async function relaunchWithDailyCopy(page, appData, storedValues) {
  const storage = createMemoryStorage();
  const dailyCopy = createDailyCopyStandIn({ storage, clock: createFakeClock(DEFAULT_NOW) });
  await dailyCopy.write(serializeBackup(appData));
  await seedBrowserStorage(page, {
    storedValues: { ...Object.fromEntries(storage.values), ...storedValues },
  });
  await page.goto('/');
}

async function openRecoveryDialog(page) {
  await pressButtons(page, 'Recover what can be read');
  await waitForHeading(page, 'Recover what can be read?');
}

function createPagedAppData() {
  return createLargeAppData({ treatmentCount: 1481, now: DEFAULT_NOW });
}

function createDamagedAppData() {
  const appData = createTemplateAppData(ONE_DAY);
  return {
    ...appData,
    courses: appData.courses.slice(1),
    treatments: appData.treatments.with(0, { ...appData.treatments[0], startTime: '25:00' }),
    expenses: [{ ...appData.expenses[0], amountYen: 0 }],
  };
}

function createCorruptRootScene(...buttonNames) {
  return {
    getAppOptions: () => ({ storedValues: { [APP_DATA_KEY]: '{"meta":' } }),
    runSteps: (page) => pressButtons(page, ...buttonNames),
  };
}

export const BACKUP_STATE_SCENES = {
  'backup-damaged': {
    getAppOptions: () => ({ appData: createDamagedAppData() }),
    async runSteps(page) {
      await openFromTab(page, 'Settings', /^Back up,/, 'Create backup file');
      await waitForHeading(page, 'Some records are damaged');
    },
  },
  'restore-dialog': createTemplateScene(ONE_DAY, (page) =>
    pickFile(page, serializeBackup(createTypicalAppData())),
  ),
  'restore-undoable': createTemplateScene({}, (page) =>
    restoreAppData(page, createTemplateAppData(ONE_DAY)),
  ),
  'restore-invalid': createTemplateScene({}, (page) => pickFile(page, 'date,workplace')),
  'restore-recoverable': createTemplateScene({}, (page) =>
    pickFile(page, serializeBackup(createDamagedAppData())),
  ),
  'restore-partial': createTemplateScene(EARLIER_DAY, async (page) => {
    await pickFile(page, serializeBackup(createDamagedAppData()));
    await pressButtons(page, 'See what can be recovered');
  }),
  'restore-no-room': createTemplateScene(ONE_DAY, async (page) => {
    await pickFile(page, serializeBackup(createTemplateAppData()));
    await page.evaluate(() => {
      globalThis.devServices.storage.set = () => Promise.reject(new Error('Storage is full'));
    });
    await pressButtons(page, 'Restore');
    await waitForHeading(page, 'Could not keep a copy');
  }),
  'restore-busy': createTemplateScene({}, async (page) => {
    await openTab(page, 'Settings');
    // The picker stays open, so the busy state does too.
    await Promise.all([page.waitForEvent('filechooser'), pressButtons(page, /^Restore,/)]);
  }),
  'earlier-copies': createTemplateScene(ONE_DAY, async (page) => {
    await restoreAppData(page, createTemplateAppData(EARLIER_DAY));
    await restoreAppData(page, createTypicalAppData());
    await relaunchWithDailyCopy(page, createTypicalAppData());
    await openFromTab(page, 'Settings', /^Earlier copies/);
  }),
  recovery: createCorruptRootScene('Try again'),
  'recovery-start-over': createCorruptRootScene('Start over', 'Erase'),
  'recovery-impossible': createCorruptRootScene('Recover what can be read'),
  'recovery-copies': createTemplateScene(ONE_DAY, async (page) => {
    await restoreAppData(page, createTemplateAppData(EARLIER_DAY));
    await relaunchWithDailyCopy(page, createTypicalAppData(), { [APP_DATA_KEY]: '{' });
    await page
      .getByText(/Last record 23 Oct/)
      .nth(1)
      .waitFor();
  }),
  'recovery-dialog': {
    getAppOptions: () => ({
      appData: createPagedAppData(),
      storedValues: { [`${APP_DATA_KEY}/treatments/3/a`]: '' },
    }),
    runSteps: openRecoveryDialog,
  },
  'recovery-lost-root': {
    getAppOptions: () => ({ appData: createPagedAppData(), storedValues: { [APP_DATA_KEY]: '' } }),
    async runSteps(page) {
      await relaunchWithDailyCopy(page, createPagedAppData());
      await openRecoveryDialog(page);
    },
  },
  'recovery-lost-rates': createTemplateScene({}, async (page) => {
    const appData = { ...version1Backup, payTerms: version1Backup.payTerms.slice(1) };
    await pickFile(page, serializeBackup(appData));
    await pressButtons(page, 'See what can be recovered');
  }),
  'recovery-unsaved': createTemplateScene({}, async (page) => {
    await relaunchWithDailyCopy(page, createTypicalAppData());
    await page.getByText(/Last record/).waitFor();
  }),
  migration: {
    getAppOptions: () => ({}),
    async runSteps(page) {
      // The daily copy never answers, so the launch stays on this screen.
      await page.addInitScript(() => {
        const dailyCopy = { getWrittenAt: () => new Promise(() => {}) };
        Object.defineProperty(globalThis, 'devServices', {
          set: (services) => Object.assign(services, { dailyCopy }),
        });
      });
      await seedBrowserStorage(page, { appData: version1Backup });
      await page.goto('/');
      await waitForHeading(page, 'Updating your records…');
    },
  },
};
