// fast-check generators of the descriptions that the builders take.
import * as fc from 'fast-check';

import {
  CUSTOMER_TYPES,
  DISCOUNT_POLICIES,
  EXPENSE_CATEGORIES,
  PAY_CYCLES,
  PAY_METHODS,
  CUSTOMER_PAYMENT_METHODS,
  PAY_ITEM_KINDS,
  RATE_BASES,
  ROUNDING_MODES,
  ROUNDING_UNITS_YEN,
  TIER_BASES,
  TIER_MINIMUM_FIELD_NAMES,
} from '../../../src/domain/document/enums';
import { MAX_YEN } from '../../../src/domain/document/limits';

const COURSE_NAMES = ['Standard', 'ロング, "特別"'];
const OPTION_NAMES = ['Head', 'Hand'];

// Also the lowest course price, so that no discount exceeds its course.
const MAX_DISCOUNT_YEN = 3000;

const yen = fc.oneof({ arbitrary: fc.nat(20000), weight: 9 }, fc.constantFrom(0, MAX_YEN));
const percent = fc.nat(10000).map((basisPoints) => basisPoints / 100);
const minutes = fc.integer({ min: 1, max: 600 });
const time = fc.constantFrom('02:00', '12:00', '23:30');

export const priceArbitrary = yen.map((amountYen) => Math.max(MAX_DISCOUNT_YEN, amountYen));

/** Few dates, so that records share days and months. The default clock is in October 2026. */
export const DATES = [
  '2025-12-31',
  '2026-09-01',
  '2026-09-30',
  '2026-10-01',
  '2026-10-23',
  '2026-10-31',
  '2026-11-01',
];

export const dateArbitrary = fc.constantFrom(...DATES);

const expenseArbitrary = fc.record({
  date: dateArbitrary,
  category: fc.constantFrom(...EXPENSE_CATEGORIES),
  amountYen: fc.integer({ min: 1, max: MAX_YEN }),
  businessUsePct: percent,
});

const PAY_FIELDS = {
  payMethod: fc.constantFrom('salesShare', ...PAY_METHODS),
  hourlyRateYen: yen,
  rateFreePct: percent,
  rateNominatedPct: percent,
  rateRegularPct: percent,
  nominationFeeYen: yen,
  nominationFeeSharePct: percent,
  withholdingOn: fc.boolean(),
  withholdingPct: percent,
};

const SALON_RULE_FIELDS = {
  regularFeeYen: fc.option(yen),
  regularFeeSharePct: fc.option(percent),
  extensionUnitMinutes: minutes,
  extensionPriceYen: yen,
  extensionFixedPayYen: fc.option(yen),
  discountPolicy: fc.constantFrom(...DISCOUNT_POLICIES),
  dailyGuaranteeYen: yen,
  dailyAllowanceYen: yen,
  salonFeePerDayYen: yen,
  salonFeePerTreatmentYen: yen,
  salonFeePct: percent,
  salonFeeDailyCapYen: fc.option(yen),
  payCycle: fc.constantFrom(...PAY_CYCLES),
  dayCutoffHour: fc.nat(11),
  rateBase: fc.constantFrom(...RATE_BASES),
  lateNightBonusYen: yen,
  lateNightBonusStartTime: time,
  hourlyGuaranteeYen: yen,
  roundingUnitYen: fc.constantFrom(...ROUNDING_UNITS_YEN),
  roundingMode: fc.constantFrom(...ROUNDING_MODES),
};

const TREATMENT_FIELDS = {
  date: dateArbitrary,
  startTime: time,
  courseName: fc.constantFrom(...COURSE_NAMES),
  customerType: fc.constantFrom(...CUSTOMER_TYPES),
  optionNames: fc.shuffledSubarray(OPTION_NAMES),
  extensionMinutes: fc.nat(600),
  note: fc.string({ unit: 'binary' }),
};

const TREATMENT_RULE_FIELDS = {
  discountYen: fc.nat(MAX_DISCOUNT_YEN),
  adjustmentYen: fc.integer({ min: -5000, max: 5000 }),
  paymentMethod: fc.constantFrom(...CUSTOMER_PAYMENT_METHODS),
};

const COURSE_RULE_FIELDS = {
  fixedPayYen: fc.option(fc.record({ free: yen, nominated: yen, regular: yen }), { freq: 2 }),
};

const RULE_COLLECTIONS = {
  attendances: fc.array(
    fc.oneof(
      fc.record({ date: dateArbitrary }),
      fc.record({ date: dateArbitrary, startTime: time, endTime: fc.constant('04:10') }),
    ),
    { maxLength: 3 },
  ),
  payItems: fc.array(
    fc.record({
      date: dateArbitrary,
      kind: fc.constantFrom(...PAY_ITEM_KINDS),
      amountYen: fc.integer({ min: 1000, max: MAX_YEN }),
      withholdingYen: fc.nat(1000),
    }),
    { maxLength: 3 },
  ),
  payouts: fc.array(
    fc.record({ period: fc.oneof(dateArbitrary, fc.constant('2026-09')), receivedYen: yen }),
    { maxLength: 3 },
  ),
};

function addCardSales(fields) {
  if (fields.paymentMethod !== 'split') return fields;
  return { ...fields, cardSalesYen: MAX_DISCOUNT_YEN - fields.discountYen };
}

function createTiersArbitrary(tierBasis, bonusFields) {
  const minimumFieldName = TIER_MINIMUM_FIELD_NAMES[tierBasis];
  const minimum = fc.integer({ min: 1, max: tierBasis === 'sales' ? 60000 : 4 });
  return fc.record({
    tierBasis: fc.constant(tierBasis),
    tiers: fc.uniqueArray(fc.record({ [minimumFieldName]: minimum, ...bonusFields }), {
      selector: (tier) => tier[minimumFieldName],
      maxLength: 3,
    }),
  });
}

function createMenuArbitrary(names, fields) {
  return fc.tuple(...names.map((name) => fc.record({ name: fc.constant(name), ...fields })));
}

/** Without `hasSalonRules`, every salon rule keeps its default. */
export function createArbitraries({ hasSalonRules }) {
  const addRuleFields = (fields, ruleFields) =>
    hasSalonRules ? { ...fields, ...ruleFields } : fields;
  const tierBases = hasSalonRules ? TIER_BASES : ['allNominations'];
  const bonusFields = addRuleFields({ bonusPct: percent }, { bonusYen: yen });
  const payFields = fc
    .tuple(
      fc.record(addRuleFields(PAY_FIELDS, SALON_RULE_FIELDS)),
      fc.oneof(...tierBases.map((tierBasis) => createTiersArbitrary(tierBasis, bonusFields))),
    )
    .map(([fields, tierFields]) => ({ ...fields, ...tierFields }));
  const treatment = fc
    .record(addRuleFields(TREATMENT_FIELDS, TREATMENT_RULE_FIELDS))
    .map(addCardSales);
  const collections = addRuleFields(
    {
      treatments: fc.array(treatment, { minLength: 1 }),
      expenses: fc.array(expenseArbitrary, { maxLength: 3 }),
    },
    RULE_COLLECTIONS,
  );
  const workplace = fc.record({
    workplace: payFields,
    courses: createMenuArbitrary(
      COURSE_NAMES,
      addRuleFields({ minutes, priceYen: priceArbitrary }, COURSE_RULE_FIELDS),
    ),
    options: createMenuArbitrary(OPTION_NAMES, { priceYen: yen, sharePct: percent }),
    ...collections,
  });
  return { payFields, treatment, records: fc.record(collections), workplace };
}
