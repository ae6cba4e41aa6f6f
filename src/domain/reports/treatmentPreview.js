import { calculateDraft } from '../edits/treatmentDraft';
import { calculateCashSales } from '../pay/sales';
import { calculateScaledWithholding } from '../pay/withholding';
import { listCommissionParts } from './earnings';

/** The figures of a result of calculateDraft that its terms decide, the most important first. */
const TERMS_FIGURES = {
  commission: ({ commission }) => commission.commissionYen,
  sales: ({ commission }) => commission.salesYen,
  withholding: ({ commission, payTerms }) =>
    calculateScaledWithholding(commission.commissionYen, payTerms),
};

/** Compares a calculated draft with the result of its opposite `shouldUseCurrentTerms`. */
function findTermsDifference(appData, draft, calculatedDraft) {
  const alternative = calculateDraft(appData, {
    ...draft,
    shouldUseCurrentTerms: !draft.shouldUseCurrentTerms,
  });
  const figureName = Object.keys(TERMS_FIGURES).find(
    (name) => TERMS_FIGURES[name](alternative) !== TERMS_FIGURES[name](calculatedDraft),
  );
  return figureName ? { figureName, alternativeCommission: alternative.commission } : null;
}

/**
 * Returns the result of calculateDraft with the commission's `parts`, `cashSalesYen`, and a
 * `termsDifference` that is null when the draft's own terms and the current ones pay it alike.
 */
export function previewTreatment(appData, draft) {
  const calculatedDraft = calculateDraft(appData, draft);
  const { treatment, payTerms, commission } = calculatedDraft;
  return {
    ...calculatedDraft,
    parts: listCommissionParts(calculatedDraft, commission.commissionYen),
    cashSalesYen: calculateCashSales(treatment, payTerms),
    termsDifference: findTermsDifference(appData, draft, calculatedDraft),
  };
}
