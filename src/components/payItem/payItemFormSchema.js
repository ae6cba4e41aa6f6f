import { z } from 'zod';

import { PAY_ITEM_KINDS } from '../../domain/document/enums';
import { idSchema } from '../../domain/document/schemas/fieldSchemas';
import {
  createRecordDateInput,
  noteInput,
  positiveYenInput,
  yenOrZeroInput,
} from '../forms/inputSchemas';
import { RECURRENCE_INPUTS } from '../recurrence/recurrenceFormSchema';

/** Returns the schema of `fields` and `amountYen`. Other pay also has `withholdingYen`. */
export function createAmountsSchema(kind, fields) {
  if (kind !== 'otherIncome') return z.object({ ...fields, amountYen: positiveYenInput });
  return z
    .object({ ...fields, amountYen: positiveYenInput, withholdingYen: yenOrZeroInput })
    .refine(({ amountYen, withholdingYen }) => withholdingYen <= amountYen, {
      path: ['withholdingYen'],
      message: 'Tax withheld cannot be more than the amount.',
    });
}

export function createPayItemFormSchema({ kind, now, storedDate }) {
  return createAmountsSchema(kind, {
    id: idSchema.optional(),
    workplaceId: idSchema,
    date: createRecordDateInput({ now, storedDate }),
    kind: z.enum(PAY_ITEM_KINDS),
    memo: noteInput,
    ...RECURRENCE_INPUTS,
  });
}
