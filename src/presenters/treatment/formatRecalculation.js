import { formatQuantity } from '../../utils/formatText';

/** Returns the toast's second line for an edit that changed other treatments, or undefined. */
export function formatRecalculation(recalculatedCount) {
  if (recalculatedCount === 0) return undefined;
  return `Nomination step changed: ${formatQuantity(recalculatedCount, 'other treatment')} recalculated.`;
}
