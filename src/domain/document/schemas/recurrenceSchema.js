import { z } from 'zod';

import { MAX_NESTED_ENTRY_COUNT } from '../limits';
import { dateSchema, idSchema, monthSchema } from './fieldSchemas';
import { expenseSchema, payItemSchema } from './recordSchemas';

/** For each collection whose records can repeat, the fields that every month copies. */
export const RECURRING_ENTRY_SCHEMAS = {
  expenses: expenseSchema.pick({
    category: true,
    amountYen: true,
    memo: true,
    payee: true,
    businessUsePct: true,
  }),
  payItems: payItemSchema.pick({ kind: true, amountYen: true, withholdingYen: true, memo: true }),
};

export const recurrenceSchema = z.object({
  id: idSchema,
  workplaceId: idSchema,
  // The date of the first record. Later months take its day of the month.
  startDate: dateSchema,
  entry: z.union(Object.values(RECURRING_ENTRY_SCHEMAS)),
  // The months that were added or skipped.
  resolvedMonths: z.array(monthSchema).max(MAX_NESTED_ENTRY_COUNT),
});
