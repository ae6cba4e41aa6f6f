import { z } from 'zod';

import { monthSchema } from '../../domain/document/schemas/fieldSchemas';
import { hasExcessiveRemainderWithholding } from '../../domain/edits/monthTotals';
import { yenOrZeroInput } from '../forms/inputSchemas';

function createTotalInput(loggedYen) {
  return yenOrZeroInput.refine((totalYen) => totalYen === 0 || totalYen >= loggedYen, {
    message: 'Enter the whole month, with what you logged.',
    abort: true,
  });
}

function createMonthSchema({ logged }) {
  return z
    .object({
      period: monthSchema,
      incomeYen: createTotalInput(logged.incomeYen),
      withholdingYen: createTotalInput(logged.withholdingYen),
    })
    .refine((monthTotal) => !hasExcessiveRemainderWithholding(monthTotal, logged), {
      path: ['withholdingYen'],
      message:
        logged.incomeYen > 0
          ? 'It is too much for the income that you did not log.'
          : 'It cannot be more than the income.',
    });
}

/** `months` is the result of listMonthTotals. */
export function createMonthTotalsFormSchema(months) {
  return z.object({ months: z.tuple(months.map(createMonthSchema)) });
}
