import { savePaySettings } from '../../src/domain/edits/paySettings';
import { saveTreatment } from '../../src/domain/edits/treatments';
import { createContext } from './createContext';

/** Changes pay fields or `tiers` of the active workplace. By default, logged records keep theirs. */
export function changePaySettings(appData, fields, { shouldApplyToMonth = false, now } = {}) {
  const request = { workplaceId: appData.meta.activeWorkplaceId, fields, shouldApplyToMonth };
  return savePaySettings(appData, request, createContext(now));
}

/** Saves a stored `treatment` with `fields` changed, and returns the result of saveTreatment. */
export function editTreatment(appData, treatment, fields) {
  return saveTreatment(appData, { ...treatment, ...fields }, createContext());
}
