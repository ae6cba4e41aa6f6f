import { listCommissionParts } from './earnings';
import { listDayRuleLines } from './ledger';
import { calculateTotals } from './totals';
import { calculateDraft } from './treatmentDraft';
import { saveTreatment } from './treatments';

/**
 * Returns the result of calculateDraft with the commission's `parts`, and `dayRuleLines`: the ledger
 * lines of the per-day rules as they would stand once the draft is saved.
 */
export function previewTreatment(appData, draft, now) {
  const calculatedDraft = calculateDraft(appData, draft, now);
  const saved = saveTreatment(appData, draft, { now, createId: () => 'preview' });
  const dayTotals = calculateTotals(saved.appData, {
    period: draft.date,
    workplaceId: draft.workplaceId,
  });
  return {
    ...calculatedDraft,
    parts: listCommissionParts(calculatedDraft, calculatedDraft.commission.commissionYen),
    dayRuleLines: listDayRuleLines(dayTotals),
  };
}
