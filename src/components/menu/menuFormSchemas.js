import { z } from 'zod';

import { minutesInput, nameInput, percentInput, yenInput } from '../forms/inputSchemas';
import { allowStoredName } from '../forms/nameInputs';
import { getFixedPayInput } from './fixedPayValues';

export function createCourseFormSchema({ name, hasFixedPay, isPayByType }, storedName) {
  const courseSchema = z.object({
    name: allowStoredName(nameInput, { name, storedName }),
    minutes: minutesInput,
    priceYen: yenInput,
  });
  return hasFixedPay
    ? courseSchema.extend({ fixedPayYen: getFixedPayInput(isPayByType) })
    : courseSchema.transform((fields) => ({ ...fields, fixedPayYen: null }));
}

export function createOptionFormSchema({ name }, storedName) {
  return z.object({
    name: allowStoredName(nameInput, { name, storedName }),
    priceYen: yenInput,
    sharePct: percentInput,
  });
}
