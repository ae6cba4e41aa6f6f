// Turns the values of the form, with numbers as typed text, into a treatment draft.
import { z } from 'zod';

import { CUSTOMER_PAYMENT_METHODS, CUSTOMER_TYPES } from '../../domain/document/enums';
import { idSchema } from '../../domain/document/schemas/fieldSchemas';
import { calculateDraft, findStoredTreatment } from '../../domain/edits/treatmentDraft';
import {
  createRecordDateInput,
  dateInput,
  extensionMinutesInput,
  noteInput,
  optionIdsInput,
  positiveYenInput,
  timeInput,
  yenOrZeroInput,
} from '../forms/inputSchemas';

const treatmentFieldsSchema = z.object({
  id: idSchema.optional(),
  workplaceId: idSchema,
  date: dateInput,
  startTime: timeInput,
  courseId: z.string('Choose a course.'),
  customerType: z.enum(CUSTOMER_TYPES),
  optionIds: optionIdsInput,
  extensionMinutes: extensionMinutesInput,
  paymentMethod: z.enum(CUSTOMER_PAYMENT_METHODS),
  cardSalesYen: yenOrZeroInput.catch(0),
  note: noteInput,
  discountYen: yenOrZeroInput,
  adjustmentKind: z.enum(['bonus', 'penalty']),
  adjustmentAmountYen: yenOrZeroInput,
  shouldUseCurrentTerms: z.boolean().optional(),
});

function toTreatmentDraft({ adjustmentKind, adjustmentAmountYen, ...fields }) {
  const adjustmentYen =
    adjustmentKind === 'penalty' ? 0 - adjustmentAmountYen : adjustmentAmountYen;
  return { ...fields, adjustmentYen };
}

/** For the live preview, in which a number that does not parse yet counts as 0. */
export const treatmentPreviewSchema = treatmentFieldsSchema
  .omit({ note: true })
  .extend({
    extensionMinutes: extensionMinutesInput.catch(0),
    discountYen: yenOrZeroInput.catch(0),
    adjustmentAmountYen: yenOrZeroInput.catch(0),
  })
  .transform(toTreatmentDraft);

/** `cardSalesYen` is validated only for the `paymentMethod` that shows it. */
export function createTreatmentFormSchema({ appData, now, storedDate, paymentMethod }) {
  return treatmentFieldsSchema
    .extend({
      date: createRecordDateInput({ now, storedDate }),
      ...(paymentMethod === 'split' && { cardSalesYen: positiveYenInput }),
    })
    .transform((values, context) => {
      const draft = toTreatmentDraft(values);
      const { treatment, commission } = calculateDraft(appData, draft);
      const addIssue = (name, message) =>
        context.addIssue({ code: 'custom', path: [name], message });
      if (draft.discountYen > treatment.coursePriceSnap) {
        addIssue('discountYen', 'A discount cannot be more than the course price.');
      }
      if (paymentMethod === 'split' && draft.cardSalesYen > commission.salesYen) {
        addIssue('cardSalesYen', 'The card part cannot be more than what the customer pays.');
      }
      // A lost tier can leave a stored penalty too large, which must not block other edits.
      const stored = findStoredTreatment(appData, draft);
      const isAlreadyClamped =
        stored?.commissionYen === 0 && stored.adjustmentYen === draft.adjustmentYen;
      if (draft.adjustmentYen < 0 && commission.unclampedCommissionYen < 0 && !isAlreadyClamped) {
        addIssue('adjustmentAmountYen', 'A penalty cannot be more than the commission.');
      }
      return draft;
    });
}
