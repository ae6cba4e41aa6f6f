// Splits commission by where it came from, so that every yen of a total is explained.
import { concatBy, groupBy, sumBy } from '../../utils/arrays';
import { BONUS_KINDS } from '../pay/bonusRules';
import { calculateOptionPay } from '../pay/commission';
import { calculateMonthCommissions, listMonthScopes } from '../pay/monthCommissions';
import { hasRegularFee } from '../pay/sales';

/** Every kind of earning, in the order in which ledgers list them. */
const EARNING_KINDS = [
  'course',
  'fixedPayCourse',
  'extension',
  'option',
  'nominationFee',
  'regularFee',
  ...BONUS_KINDS,
  'discount',
  'bonus',
  'penalty',
  'correction',
];

/**
 * Returns the parts `{ kind, amountYen }` of one calculated commission; an option's part also has its
 * `option`. They add up to `commissionYen`, and a rule that does not apply has no part.
 */
export function listCommissionParts({ treatment, payTerms, commission }, commissionYen) {
  const isRegularFee = treatment.customerType === 'regular' && hasRegularFee(payTerms);
  const { adjustmentYen, extensionPayYen, nominationPayYen } = commission;
  // Not zero when commission was clamped at 0, or when a restored backup holds another figure.
  const correctionYen = commissionYen - commission.unclampedCommissionYen;

  return [
    {
      kind: commission.fixedPayYen === null ? 'course' : 'fixedPayCourse',
      amountYen: commission.coursePayYen,
    },
    extensionPayYen > 0 && { kind: 'extension', amountYen: extensionPayYen },
    ...treatment.optionSnap.map((option) => ({
      kind: 'option',
      amountYen: calculateOptionPay(option, payTerms),
      option,
    })),
    nominationPayYen > 0 && {
      kind: isRegularFee ? 'regularFee' : 'nominationFee',
      amountYen: nominationPayYen,
    },
    ...commission.bonuses,
    treatment.discountYen > 0 && { kind: 'discount', amountYen: 0 - commission.discountShareYen },
    adjustmentYen !== 0 && {
      kind: adjustmentYen > 0 ? 'bonus' : 'penalty',
      amountYen: adjustmentYen,
    },
    correctionYen !== 0 && { kind: 'correction', amountYen: correctionYen },
  ].filter(Boolean);
}

/** Returns `{ kind, count, amountYen }` for each kind in `days`. They add up to their commissionYen. */
export function listEarnings(appData, days) {
  const treatments = new Set(concatBy(days, (day) => day.treatments));
  const parts = listMonthScopes(days)
    .flatMap((monthScope) => calculateMonthCommissions(appData, monthScope))
    .filter(({ treatment }) => treatments.has(treatment))
    .flatMap((entry) => listCommissionParts(entry, entry.treatment.commissionYen));
  const partsByKind = groupBy(parts, (part) => part.kind);

  return EARNING_KINDS.filter((kind) => partsByKind.has(kind)).map((kind) => ({
    kind,
    count: partsByKind.get(kind).length,
    amountYen: sumBy(partsByKind.get(kind), (part) => part.amountYen),
  }));
}
