// The salon rules that change one treatment. settings.js describes their shape.
import { isExtensionPaid } from '../../domain/edits/treatmentDraft';
import { applyRateBase } from '../../domain/pay/sales';
import { calculateExample } from '../../domain/reports/payExample';
import { DISCOUNT_POLICY_LABELS } from '../labels';

const EXAMPLE_DISCOUNT_YEN = 2000;

function listChoices(labels, captions) {
  return Object.entries(labels).map(([value, title]) => ({
    value,
    title,
    caption: captions[value],
  }));
}

const extension = {
  label: 'Paid extension',
  icon: 'timer-outline',
  summary: '延長: a customer pays to stay longer',
  description: 'The treatment form then asks for the minutes.',
  fields: [
    { name: 'extensionPriceYen', kind: 'yen', label: 'Customer pays' },
    { name: 'extensionUnitMinutes', kind: 'minutes', label: 'For every' },
    {
      name: 'extensionFixedPayYen',
      kind: 'optionalYen',
      label: 'Your fixed pay',
      placeholder: 'Your usual rate',
      isUsed: (terms) => terms.payMethod === 'salesShare',
      getError: ({ extensionPriceYen, extensionFixedPayYen }) =>
        extensionPriceYen === 0 &&
        extensionFixedPayYen !== null &&
        'Enter what the customer pays, or clear this.',
    },
  ],
  formatValue({ terms, formatYen }) {
    const priceText = `${formatYen(terms.extensionPriceYen)} for ${terms.extensionUnitMinutes} min`;
    if (terms.payMethod === 'salesShare' && terms.extensionFixedPayYen !== null) {
      return `${priceText}, you get ${formatYen(terms.extensionFixedPayYen)}`;
    }
    return terms.extensionPriceYen > 0 ? priceText : null;
  },
  formatExample({ terms, course, formatYen }) {
    if (!isExtensionPaid(terms)) return 'Set a price to see what an extension pays.';
    const extensionMinutes = terms.extensionUnitMinutes;
    const { commissionYen } = calculateExample(course, terms, { extensionMinutes });
    return `${course.name} with ${extensionMinutes} more minutes pays ${formatYen(commissionYen)}.`;
  },
};

const lateNightBonus = {
  label: 'Late-night bonus',
  icon: 'cloudy-night-outline',
  summary: '深夜手当: extra for a late treatment',
  description: 'It is added to each treatment that starts between this time and 04:59.',
  fields: [
    { name: 'lateNightBonusYen', kind: 'yen', label: 'Bonus a treatment' },
    { name: 'lateNightBonusStartTime', kind: 'time', label: 'From' },
  ],
  formatValue: ({ terms, formatYen }) =>
    terms.lateNightBonusYen > 0
      ? `${formatYen(terms.lateNightBonusYen)} from ${terms.lateNightBonusStartTime}`
      : null,
  formatExample({ terms, course, formatYen }) {
    const startTime = terms.lateNightBonusStartTime;
    const { commissionYen } = calculateExample(course, terms, { startTime });
    return `A walk-in ${course.name} at ${startTime} pays ${formatYen(commissionYen)}.`;
  },
};

const RATE_BASE_LABELS = {
  price: 'The full price',
  beforeTax: 'The price before tax',
  priceMinusTenPct: 'The price less 10%',
};

const RATE_BASE_CAPTIONS = {
  price: '税込: what the customer pays',
  beforeTax: '税抜: the price ÷ 1.1',
  priceMinusTenPct: '10%引き: the price × 0.9',
};

const rateBase = {
  label: 'What the rate applies to',
  icon: 'calculator-outline',
  summary: '税抜バック: a share before tax',
  description: 'It applies to courses, extensions and options, and not to the nomination fee.',
  offText: RATE_BASE_LABELS.price,
  fields: [
    {
      name: 'rateBase',
      kind: 'choice',
      label: 'Your rate applies to',
      choices: listChoices(RATE_BASE_LABELS, RATE_BASE_CAPTIONS),
    },
  ],
  formatValue: ({ terms }) =>
    terms.rateBase === 'price' ? null : RATE_BASE_LABELS[terms.rateBase],
  formatExample({ terms, course, formatYen }) {
    const baseYen = applyRateBase(course.priceYen, terms);
    const { commissionYen } = calculateExample(course, terms);
    return `A walk-in ${course.name} at ${formatYen(course.priceYen)} counts as ${formatYen(baseYen)}, and pays ${formatYen(commissionYen)}.`;
  },
};

const DISCOUNT_POLICY_CAPTIONS = {
  beforeRate: 'Your rate applies to the discounted price',
  salon: 'Your pay does not change',
  split: 'Half comes out of your pay',
  therapist: 'All of it comes out of your pay',
};

const discount = {
  label: 'Discounts',
  icon: 'pricetag-outline',
  summary: '割引: who pays for one',
  description: 'Enter a discount under “More” in the treatment form.',
  offText: DISCOUNT_POLICY_LABELS.beforeRate,
  fields: [
    {
      name: 'discountPolicy',
      kind: 'choice',
      label: 'Who pays for a discount',
      choices: listChoices(DISCOUNT_POLICY_LABELS, DISCOUNT_POLICY_CAPTIONS),
    },
  ],
  formatValue: ({ terms }) =>
    terms.discountPolicy === 'beforeRate' ? null : DISCOUNT_POLICY_LABELS[terms.discountPolicy],
  formatExample({ terms, course, formatYen }) {
    const discountYen = Math.min(EXAMPLE_DISCOUNT_YEN, course.priceYen);
    const { discountShareYen } = calculateExample(course, terms, { discountYen });
    return `${formatYen(discountYen)} off ${course.name} lowers your pay by ${formatYen(discountShareYen)}.`;
  },
};

export const TREATMENT_RULES = { extension, lateNightBonus, rateBase, discount };
