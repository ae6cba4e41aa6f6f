import { getTierBonus, getTierMinimum, normalizeTiers } from '../../domain/pay/tiers';
import { calculateExample } from '../../domain/reports/payExample';
import { formatQuantity } from '../../utils/formatText';

export const TIER_BASIS_CHOICES = {
  allNominations: { title: 'Nominations', caption: '指名本数: nominated and regular customers' },
  regularOnly: { title: 'Regulars', caption: '本指名本数: customers who came back for you' },
  treatments: { title: 'Treatments', caption: '施術本数: every customer, walk-ins too' },
  sales: { title: 'Sales', caption: '売上: what your customers pay' },
};

const MEASURE_NOUNS = {
  allNominations: 'nomination',
  regularOnly: 'regular',
  treatments: 'treatment',
};

function formatMinimum(tier, { terms, formatYen }) {
  const minimum = getTierMinimum(tier);
  if (terms.tierBasis === 'sales') return `${formatYen(minimum)} of sales`;
  return formatQuantity(minimum, MEASURE_NOUNS[terms.tierBasis]);
}

function listBonusTexts(tier, { terms, formatYen }) {
  const { bonusPct, bonusYen } = getTierBonus(tier, terms);
  return [bonusPct > 0 && `+${bonusPct}%`, bonusYen > 0 && `+${formatYen(bonusYen)}`].filter(
    Boolean,
  );
}

/** '+5% from 3 nominations, +8% from 10 nominations', or null when no tier adds anything. */
export function formatTiers(context) {
  const tiers = normalizeTiers(context.terms.tiers, context.terms.tierBasis);
  if (tiers.every((tier) => listBonusTexts(tier, context).length === 0)) return null;
  const formatTier = (tier) =>
    `${listBonusTexts(tier, context).join(' and ') || 'nothing'} from ${formatMinimum(tier, context)}`;
  return tiers.map(formatTier).join(', ');
}

/** Shows what the highest tier of `context.terms`, which has at least one, does to a nomination. */
export function formatTierExample(context) {
  const { terms, course, formatYen } = context;
  const tier = terms.tiers.at(-1);
  const formatPay = (tierMeasure) =>
    formatYen(
      calculateExample(course, terms, { customerType: 'nominated', tierMeasure }).commissionYen,
    );
  return `In a month with ${formatMinimum(tier, context)}, a nominated ${course.name} pays ${formatPay(getTierMinimum(tier))} instead of ${formatPay(0)}.`;
}
