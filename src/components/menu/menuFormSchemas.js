import { z } from 'zod';

import { minutesInput, nameInput, percentInput, yenInput } from '../forms/inputSchemas';

export function createCourseFormSchema({ hasFixedPay }) {
  const courseSchema = z.object({ name: nameInput, minutes: minutesInput, priceYen: yenInput });
  if (!hasFixedPay) return courseSchema.transform((fields) => ({ ...fields, fixedPayYen: null }));
  return courseSchema.extend({
    fixedPayYen: z.object({ free: yenInput, nominated: yenInput, regular: yenInput }),
  });
}

export const optionFormSchema = z.object({
  name: nameInput,
  priceYen: yenInput,
  sharePct: percentInput,
});
