import { DRAFT_DEFAULTS } from '../../domain/edits/treatmentDraft';
import {
  suggestCourseAndCustomer,
  suggestStartTime,
} from '../../domain/reports/suggestions/treatmentSuggestions';
import { findById } from '../../utils/arrays';
import { toInputText } from '../../utils/formatText';

/** Returns the form's values, with numbers as text, for a stored or a suggested treatment. */
export function toFormValues(treatment) {
  const { extensionMinutes, cardSalesYen, discountYen, adjustmentYen, ...fields } = {
    ...DRAFT_DEFAULTS,
    ...treatment,
  };
  return {
    ...fields,
    extensionMinutes: toInputText(extensionMinutes, 0),
    cardSalesYen: toInputText(cardSalesYen, 0),
    discountYen: toInputText(discountYen, 0),
    adjustmentKind: adjustmentYen < 0 ? 'penalty' : 'bonus',
    adjustmentAmountYen: toInputText(Math.abs(adjustmentYen), 0),
    shouldUseCurrentTerms: false,
  };
}

export function suggestTreatment(appData, { workplaceId, date }, now) {
  const startTime = suggestStartTime(appData, findById(appData.workplaces, workplaceId), date, now);
  return { workplaceId, date, startTime, ...suggestCourseAndCustomer(appData, workplaceId) };
}
