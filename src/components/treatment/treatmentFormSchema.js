// Each schema turns the values of a form, with numbers as typed text, into a draft.
import { z } from 'zod';

import { getMaxRecordDate } from '../../domain/dates';
import {
  CUSTOMER_TYPES,
  EXPENSE_CATEGORIES,
  CUSTOMER_PAYMENT_METHODS,
} from '../../domain/document/enums';
import {
  dateSchema,
  idSchema,
  optionIdsSchema,
  timeSchema,
} from '../../domain/document/schemas/fieldSchemas';
import { calculateDraft, findStoredTreatment } from '../../domain/edits/treatmentDraft';
import { FUTURE_DATE_MESSAGE } from '../../presenters/messages';
import {
  extensionMinutesInput,
  noteInput,
  positiveYenInput,
  yenInput,
  yenOrZeroInput,
} from '../forms/inputSchemas';

/** The limit applies to a date that the user picks, not to the `storedDate` of an edited record. */
function createRecordDateSchema(now, storedDate) {
  const maxDate = getMaxRecordDate(now);
  return dateSchema.refine((date) => date <= maxDate || date === storedDate, FUTURE_DATE_MESSAGE);
}

export function createExpenseFormSchema({ now, storedDate }) {
  return z.object({
    id: idSchema.optional(),
    workplaceId: idSchema,
    date: createRecordDateSchema(now, storedDate),
    amountYen: positiveYenInput,
    category: z.enum(EXPENSE_CATEGORIES),
    memo: noteInput,
  });
}

/** With `isPaidToSalon`, the typed amount went the other way and is stored as negative. */
export function createPayoutFormSchema({ isPaidToSalon }) {
  return z.object({
    expectedYen: z.int(),
    receivedYen: yenInput.transform((amountYen) => (isPaidToSalon ? 0 - amountYen : amountYen)),
  });
}

const treatmentFieldsSchema = z.object({
  id: idSchema.optional(),
  workplaceId: idSchema,
  date: dateSchema,
  startTime: timeSchema,
  courseId: z.string('Choose a course.'),
  customerType: z.enum(CUSTOMER_TYPES),
  optionIds: optionIdsSchema,
  extensionMinutes: extensionMinutesInput,
  paymentMethod: z.enum(CUSTOMER_PAYMENT_METHODS),
  note: noteInput,
  discountYen: yenOrZeroInput,
  adjustmentKind: z.enum(['bonus', 'penalty']),
  adjustmentAmountYen: yenOrZeroInput,
});

function toTreatmentDraft({ adjustmentKind, adjustmentAmountYen, ...fields }) {
  const adjustmentYen =
    adjustmentKind === 'penalty' ? 0 - adjustmentAmountYen : adjustmentAmountYen;
  return { ...fields, adjustmentYen };
}

/** For the live preview, in which a number that does not parse yet counts as 0. */
export const treatmentPreviewSchema = treatmentFieldsSchema
  .extend({
    extensionMinutes: extensionMinutesInput.catch(0),
    note: noteInput.catch(''),
    discountYen: yenOrZeroInput.catch(0),
    adjustmentAmountYen: yenOrZeroInput.catch(0),
  })
  .transform(toTreatmentDraft);

export function createTreatmentFormSchema({ appData, now, storedDate }) {
  return treatmentFieldsSchema
    .extend({ date: createRecordDateSchema(now, storedDate) })
    .transform((values, context) => {
      const draft = toTreatmentDraft(values);
      const { treatment, commission } = calculateDraft(appData, draft, now);
      const addIssue = (name, message) =>
        context.addIssue({ code: 'custom', path: [name], message });
      if (draft.discountYen > treatment.coursePriceSnap) {
        addIssue('discountYen', 'A discount cannot be more than the course price.');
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
