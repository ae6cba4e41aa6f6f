import { z } from 'zod';

import { EXPENSE_CATEGORIES } from '../../domain/document/enums';
import { idSchema } from '../../domain/document/schemas/fieldSchemas';
import { createRecordDateInput, noteInput, positiveYenInput } from '../forms/inputSchemas';

export function createExpenseFormSchema({ now, storedDate }) {
  return z.object({
    id: idSchema.optional(),
    workplaceId: idSchema,
    date: createRecordDateInput({ now, storedDate }),
    amountYen: positiveYenInput,
    category: z.enum(EXPENSE_CATEGORIES),
    memo: noteInput,
  });
}
