import { calculateDraft } from '../edits/treatmentDraft';
import { saveTreatment } from '../edits/treatments';
import { calculateTotals } from '../pay/totals';
import { listCommissionParts } from './earnings';

/**
 * Returns the result of calculateDraft with the commission's `parts`, and `dayTotals`
 * as they would stand once the draft is saved.
 */
export function previewTreatment(appData, draft, now) {
  const calculatedDraft = calculateDraft(appData, draft);
  const saved = saveTreatment(appData, draft, { now, createId: () => 'preview' });
  const dayTotals = calculateTotals(saved.appData, {
    period: draft.date,
    workplaceId: draft.workplaceId,
  });
  return {
    ...calculatedDraft,
    parts: listCommissionParts(calculatedDraft, calculatedDraft.commission.commissionYen),
    dayTotals,
  };
}
