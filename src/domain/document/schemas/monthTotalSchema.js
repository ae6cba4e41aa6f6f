import { z } from 'zod';

import { idSchema, monthSchema, positiveYenSchema, yenSchema } from './fieldSchemas';

export const monthTotalSchema = z.object({
  id: idSchema,
  workplaceId: idSchema,
  period: monthSchema,
  incomeYen: positiveYenSchema,
  withholdingYen: yenSchema,
});
