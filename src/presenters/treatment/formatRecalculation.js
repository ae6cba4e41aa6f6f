import { formatQuantity } from '../../utils/formatText';

const NOMINATION_BASES = ['allNominations', 'regularOnly'];

/** Takes a result of saveTreatment or deleteTreatment. Returns the toast's second line, or undefined. */
export function formatRecalculation({ recalculatedCount, tierBasis }) {
  if (recalculatedCount === 0) return undefined;
  const subject = NOMINATION_BASES.includes(tierBasis) ? 'Nomination step' : 'Step';
  return `${subject} changed: ${formatQuantity(recalculatedCount, 'other treatment')} recalculated.`;
}
