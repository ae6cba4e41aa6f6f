// A version is `{ text, replaced }`: a serialized document, and the `{ text, expiryMs }` of the one
// that its last restore replaced, or null. The model holds:
//   current           the version that the store must show
//   storableVersions  the last acknowledged version, and each later one whose write reported failure
//   undoText          the document that undoLastEdit must return to, or null
//   backupTexts       the backups that can be restored
import * as fc from 'fast-check';

import { parseBackup, serializeBackup } from '../../../src/domain/document/backup';
import { dateArbitrary } from '../../domain/support/arbitraries';
import { advanceClock, DAY_MS, HOUR_MS, launchStore, waitForStorage } from '../support';
import { EDITS, selectItem } from './edits';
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

function getReplacedText({ replaced }, { clock }) {
  return replaced && clock.getNow().getTime() <= replaced.expiryMs ? replaced.text : null;
}

async function loadReplacedText({ getState, actions }) {
  await actions.refreshReplacedAt();
  return getState().replacedAt && serializeBackup(await actions.loadReplacedAppData());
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

async function restoreText(model, store, backupText) {
  const appData = parseBackup(backupText);
  const text = serializeBackup(appData);
  const expiryMs = store.services.clock.getNow().getTime() + 7 * DAY_MS;
  const version = { text, replaced: { text: model.current.text, expiryMs } };
  const [{ status }] = await Promise.allSettled([store.actions.restoreAppData(appData)]);
  if (!store.storage.isStopped()) expect(status).toBe('fulfilled');
  recordWrite(model, version, status === 'fulfilled');
  if (status === 'fulfilled') Object.assign(model, { current: version, undoText: null });
}

function createBackup(model) {
  model.backupTexts = [model.current.text, ...model.backupTexts];
}

function restoreBackup(model, { store }, { index }) {
  return restoreText(model, store, selectItem(model.backupTexts, index));
}

async function undoRestore(model, { store }, { failure }) {
  store.storage.resumeCalls();
  const text = await loadReplacedText(store);
  expect(text === getReplacedText(model.current, store.services)).toBe(true);
  if (failure) store.storage.stopAfterCalls(failure);
  if (text) await restoreText(model, store, text);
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
  const replacedText = await loadReplacedText(system.store);
  const loadedVersion = model.storableVersions.find(
    (version) => version.text === text && getReplacedText(version, services) === replacedText,
  );

  expect(loadedVersion).toBeDefined();
  Object.assign(model, {
    current: loadedVersion,
    storableVersions: [loadedVersion],
    undoText: null,
  });
}

// A save makes a few storage calls. A restore, or the first save after a launch, makes hundreds.
const failureArbitrary = fc.record({
  callCount: fc.oneof({ arbitrary: fc.nat(4), weight: 3 }, fc.nat(350)),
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
  ...EDITS.map(createEditArbitrary),
  { weight: 3, arbitrary: createCommandArbitrary(undoEdit) },
  { weight: 1, arbitrary: createCommandArbitrary(createBackup) },
  { weight: 2, arbitrary: createCommandArbitrary(restoreBackup, { index: fc.nat(9) }) },
  { weight: 2, arbitrary: createCommandArbitrary(undoRestore) },
  { weight: 2, arbitrary: createCommandArbitrary(retrySave) },
  { weight: 2, arbitrary: createCommandArbitrary(advanceTime, { hourCount: fc.nat(300) }) },
  { weight: 3, arbitrary: createCommandArbitrary(restartApp) },
);
