// A schema holds only the fields that its form shows, so a hidden field can never block Save.
import { z } from 'zod';

import { PAY_METHODS, TEMPLATE_IDS } from '../../domain/document/enums';
import { nameInput, percentInput, tierMinimumInput, yenInput } from '../forms/inputSchemas';

export const newWorkplaceFormSchema = z.object({ template: z.enum(TEMPLATE_IDS), name: nameInput });

const tiersInput = z
  .array(z.object({ minMonthlyNominations: tierMinimumInput, bonusPct: percentInput }))
  .superRefine((tiers, context) => {
    const minimums = tiers.map((tier) => tier.minMonthlyNominations);
    minimums.forEach((minimum, index) => {
      if (minimums.indexOf(minimum) === index) return;
      const path = [index, 'minMonthlyNominations'];
      context.addIssue({ code: 'custom', path, message: 'Another step starts at this number.' });
    });
  });

const PAY_METHOD_SHAPES = {
  salesShare: {
    rateFreePct: percentInput,
    rateNominatedPct: percentInput,
    rateRegularPct: percentInput,
    tiers: tiersInput,
  },
  hourly: { hourlyRateYen: yenInput },
};

export function createPayFormSchema({ payMethod, withholdingOn }) {
  return z.object({
    name: nameInput,
    payMethod: z.enum(PAY_METHODS),
    ...PAY_METHOD_SHAPES[payMethod],
    nominationFeeYen: yenInput,
    nominationFeeSharePct: percentInput,
    withholdingOn: z.boolean(),
    ...(withholdingOn && { withholdingPct: percentInput }),
  });
}
