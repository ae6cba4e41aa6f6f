import { serializeBackup } from '../../../../src/domain/document/backup';
import { APP_DATA_KEY } from '../../../../src/services/storage/storageKeys';
import {
  getControl,
  openTab,
  pressButtons,
  uploadFile,
} from '../../../../test/e2e/support/actions';
import { openFromTab } from '../../../../test/e2e/support/routes';
import { DEFAULT_NOW } from '../../../../test/fakes/createFakeClock';
import version1Backup from '../../../../test/fixtures/v1-backup.json';
import { createLargeAppData } from '../../../sampleData/createLargeAppData';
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

/** Reloads with a daily copy of `text`, which the preview otherwise lacks. Without one, it never answers. */
async function reloadWithDailyCopy(page, text) {
  await page.addInitScript((copyText) => {
    const dailyCopy = {
      getWrittenAt: () => new Promise((resolve) => copyText && resolve(new Date())),
      isCommitted: async () => false,
      read: async () => copyText,
    };
    Object.defineProperty(globalThis, 'devServices', {
      set: (services) => Object.assign(services, { dailyCopy }),
    });
  }, text);
  await page.reload();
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
    await reloadWithDailyCopy(page, serializeBackup(createTypicalAppData()));
    await openFromTab(page, 'Settings', /^Earlier copies/);
  }),
  recovery: createCorruptRootScene('Try again'),
  'recovery-start-over': createCorruptRootScene('Start over', 'Erase'),
  'recovery-impossible': createCorruptRootScene('Recover what can be read'),
  'recovery-copies': createTemplateScene(ONE_DAY, async (page) => {
    await restoreAppData(page, createTemplateAppData(EARLIER_DAY));
    await page.evaluate((key) => globalThis.devServices.storage.set(key, '{'), APP_DATA_KEY);
    await reloadWithDailyCopy(page, serializeBackup(createTypicalAppData()));
    await waitForHeading(page, 'We couldn’t open your records');
  }),
  'recovery-dialog': {
    getAppOptions: () => ({
      appData: createLargeAppData({ treatmentCount: 1481, now: DEFAULT_NOW }),
      storedValues: { [`${APP_DATA_KEY}/treatments/3/a`]: '' },
    }),
    async runSteps(page) {
      await pressButtons(page, 'Recover what can be read');
      await waitForHeading(page, 'Recover what can be read?');
    },
  },
  'recovery-unsaved': createTemplateScene({}, async (page) => {
    await reloadWithDailyCopy(page, serializeBackup(createTypicalAppData()));
    await waitForHeading(page, 'Some records were not saved');
  }),
  migration: {
    getAppOptions: () => ({ appData: version1Backup }),
    async runSteps(page) {
      await reloadWithDailyCopy(page, null);
      await waitForHeading(page, 'Updating your records…');
    },
  },
};
