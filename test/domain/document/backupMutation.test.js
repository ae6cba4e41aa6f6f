import * as fc from 'fast-check';

import { getMonth, getYear } from '../../../src/domain/dates';
import * as backups from '../../../src/domain/document/backup';
import { summarizeAppData } from '../../../src/domain/document/summary';
import { deleteAttendance, saveAttendance } from '../../../src/domain/edits/attendances';
import { deleteExpense, saveExpense } from '../../../src/domain/edits/expenses';
import * as menu from '../../../src/domain/edits/menu';
import { deletePayout, savePayout } from '../../../src/domain/edits/payouts';
import { recalculateFromDate } from '../../../src/domain/edits/recalculation';
import { deleteTreatment } from '../../../src/domain/edits/treatments';
import * as workplaces from '../../../src/domain/edits/workplaces';
import { getDay } from '../../../src/domain/pay/days';
import { getCurrentPayTerms } from '../../../src/domain/pay/payTerms';
import {
  countDaysSinceBackup,
  isBackupOverdue,
} from '../../../src/domain/reports/calendar/backupReminder';
import { calculateTierProgress } from '../../../src/domain/reports/calendar/tierProgress';
import { calculateExample, getExampleCourse } from '../../../src/domain/reports/payExample';
import { buildStatementDays } from '../../../src/domain/reports/payout/statementDays';
import { buildReport } from '../../../src/domain/reports/report';
import * as suggestions from '../../../src/domain/reports/suggestions/treatmentSuggestions';
import { previewTreatment } from '../../../src/domain/reports/treatmentPreview';
import { buildRecordsCsv } from '../../../src/exports/recordsCsv';
import { describeIssue } from '../../../src/presenters/backup/describeIssue';
import { listDayLedgerLines } from '../../../src/presenters/day/dayLines';
import { buildSettlement } from '../../../src/presenters/day/settlement';
import { buildStatement } from '../../../src/presenters/payout/statement';
import * as breakdowns from '../../../src/presenters/reports/breakdownRows';
import { buildTaxSummary } from '../../../src/presenters/tax/taxSummary';
import { createAppDataRepository } from '../../../src/services/storage/appDataRepository';
import { findById } from '../../../src/utils/arrays';
import { changePaySettings, createContext, editTreatment } from '../../builders';
import { createMemoryStorage } from '../../fakes/createMemoryStorage';
import backup from '../../fixtures/v1-backup.json';

const BACKUP_TEXT = JSON.stringify(backup);
const TODAY = '2026-10-23';
const TIMEOUT_MS = 120_000;
const context = createContext();

/** Returns `{ path, value }` for every value nested in `parent`. */
function listNodes(parent, parentPath = []) {
  if (typeof parent !== 'object' || parent === null) return [];
  return Object.entries(parent).flatMap(([key, value]) => {
    const path = [...parentPath, key];
    return [{ path, value }, ...listNodes(value, path)];
  });
}

/** Returns the backup's text with each `value` set at its `path`. An undefined value deletes. */
function mutateStructure(mutations) {
  const root = JSON.parse(BACKUP_TEXT);
  for (const { path, value } of mutations) {
    const parent = path.slice(0, -1).reduce((node, key) => node?.[key], root);
    if (typeof parent !== 'object' || parent === null) continue;
    if (value === undefined && Array.isArray(parent)) parent.splice(Number(path.at(-1)), 1);
    else parent[path.at(-1)] = structuredClone(value);
  }
  return JSON.stringify(root);
}

function mutateText({ index, deleteCount, text }) {
  return BACKUP_TEXT.slice(0, index) + text + BACKUP_TEXT.slice(index + deleteCount);
}

function readDate(appData, { date, workplaceId }) {
  const [day, month, year] = [date, getMonth(date), getYear(date)].map((period) => ({
    period,
    workplaceId,
  }));
  return [
    listDayLedgerLines(appData, getDay(appData, { date, workplaceId })),
    buildSettlement(appData, day),
    [buildStatement, buildStatementDays].map((read) => read(appData, month)),
    [buildRecordsCsv, ...Object.values(breakdowns)].map((read) => read(appData, year)),
    buildReport(appData, { ...year, workplaceId: null }, TODAY),
    buildTaxSummary(appData, year.period),
    calculateTierProgress(appData, { period: month.period, workplaceId }),
    calculateExample(
      getExampleCourse(appData, workplaceId),
      getCurrentPayTerms(appData, workplaceId),
    ),
    suggestions.suggestCourseAndCustomer(appData, workplaceId),
    suggestions.suggestStartTime(
      appData,
      findById(appData.workplaces, workplaceId),
      date,
      context.now,
    ),
    suggestions.listFrequentCombinations(appData, { workplaceId, date }),
  ];
}

function runReaders(appData) {
  return [
    summarizeAppData(appData),
    [countDaysSinceBackup, isBackupOverdue].map((read) => read(appData, TODAY)),
    appData.treatments.map((treatment) => previewTreatment(appData, treatment)),
    [...appData.treatments, ...appData.expenses].map((record) => readDate(appData, record)),
  ];
}

