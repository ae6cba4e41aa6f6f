// The forms of the rules that change one treatment. salonRuleForms.js describes their shape.
import { isExtensionPaid } from '../../domain/edits/treatmentDraft';
import { getNominationFee, hasRegularFee } from '../../domain/pay/sales';
import { calculateExample } from '../../domain/reports/payExample';
import { DISCOUNT_POLICY_LABELS } from '../../presenters/labels';
import { createChoiceField, createNumberField } from './ruleFields';

const EXAMPLE_DISCOUNT_YEN = 2000;

const regularFee = {
  icon: 'heart-outline',
  title: 'Fee for regulars',
  description: '本指名料: some salons charge a regular more than a first nomination.',
  listFields: () => [
    createNumberField('regularFeeYen', 'optionalYen', 'Regular fee', 'Same as a nomination'),
    createNumberField(
      'regularFeeSharePct',
      'optionalPercent',
      'Your share',
      'Same as a nomination',
    ),
  ],
  formatValue({ terms, formatYen }) {
    if (!hasRegularFee(terms)) return 'Same as a nomination';
    const { feeYen, sharePct } = getNominationFee('regular', terms);
    return `${formatYen(feeYen)}, you keep ${sharePct}%`;
  },
  formatExample({ terms, course, formatYen }) {
    const { nominationPayYen } = calculateExample(course, terms, { customerType: 'regular' });
    return `A regular’s fee adds ${formatYen(nominationPayYen)} to your pay.`;
  },
};

const extension = {
  icon: 'timer-outline',
  title: 'Paid extension',
  description: '延長: what a customer pays to stay longer.',
  listFields: (terms) =>
    [
      createNumberField('extensionPriceYen', 'yen', 'Customer pays'),
      createNumberField('extensionUnitMinutes', 'minutes', 'For every'),
      terms.payMethod === 'salesShare' &&
        createNumberField(
          'extensionFixedPayYen',
          'optionalYen',
          'Your fixed pay',
          'Your usual rate',
        ),
    ].filter(Boolean),
  checkValues({ extensionPriceYen, extensionFixedPayYen }, context) {
    if (extensionPriceYen > 0 || !extensionFixedPayYen) return;
    const message = 'Enter what the customer pays, or clear this.';
    context.addIssue({ code: 'custom', path: ['extensionFixedPayYen'], message });
  },
  formatValue: ({ terms, formatYen }) =>
    terms.extensionPriceYen > 0
      ? `${formatYen(terms.extensionPriceYen)} for ${terms.extensionUnitMinutes} min`
      : 'Off',
  formatExample({ terms, course, formatYen }) {
    if (!isExtensionPaid(terms)) return 'Set a price, and the treatment form asks for the minutes.';
    const extensionMinutes = terms.extensionUnitMinutes;
    const { commissionYen } = calculateExample(course, terms, { extensionMinutes });
    return `${course.name} with ${extensionMinutes} more minutes pays ${formatYen(commissionYen)}.`;
  },
};

const DISCOUNT_POLICY_CAPTIONS = {
  beforeRate: 'Your rate applies to the discounted price',
  salon: 'Your pay does not change',
  split: 'Half comes out of your pay',
  therapist: 'All of it comes out of your pay',
};

const DISCOUNT_POLICY_CHOICES = Object.entries(DISCOUNT_POLICY_LABELS).map(([value, title]) => ({
  value,
  title,
  caption: DISCOUNT_POLICY_CAPTIONS[value],
}));

const discount = {
  icon: 'pricetag-outline',
  title: 'Discounts',
  description: 'Enter a discount under “More” in the treatment form.',
  listFields: () => [
    createChoiceField('discountPolicy', 'Who pays for a discount', DISCOUNT_POLICY_CHOICES),
  ],
  formatValue: ({ terms }) => DISCOUNT_POLICY_LABELS[terms.discountPolicy],
  formatExample({ terms, course, formatYen }) {
    const discountYen = Math.min(EXAMPLE_DISCOUNT_YEN, course.priceYen);
    const { discountShareYen } = calculateExample(course, terms, { discountYen });
    return `${formatYen(discountYen)} off ${course.name} lowers your pay by ${formatYen(discountShareYen)}.`;
  },
};

const TIER_BASIS_CHOICES = [
  { value: 'allNominations', title: 'All nominations', caption: 'Nominated and regular customers' },
  { value: 'regularOnly', title: 'Regulars only', caption: 'Customers who came back for you' },
];

const tierBasis = {
  icon: 'trending-up-outline',
  title: 'What counts for steps',
  description: 'Reports count both kinds of nomination either way.',
  isAvailable: (terms) => terms.payMethod === 'salesShare',
  listFields: () => [createChoiceField('tierBasis', 'Count towards a step', TIER_BASIS_CHOICES)],
  formatValue: ({ terms }) =>
    TIER_BASIS_CHOICES.find(({ value }) => value === terms.tierBasis).title,
  formatExample: ({ terms }) =>
    `3 nominated customers and 2 regulars count as ${terms.tierBasis === 'regularOnly' ? 2 : 5}.`,
};

export const TREATMENT_RULE_FORMS = { regularFee, extension, discount, tierBasis };
