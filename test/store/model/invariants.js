import { getMonth } from '../../../src/domain/dates';
import { parseBackup, serializeBackup } from '../../../src/domain/document/backup';
import { DATED_COLLECTION_NAMES } from '../../../src/domain/document/collections';
import { calculateTotals } from '../../../src/domain/pay/totals';
import { loadStoredAppData } from '../support';

function listDatedRecords(appData) {
  return DATED_COLLECTION_NAMES.flatMap((collectionName) => appData[collectionName]);
}

function listMonthScopes(records) {
  const scopes = records.map(({ date, period, workplaceId }) => ({
    period: getMonth(date ?? period),
    workplaceId,
  }));
  return [...new Map(scopes.map((scope) => [scope.period + scope.workplaceId, scope])).values()];
}

export function expectOtherMonthsUnchanged(before, after, { canChange = () => false }) {
  const scopes = listMonthScopes([before, after].flatMap(listDatedRecords)).filter(
    (scope) => !canChange(scope),
  );
  const listTotals = (appData) =>
    scopes.map((scope) => ({ ...scope, ...calculateTotals(appData, scope) }));

  expect(listTotals(after)).toEqual(listTotals(before));
}

export function expectPlannedRecords(before, after, plan) {
  const { input, savedIn, savedFields = input, isRemoved = () => false } = plan;
  const previousRecords = listDatedRecords(before);
  const remainingIds = new Set(listDatedRecords(after).map(({ id }) => id));

  expect(previousRecords.filter(({ id }) => !remainingIds.has(id))).toEqual(
    previousRecords.filter(isRemoved),
  );
  if (savedIn) expect(after[savedIn]).toContainEqual(expect.objectContaining(savedFields));
}

/** The state is the model's, and storage holds a valid document no older than the acknowledged. */
export async function expectModelMatch(model, { store, memoryStorage }) {
  const storedText = serializeBackup(await loadStoredAppData(memoryStorage));

  // Compared as booleans, because a diff of two whole documents would bury the counterexample.
  expect({
    isStateCurrent: serializeBackup(store.getState().appData) === model.current.text,
    isStoredVersionAllowed: model.storableVersions.some(({ text }) => text === storedText),
  }).toEqual({ isStateCurrent: true, isStoredVersionAllowed: true });
  expect(() => parseBackup(storedText)).not.toThrow();
}
