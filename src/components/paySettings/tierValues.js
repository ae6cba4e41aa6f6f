// The draft holds a tier as `{ minimum, bonusPct, bonusYen }`, all text. Its `tierUnit` selects the
// bonuses that are shown: 'percent', 'yen' or 'both'.
import { z } from 'zod';

import { TIER_MINIMUM_FIELD_NAMES } from '../../domain/document/enums';
import { getTierMinimum } from '../../domain/pay/tiers';
import { toInputText } from '../../utils/formatText';
import {
  percentInput,
  percentOrZeroInput,
  positiveYenInput,
  tierMinimumInput,
  yenInput,
  yenOrZeroInput,
} from '../forms/inputSchemas';

export const BLANK_TIER = { minimum: '', bonusPct: '', bonusYen: '' };

const zeroInput = z.string().transform(() => 0);

const BONUS_SHAPES = {
  percent: { bonusPct: percentInput, bonusYen: zeroInput },
  yen: { bonusPct: zeroInput, bonusYen: yenInput },
  both: { bonusPct: percentOrZeroInput, bonusYen: yenOrZeroInput },
};

// Hourly pay ignores bonusPct, so it is hidden, and kept for a return to a share of sales.
const HOURLY_BONUS_SHAPE = { bonusPct: percentInput.catch(0), bonusYen: yenOrZeroInput };

function getTierUnit(tiers) {
  if (tiers.every((tier) => tier.bonusYen === 0)) return 'percent';
  return tiers.every((tier) => tier.bonusPct === 0) ? 'yen' : 'both';
}

export function toTierValues({ tierBasis, tiers }) {
  const tierUnit = getTierUnit(tiers);
  return {
    tierBasis,
    tierUnit,
    tiers: tiers.map((tier) => ({
      minimum: toInputText(getTierMinimum(tier)),
      bonusPct: tierUnit === 'yen' ? '' : toInputText(tier.bonusPct),
      bonusYen: tierUnit === 'percent' ? '' : toInputText(tier.bonusYen),
    })),
  };
}

function checkDistinctMinimums(tiers, context) {
  const minimums = tiers.map((tier) => tier.minimum);
  minimums.forEach((minimum, index) => {
    if (minimums.indexOf(minimum) === index) return;
    const path = [index, 'minimum'];
    context.addIssue({ code: 'custom', path, message: 'Another step starts at this number.' });
  });
}

/** Returns a schema from the draft's `values` to `{ tierBasis, tiers }`. */
export function createTiersSchema({ payScheme, tierBasis, tierUnit }) {
  const tierInput = z.object({
    minimum: tierBasis === 'sales' ? positiveYenInput : tierMinimumInput,
    ...(payScheme === 'hourly' ? HOURLY_BONUS_SHAPE : BONUS_SHAPES[tierUnit]),
  });
  const minimumFieldName = TIER_MINIMUM_FIELD_NAMES[tierBasis];
  return z
    .object({ tiers: z.array(tierInput).superRefine(checkDistinctMinimums) })
    .transform(({ tiers }) => ({
      tierBasis,
      tiers: tiers.map(({ minimum, ...bonuses }) => ({ [minimumFieldName]: minimum, ...bonuses })),
    }));
}
