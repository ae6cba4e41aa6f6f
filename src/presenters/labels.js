// The words that users see for each enum value, on screen and in exported files.
import { mapValues } from '../utils/objects';

export const TEMPLATE_LABELS = {
  mensEsthetic: 'Men’s esthetic',
  relaxation: 'Relaxation',
  aroma: 'Aroma',
  custom: 'Custom',
};

export const PAY_SCHEME_LABELS = {
  share: 'Share of sales',
  mixed: 'Share of sales',
  fixed: 'Fixed pay',
  hourly: 'Hourly',
};

export const CUSTOMER_TYPE_LABELS = { free: 'Walk-in', nominated: 'Nominated', regular: 'Regular' };

export const PAY_ITEM_KIND_LABELS = { otherIncome: 'Other pay', salonCharge: 'Salon charge' };

export const ALL_WORKPLACES_LABEL = 'All workplaces';

export const WEEKDAY_LABELS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

export const PERIOD_UNIT_LABELS = { month: 'Month', year: 'Year' };

export const DISCOUNT_POLICY_LABELS = {
  beforeRate: 'Taken off before my rate',
  salon: 'The salon covers it',
  split: 'Split in half',
  therapist: 'I cover it',
};

/** What each `tierBasis` counts. That of 'sales' is an amount instead. */
export const TIER_MEASURE_NOUNS = {
  allNominations: 'nomination',
  regularOnly: 'regular',
  treatments: 'treatment',
};

/** For each of BONUS_KINDS, the label of one treatment's bonus and that of a period's sum. */
export const BONUS_LABELS = {
  tierBonus: { singular: 'Step bonus', plural: 'Step bonuses' },
  lateNightBonus: { singular: 'Late-night bonus', plural: 'Late-night bonuses' },
};

export const EARNING_LABELS = {
  course: 'Courses',
  fixedPayCourse: 'Fixed-pay courses',
  extension: 'Extensions',
  option: 'Options',
  nominationFee: 'Nomination fees',
  regularFee: 'Regular fees',
  ...mapValues(BONUS_LABELS, (labels) => labels.plural),
  discount: 'Discounts',
  bonus: 'Bonuses',
  penalty: 'Penalties',
  correction: 'Corrections',
};

export const TOTAL_LABELS = {
  salesYen: 'Gross sales',
  commissionYen: 'Commission',
  guaranteeYen: 'Minimum guarantee',
  allowanceYen: 'Transport allowance',
  otherIncomeYen: PAY_ITEM_KIND_LABELS.otherIncome,
  roundingYen: 'Rounding',
  withholdingYen: 'Tax withheld',
  dayFeeYen: 'Salon fee',
  salonChargeYen: 'Salon charges',
  expectedPayoutYen: 'Due from the salon',
  expensesYen: 'Expenses',
  takeHomeYen: 'Take-home',
};

/** The sum of the totals in SUPPLEMENT_NAMES. */
export const SUPPLEMENTS_LABEL = 'Extra pay';

export const DISCLAIMER =
  'Tedori is a personal record-keeping aid. Your salon’s own rules decide what you are actually paid.';
