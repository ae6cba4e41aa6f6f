import { z } from 'zod';

import { EXPENSE_CATEGORIES } from '../../domain/document/enums';
import { idSchema } from '../../domain/document/schemas/fieldSchemas';
import { DEFAULT_BUSINESS_USE_PCT } from '../../domain/pay/businessUse';
import {
  createRecordDateInput,
  noteInput,
  optionalPercentInput,
  payeeInput,
  positiveYenInput,
} from '../forms/inputSchemas';
import { RECURRENCE_INPUTS } from '../recurrence/recurrenceFormSchema';

export const expenseAmountsSchema = z.object({
  amountYen: positiveYenInput,
  businessUsePct: optionalPercentInput.transform((pct) => pct ?? DEFAULT_BUSINESS_USE_PCT),
});

export function createExpenseFormSchema({ now, storedDate }) {
  return expenseAmountsSchema.extend({
    id: idSchema.optional(),
    workplaceId: idSchema,
    date: createRecordDateInput({ now, storedDate }),
    category: z.enum(EXPENSE_CATEGORIES),
    payee: payeeInput,
    memo: noteInput,
    ...RECURRENCE_INPUTS,
  });
}