/** Returns the document that each edit produces. */
function runEdits(appData) {
  const { treatments, expenses, courses, attendances = [], payouts = [] } = appData;
  const workplaceId = appData.meta.activeWorkplaceId;
  const sources = { shouldUseCurrentRates: true, shouldUseCurrentPrices: true };
  const extended = workplaces.addWorkplace(appData, { template: 'aroma', name: 'Kaori' }, context);
  const collectionName = 'courses';
  return [
    ...treatments.map((record) => editTreatment(appData, record, { date: TODAY }).appData),
    ...treatments.slice(0, 1).map(({ id }) => deleteTreatment(appData, id).appData),
    ...expenses.map((record) => deleteExpense(saveExpense(appData, record, context), record.id)),
    ...attendances.map((day) => saveAttendance(deleteAttendance(appData, day), day, context)),
    ...payouts.map((payout) => savePayout(deletePayout(appData, payout), payout, context)),
    ...courses
      .slice(0, 1)
      .flatMap(({ id }) => [
        menu.updateMenuItem(appData, { collectionName, id, fields: { priceYen: 1 } }),
        menu.reorderMenuItems(appData, { collectionName, orderedIds: [id] }),
        menu.deleteMenuItem(appData, { collectionName, id }),
      ]),
    menu.addMenuItem(
      appData,
      { collectionName, workplaceId, fields: { name: 'Foot', minutes: 30, priceYen: 1 } },
      context,
    ),
    changePaySettings(appData, { rateNominatedPct: 55 }, { shouldApplyToMonth: true }),
    recalculateFromDate(appData, { workplaceId, fromDate: '2026-09-01', ...sources }, context),
    workplaces.archiveWorkplace(extended, workplaceId),
    workplaces.deleteWorkplace(extended, workplaceId),
  ];
}

function replaceNonFiniteNumber(_, value) {
  return typeof value === 'number' && !Number.isFinite(value) ? 'NaN' : value;
}

/** Resolves to 'refused' or 'restored'. Rejects when a restored document is not usable. */
async function checkBackupText(text) {
  let parsedAppData;
  try {
    parsedAppData = backups.parseBackup(text);
  } catch (error) {
    expect(error).toBeInstanceOf(backups.InvalidBackupError);
    expect(describeIssue(error.issue)).not.toMatch(/undefined|NaN/);
    return 'refused';
  }
  const storage = createMemoryStorage();
  await createAppDataRepository(storage).replaceAppData(parsedAppData);
  const { appData } = await createAppDataRepository(storage).loadAppData();
  const results = [runReaders(appData), runEdits(appData)];

  expect(JSON.stringify(results, replaceNonFiniteNumber)).not.toMatch(/NaN|Invalid Date/);
  return 'restored';
}

const NODES = listNodes(backup);
const nodeArbitrary = fc.constantFrom(...NODES);
const boundaryValueArbitrary = fc.constantFrom(
  ...[undefined, null, true, [], {}, [null], 0, -1, 0.5, 1, 100, 600, 9_999_999, 1e15, 1e308],
  ...['', '0', '__proto__', '0000-01-01', '2026-02-30', '9999-12-31', '2026-09', '24:00'],
);

function createStructureArbitrary(mutationArbitrary) {
  return fc.array(mutationArbitrary, { minLength: 1, maxLength: 2 });
}

const replacedValues = createStructureArbitrary(
  fc.record({ path: nodeArbitrary.map(({ path }) => path), value: boundaryValueArbitrary }),
);
const exchangedValues = createStructureArbitrary(
  nodeArbitrary.chain(({ path }) => {
    const sameKeyNodes = NODES.filter((node) => node.path.at(-1) === path.at(-1));
    return fc.constantFrom(...sameKeyNodes).map(({ value }) => ({ path, value }));
  }),
);
const addedFields = createStructureArbitrary(
  fc
    .tuple(
      fc.constantFrom([], ...NODES.map(({ path }) => path).filter((path) => path.length === 2)),
      fc.constantFrom('date', 'period', 'workplaceId', 'tiers', 'pageSlots', 'replacedSlot'),
      boundaryValueArbitrary,
    )
    .map(([path, key, value]) => ({ path: [...path, key], value })),
);
const textEdits = fc.record({
  index: fc.nat(BACKUP_TEXT.length),
  deleteCount: fc.constantFrom(0, 1, 2, 40, BACKUP_TEXT.length),
  text: fc.constantFrom('', '0', '9', '-', '.', 'e9', '"', ',', '}', '\\', '\0', '\uFEFF', 'あ'),
});

test.each([
  ['replaced or deleted values', replacedValues, mutateStructure],
  ['values taken from other records', exchangedValues, mutateStructure],
  ['added fields', addedFields, mutateStructure],
  ['damaged text', textEdits, mutateText],
])(
  'a backup with %s is refused, or is restored and usable',
  async (_, mutationArbitrary, mutateBackup) => {
    const outcomes = new Set();
    const property = fc.asyncProperty(mutationArbitrary, async (mutation) => {
      outcomes.add(await checkBackupText(mutateBackup(mutation)));
    });
    await fc.assert(property, { seed: 20261023, numRuns: 50 });

    expect([...outcomes].sort()).toEqual(['refused', 'restored']);
  },
  TIMEOUT_MS,
);
