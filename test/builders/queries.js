import { sortByCreation } from '../../src/domain/document/datedRecords';
import { listDays } from '../../src/domain/pay/days';
import { calculateTotals } from '../../src/domain/pay/totals';
import { buildDaysLedger } from '../../src/presenters/ledger';

/** Returns the workplace, course or option called `name`. */
export function getByName(records, name) {
  const record = records.find((candidate) => candidate.name === name);
  if (!record) throw new RangeError(`name must match a record, received ${name}`);
  return record;
}

/** Returns the `{ period, workplaceId }` of the active workplace. */
export function getScope(appData, period) {
  return { period, workplaceId: appData.meta.activeWorkplaceId };
}

/** Returns the totals of the active workplace. */
export function getTotals(appData, period) {
  return calculateTotals(appData, getScope(appData, period));
}

export function getLedger(appData, scope) {
  return buildDaysLedger(appData, listDays(appData, scope), calculateTotals(appData, scope));
}

/** Returns one field of every treatment, in the order in which they were logged. */
export function listTreatmentValues(appData, fieldName) {
  return sortByCreation(appData.treatments).map((treatment) => treatment[fieldName]);
}
