import { applyRate } from '../money';

export const DEFAULT_BUSINESS_USE_PCT = 100;

/** Returns the part of an expense that was used for work. Only this part counts in any total. */
export function calculateBusinessAmount({ amountYen, businessUsePct = DEFAULT_BUSINESS_USE_PCT }) {
  return applyRate(amountYen, businessUsePct);
}
