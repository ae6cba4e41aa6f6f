import { z } from 'zod';

import { monthSchema } from '../../domain/document/schemas/fieldSchemas';
import { yenOrZeroInput } from '../forms/inputSchemas';

const monthTotalSchema = z
  .object({ period: monthSchema, amountYen: yenOrZeroInput, withholdingYen: yenOrZeroInput })
  .refine(({ amountYen, withholdingYen }) => withholdingYen <= amountYen, {
    path: ['withholdingYen'],
    message: 'It cannot be more than the income.',
  });

export const monthTotalsFormSchema = z.object({ months: z.array(monthTotalSchema) });
