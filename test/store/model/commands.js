// A version is `{ text, replaced }`: a serialized document, and the `{ text, expiryMs }` of the one
// that its last restore replaced, or null. The model holds:
//   current           the version that the store must show
//   storableVersions  the last acknowledged version, and each later one whose write reported failure
//   undoText          the document that undoLastEdit must return to, or null
//   backupTexts       the backups that can be restored
import * as fc from 'fast-check';

import { createEmptyAppData } from '../../../src/domain/document/appData';
import { parseBackup, serializeBackup } from '../../../src/domain/document/backup';
import { dateArbitrary } from '../../domain/support/arbitraries';
import {
  advanceClock,
  DAY_MS,
  HOUR_MS,
  launchStore,
  readEarlierCopies,
  waitForStorage,
} from '../support';
import { DAMAGE_FIELDS, damageStorage } from './damage';
import { EDITS, selectItem } from './edits';
import { ENTRY_EDITS } from './entryEdits';
import { expectModelMatch, expectOtherMonthsUnchanged, expectPlannedRecords } from './invariants';

function recordWrite(model, version, isAcknowledged) {
  model.storableVersions = isAcknowledged ? [version] : [...model.storableVersions, version];
}

async function recordSave(model, store, text) {
  await waitForStorage();
  const isAcknowledged = !store.getState().hasAppDataSaveError;
  if (!store.storage.isStopped()) expect(isAcknowledged).toBe(true);
  model.current = { ...model.current, text };
  recordWrite(model, model.current, isAcknowledged);
}

function isRetained({ expiryMs }, { clock }) {
  return clock.getNow().getTime() <= expiryMs;
}

/** Returns the text that a document has after validation, which orders its keys. */
function normalizeText(text) {
  return serializeBackup({ ...createEmptyAppData(), ...parseBackup(text) });
}

async function listCopyTexts(store) {
  store.storage.resumeCalls();
  await store.actions.refreshEarlierCopies();
  return (await readEarlierCopies(store)).map(serializeBackup);
}

async function applyEdit(model, { store }, values, createPlan) {
  const before = store.getState().appData;
  const workplace = selectItem(before.workplaces, values.workplaceIndex);
  const plan = createPlan(values, {
    appData: before,
    workplace,
    now: store.services.clock.getNow(),
  });
  if (!plan) return;

  store.actions[plan.actionName](plan.input);
  const after = store.getState().appData;
  expectPlannedRecords(before, after, plan);
  expectOtherMonthsUnchanged(before, after, plan);
  model.undoText = plan.isUndoable ? model.current.text : null;
  await recordSave(model, store, serializeBackup(after));
}

async function undoEdit(model, { store }) {
  store.actions.undoLastEdit();
  if (model.undoText) await recordSave(model, store, model.undoText);
  model.undoText = null;
}

async function restoreText(model, store, backupText, failure) {
  const oldestCopyText = (await listCopyTexts(store)).at(-1);
  const appData = parseBackup(backupText);
  const expiryMs = store.services.clock.getNow().getTime() + 7 * DAY_MS;
  const replaced = { text: normalizeText(model.current.text), expiryMs };
  const version = { text: serializeBackup(appData), replaced };

  if (failure) store.storage.stopAfterCalls(failure);
  const [{ status }] = await Promise.allSettled([store.actions.restoreAppData(appData)]);
  if (!store.storage.isStopped()) expect(status).toBe('fulfilled');
  recordWrite(model, version, status === 'fulfilled');
  if (status === 'rejected') return;

  Object.assign(model, { current: version, undoText: null });
  const copyTexts = await listCopyTexts(store);
  expect({
    isNewestKept: copyTexts[0] === replaced.text,
    isOldestKept: copyTexts.at(-1) === (oldestCopyText ?? replaced.text),
    isWithinLimit: copyTexts.length <= 5,
  }).toEqual({ isNewestKept: true, isOldestKept: true, isWithinLimit: true });
}

function createBackup(model) {
  model.backupTexts = [model.current.text, ...model.backupTexts];
}

function restoreBackup(model, { store }, { index, failure }) {
  return restoreText(model, store, selectItem(model.backupTexts, index), failure);
}

async function restoreEarlierCopy(model, { store }, { index, failure }) {
  const text = selectItem(await listCopyTexts(store), index);
  if (text) await restoreText(model, store, text, failure);
}

async function retrySave(model, { store }) {
  if (!store.getState().hasAppDataSaveError) return;
  await store.actions.retrySave();
  await recordSave(model, store, model.current.text);
}

