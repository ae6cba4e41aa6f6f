import { findById } from '../../utils/arrays';
import { changeRecords } from '../document/datedRecords';
import { listCommissionChanges, listMonthScopes } from '../pay/monthCommissions';
import { getRecordPayTerms, storePayTerms } from '../pay/payTerms';
import { calculateDraft, findStoredTreatment } from './treatmentDraft';

/**
 * Applies one change, then recalculates each month that the treatment left or entered.
 * `recalculatedCount` is the number of other treatments whose rate or commission changed, and
 * `tierBasis` is that of this treatment's terms.
 */
function changeTreatment(appData, { before, after }) {
  let nextAppData = changeRecords(appData, 'treatments', [{ before, after }]);
  let recalculatedCount = 0;
  for (const monthScope of listMonthScopes([before, after].filter(Boolean))) {
    const changes = listCommissionChanges(nextAppData, monthScope);
    nextAppData = changeRecords(nextAppData, 'treatments', changes);
    recalculatedCount += changes.length;
  }
  const { tierBasis } = getRecordPayTerms(appData, after ?? before);
  return { appData: nextAppData, recalculatedCount, tierBasis };
}

/** Adds or edits a treatment. Returns `{ appData, treatment, recalculatedCount, tierBasis }`. */
export function saveTreatment(appData, draft, { now, createId }) {
  const before = findStoredTreatment(appData, draft);
  const { treatment: fields, payTerms, commission } = calculateDraft(appData, draft);
  const stored = storePayTerms(appData, payTerms, createId);
  const treatment = {
    ...fields,
    id: before?.id ?? createId(),
    payTermsId: stored.payTermsId,
    appliedRatePct: commission.appliedRatePct,
    commissionYen: commission.commissionYen,
    createdAt: before?.createdAt ?? now.toISOString(),
    updatedAt: now.toISOString(),
  };
  return { ...changeTreatment(stored.appData, { before, after: treatment }), treatment };
}

/** Returns `{ appData, recalculatedCount, tierBasis }`. */
export function deleteTreatment(appData, treatmentId) {
  return changeTreatment(appData, { before: findById(appData.treatments, treatmentId) });
}
