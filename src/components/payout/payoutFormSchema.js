import { z } from 'zod';

import { yenInput } from '../forms/inputSchemas';

/** With `isPaidToSalon`, the typed amount went the other way and is stored as negative. */
export function createPayoutFormSchema({ isPaidToSalon }) {
  return z.object({
    expectedYen: z.int(),
    receivedYen: yenInput.transform((amountYen) => (isPaidToSalon ? 0 - amountYen : amountYen)),
  });
}