function advanceTime(_, { store }, { hourCount }) {
  advanceClock(store.services, hourCount * HOUR_MS);
}

async function restartApp(model, system) {
  const { services } = system.store;
  services.storage.resumeCalls();
  system.store = await launchStore(services);
  const text = serializeBackup(system.store.getState().appData);
  const copyTexts = await listCopyTexts(system.store);
  const hasCopy = ({ replaced }) =>
    !replaced || !isRetained(replaced, services) || copyTexts.includes(replaced.text);
  const loadedVersion = model.storableVersions.find(
    (version) => version.text === text && hasCopy(version),
  );

  expect(loadedVersion).toBeDefined();
  Object.assign(model, {
    current: loadedVersion,
    storableVersions: [loadedVersion],
    undoText: null,
  });
}

async function restoreAcrossRestarts(model, system, { indexes }) {
  for (const index of indexes) {
    await restoreBackup(model, system, { index });
    await restartApp(model, system);
  }
}

async function damageAndRecover(model, system, values) {
  await restartApp(model, system);
  const intactAppData = JSON.parse(normalizeText(model.current.text));
  const damagedIds = damageStorage(system.memoryStorage, values);
  const treatments = intactAppData.treatments.filter(({ id }) => !damagedIds.includes(id));
  const text = serializeBackup({ ...intactAppData, treatments });

  system.store = await launchStore(system.store.services);
  const { appData, damage } = await system.store.actions.recoverCurrentData();
  expect({
    hasEveryIntactRecord: serializeBackup(appData) === text,
    // A cut root does not say how many records it held.
    isLossReported:
      damage?.truncatedNames.includes('treatments') ||
      (damage?.lostCounts.treatments ?? 0) === damagedIds.length,
  }).toEqual({ hasEveryIntactRecord: true, isLossReported: true });

  // The copy of the damaged data recovers to the same text.
  model.current = { ...model.current, text };
  await restoreText(model, system.store, text);
}

// A save makes a few storage calls. A restore, or the first save after a launch, makes over 100.
const failureArbitrary = fc.record({
  callCount: fc.oneof({ arbitrary: fc.nat(4), weight: 3 }, fc.nat(30), fc.nat(150)),
  isFirstFailureApplied: fc.boolean(),
});

/** Storage stops during one command in three, and works again for the next. */
function createCommandArbitrary(runCommand, fields = {}, name = runCommand.name) {
  const failure = fc.oneof({ arbitrary: fc.constant(null), weight: 2 }, failureArbitrary);
  return fc.record({ ...fields, failure }).map((values) => ({
    check: () => true,
    async run(model, system) {
      system.store.storage.resumeCalls();
      if (values.failure) system.store.storage.stopAfterCalls(values.failure);
      await runCommand(model, system, values);
      await expectModelMatch(model, system);
    },
    toString: () => `${name}(${JSON.stringify(values)})`,
  }));
}

function createEditArbitrary({ createPlan, fields, weight }) {
  const arbitrary = createCommandArbitrary(
    (model, system, values) => applyEdit(model, system, values, createPlan),
    { ...fields, date: dateArbitrary, index: fc.nat(999), workplaceIndex: fc.nat(11) },
    createPlan.name,
  );
  return { arbitrary, weight };
}

export const commandArbitrary = fc.oneof(
  ...[...EDITS, ...ENTRY_EDITS].map(createEditArbitrary),
  { weight: 3, arbitrary: createCommandArbitrary(undoEdit) },
  { weight: 1, arbitrary: createCommandArbitrary(createBackup) },
  { weight: 2, arbitrary: createCommandArbitrary(restoreBackup, { index: fc.nat(9) }) },
  { weight: 2, arbitrary: createCommandArbitrary(restoreEarlierCopy, { index: fc.nat(4) }) },
  {
    weight: 1,
    arbitrary: createCommandArbitrary(restoreAcrossRestarts, {
      indexes: fc.array(fc.nat(9), { minLength: 2, maxLength: 6 }),
    }),
  },
  { weight: 3, arbitrary: createCommandArbitrary(damageAndRecover, DAMAGE_FIELDS) },
  { weight: 2, arbitrary: createCommandArbitrary(retrySave) },
  { weight: 2, arbitrary: createCommandArbitrary(advanceTime, { hourCount: fc.nat(300) }) },
  { weight: 3, arbitrary: createCommandArbitrary(restartApp) },
);
