import { getTierBonus, getTierMinimum, normalizeTiers } from '../../domain/pay/tiers';
import { calculateExample } from '../../domain/reports/payExample';
import { formatQuantity } from '../../utils/formatText';
import { formatTierBonus } from '../calendar/tierProgress';
import { TIER_MEASURE_NOUNS } from '../labels';

export const TIER_BASIS_CHOICES = {
  allNominations: { title: 'Nominations', caption: '指名本数: nominated and regular customers' },
  regularOnly: { title: 'Regulars', caption: '本指名本数: customers who came back for you' },
  treatments: { title: 'Treatments', caption: '施術本数: every customer, walk-ins too' },
  sales: { title: 'Sales', caption: '売上: what your customers pay' },
};

function formatMinimum(tier, { terms, formatYen }) {
  const minimum = getTierMinimum(tier);
  if (terms.tierBasis === 'sales') return `${formatYen(minimum)} of sales`;
  return formatQuantity(minimum, TIER_MEASURE_NOUNS[terms.tierBasis]);
}

/** One line for each tier, like '+5% from 3 nominations'. It is null when no tier adds anything. */
export function formatTiers(context) {
  const { terms, formatYen } = context;
  const tiers = normalizeTiers(terms.tiers, terms.tierBasis);
  const formatBonus = (tier) => formatTierBonus(getTierBonus(tier, terms), formatYen);
  if (tiers.every((tier) => formatBonus(tier) === '')) return null;
  return tiers
    .map((tier) => `${formatBonus(tier) || 'Nothing'} from ${formatMinimum(tier, context)}`)
    .join('\n');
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
