import { z } from 'zod';

import { toInputText } from '../../utils/formatText';
import { yenInput } from '../forms/inputSchemas';

/** An amount that was paid to the salon is stored as a negative `receivedYen`. */
export const payoutFormSchema = z
  .object({ direction: z.enum(['received', 'paid']), amountYen: yenInput })
  .transform(({ direction, amountYen }) => ({
    receivedYen: direction === 'paid' ? 0 - amountYen : amountYen,
  }));

/** A stored payout of 0 has no direction, so like a new one it takes that of `balanceYen`. */
export function toPayoutFormValues(storedPayout, balanceYen) {
  return {
    direction: (storedPayout?.receivedYen || balanceYen) < 0 ? 'paid' : 'received',
    amountYen: toInputText(storedPayout && Math.abs(storedPayout.receivedYen)),
  };
}
