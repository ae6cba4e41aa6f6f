// Empty, busy and error states. Each is `{ getAppOptions(), runSteps(page) }`, where the options are
// those of openApp. `expectsError` marks a scene that makes the app log an error.
import { fillFields, getControl, openTab, pressButtons } from '../../../test/e2e/support/actions';
import {
  openFromTab,
  openMenuSection,
  openWorkplaceEditor,
  openYearReport,
  TODAY_CELL,
} from '../../../test/e2e/support/routes';
import { createTemplateAppData, createTemplateScene } from './sceneData';
import { BACKUP_STATE_SCENES } from './states/backupStates';
import { CALENDAR_STATE_SCENES } from './states/calendarStates';
import { DAY_STATE_SCENES } from './states/dayStates';
import { LOCK_STATE_SCENES } from './states/lockStates';
import { RECORD_FORM_STATE_SCENES } from './states/recordFormStates';
import { SEARCH_STATE_SCENES } from './states/searchStates';
import { TAX_STATE_SCENES } from './states/taxStates';
import { WORKPLACE_STATE_SCENES } from './states/workplaceStates';

const PLAIN_DAY = {
  workplace: { withholdingOn: true },
  tiers: [{ minMonthlyNominations: 4, bonusPct: 5 }],
  treatments: [
    { startTime: '13:00', optionNames: ['Lymph care'] },
    {
      startTime: '15:30',
      courseName: 'Standard 90',
      customerType: 'nominated',
      optionNames: ['Extra oil'],
    },
    { startTime: '19:00', courseName: 'Long 120', customerType: 'regular' },
  ],
  expenses: [{ amountYen: 596, memo: 'Train, round trip' }],
};

function waitForButton(page, name) {
  return getControl(page, 'button', name).waitFor();
}

export const STATE_SCENES = {
  ...BACKUP_STATE_SCENES,
  ...CALENDAR_STATE_SCENES,
  ...DAY_STATE_SCENES,
  ...LOCK_STATE_SCENES,
  ...RECORD_FORM_STATE_SCENES,
  ...SEARCH_STATE_SCENES,
  ...TAX_STATE_SCENES,
  ...WORKPLACE_STATE_SCENES,
  'first-run': {
    getAppOptions: () => ({}),
    runSteps: (page) => waitForButton(page, 'Start tracking'),
  },
  'first-run-error': {
    getAppOptions: () => ({}),
    runSteps: (page) => pressButtons(page, 'Start tracking'),
  },
  'calendar-empty': createTemplateScene({ workplace: { hasReviewedRates: false } }, (page) =>
    openTab(page, 'Calendar'),
  ),
  'calendar-reminder': createTemplateScene(
    PLAIN_DAY,
    (page) => waitForButton(page, 'Dismiss backup reminder'),
    {
      now: new Date('2026-11-30T12:00:00+09:00'),
    },
  ),
  'day-plain': createTemplateScene(PLAIN_DAY, (page) => pressButtons(page, TODAY_CELL)),
  'calendar-hidden': createTemplateScene(PLAIN_DAY, (page) => pressButtons(page, 'Hide amounts')),
  'day-hidden': createTemplateScene(PLAIN_DAY, (page) =>
    pressButtons(page, TODAY_CELL, 'Hide amounts'),
  ),
  'report-hidden': createTemplateScene(PLAIN_DAY, (page) =>
    openFromTab(page, 'Reports', 'Hide amounts'),
  ),
  'statement-partly-checked': createTemplateScene(
    {
      workplace: { payCycle: 'daily' },
      treatments: [{ date: '2026-10-22' }, {}],
      payouts: [{ period: '2026-10-22', receivedYen: 6000 }],
    },
    (page) => openFromTab(page, 'Reports', /^Pay statement/),
  ),
  'payout-to-salon': createTemplateScene(
    { workplace: { payCycle: 'daily', salonFeePerDayYen: 7000 }, treatments: [{}] },
    (page) => pressButtons(page, TODAY_CELL, 'Another amount'),
  ),
  'day-too-far-ahead': createTemplateScene({}, async (page) => {
    await pressButtons(page, /choose a month/, 'Next year');
    await getControl(page, 'radio', 'December 2027').tap();
    await pressButtons(page, 'Friday 3 December');
  }),
  'treatment-plain': createTemplateScene(PLAIN_DAY, (page) =>
    pressButtons(page, TODAY_CELL, /^15:30/),
  ),
  'treatment-yesterday': createTemplateScene({}, (page) => pressButtons(page, 'Add treatment'), {
    now: new Date('2026-10-24T01:30:00+09:00'),
  }),
  'treatment-no-course': createTemplateScene({ courses: [] }, (page) =>
    pressButtons(page, 'Add treatment', 'Save'),
  ),
  'expense-error': createTemplateScene({}, (page) =>
    pressButtons(page, TODAY_CELL, 'Add expense', 'Save'),
  ),
  'discard-dialog': createTemplateScene({}, async (page) => {
    await pressButtons(page, 'Add treatment');
    await fillFields(page, { Note: '肩こり' });
    await pressButtons(page, 'Close');
  }),
  'save-failure': createTemplateScene(PLAIN_DAY, async (page) => {
    await pressButtons(page, TODAY_CELL);
    await page.evaluate(() => {
      globalThis.devServices.storage.set = () => Promise.reject(new Error('Storage is full'));
    });
    await pressButtons(page, /^Add Long 120/);
  }),
  'workplace-error': createTemplateScene({}, async (page) => {
    await openWorkplaceEditor(page);
    await fillFields(page, { Regular: '160' });
    await pressButtons(page, 'Save changes');
  }),
  'options-empty': createTemplateScene({ options: [] }, (page) => openMenuSection(page, 'Options')),
  'courses-archived': createTemplateScene(PLAIN_DAY, (page) =>
    openMenuSection(page, 'Courses', /^Standard 60/, 'Delete course', 'Archive'),
  ),
  'report-empty': createTemplateScene({}, (page) => openTab(page, 'Reports')),
  'report-one-day': createTemplateScene(PLAIN_DAY, (page) => openTab(page, 'Reports')),
  'report-negative-month': createTemplateScene({ expenses: [{ amountYen: 4200 }] }, (page) =>
    openTab(page, 'Reports'),
  ),
  'report-negative-year': createTemplateScene(
    { treatments: [{}], expenses: [{ date: '2026-03-02', amountYen: 4200 }] },
    (page) => openYearReport(page),
  ),
  'csv-empty': createTemplateScene({}, async (page) => {
    await openTab(page, 'Settings');
    await pressButtons(page, /^Export CSV/, 'Export');
  }),
  'overlay-error': {
    ...createTemplateScene({}, async (page) => {
      await page.evaluate(() => {
        globalThis.devServices.pickTime = ({ title, openSheet }) =>
          openSheet({
            title,
            renderContent() {
              throw new Error('renderContent failed');
            },
          });
      });
      await pressButtons(page, 'Add treatment', /^Start time/);
      await waitForButton(page, 'Try again');
    }),
    expectsError: true,
  },
  error: {
    getAppOptions: () => ({ appData: { ...createTemplateAppData(PLAIN_DAY), payTerms: [] } }),
    runSteps: (page) => waitForButton(page, 'Save a backup'),
    expectsError: true,
  },
};
