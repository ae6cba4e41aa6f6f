import { formatInteger, formatQuantity, joinCaption } from '../../utils/formatText';
import { TIER_MEASURE_NOUNS } from '../labels';

/** '+7%', '+¥500 each' or '+7% and +¥500 each'; empty for a step that adds nothing. */
export function formatTierBonus({ bonusPct, bonusYen }, formatYen) {
  return [bonusPct > 0 && `+${bonusPct}%`, bonusYen > 0 && `+${formatYen(bonusYen)} each`]
    .filter(Boolean)
    .join(' and ');
}

/** Returns `{ title, caption }` for a result of calculateTierProgress. */
export function describeTierProgress({ tierBasis, tierMeasure, reachedTier, nextTier }, formatYen) {
  const isSales = tierBasis === 'sales';
  const formatMeasure = isSales ? formatYen : formatInteger;
  const measureText = `${formatMeasure(tierMeasure)} of ${formatMeasure((nextTier ?? reachedTier).minimum)}`;
  const reachedBonusText = reachedTier && formatTierBonus(reachedTier, formatYen);
  if (!nextTier) {
    return { title: joinCaption('Top step reached', reachedBonusText), caption: measureText };
  }

  const remainingText = isSales
    ? `${formatYen(nextTier.remainingMeasure)} more sales`
    : formatQuantity(nextTier.remainingMeasure, `more ${TIER_MEASURE_NOUNS[tierBasis]}`);
  const gainText = nextTier.gainYen > 0 && 'raises this month’s earlier treatments too';
  return {
    title: `${remainingText} to ${formatTierBonus(nextTier, formatYen) || 'the next step'}`,
    caption: joinCaption(measureText, reachedBonusText ? `${reachedBonusText} reached` : gainText),
  };
}
