export const TEMPLATE_IDS = ['mensEsthetic', 'relaxation', 'aroma', 'custom'];
export const PAY_METHODS = ['salesShare', 'hourly'];
export const CUSTOMER_TYPES = ['free', 'nominated', 'regular'];
export const DISCOUNT_POLICIES = ['beforeRate', 'salon', 'split', 'therapist'];
export const PAY_CYCLES = ['monthly', 'daily'];
export const CUSTOMER_PAYMENT_METHODS = ['cash', 'card', 'split'];
export const RATE_BASES = ['price', 'beforeTax', 'priceMinusTenPct'];
export const ROUNDING_UNITS_YEN = [1, 10, 100, 1000];
export const ROUNDING_MODES = ['down', 'nearest', 'up'];
export const PAY_ITEM_KINDS = ['otherIncome', 'salonCharge'];

/** In the order of the accounts on the tax forms. */
export const EXPENSE_CATEGORIES = [
  'rent',
  'transport',
  'communication',
  'advertising',
  'gifts',
  'supplies',
  'clothing',
  'beauty',
  'training',
  'fees',
  'other',
];

/** For each `tierBasis`, the field that holds a tier's minimum. */
export const TIER_MINIMUM_FIELD_NAMES = {
  allNominations: 'minMonthlyNominations',
  regularOnly: 'minMonthlyNominations',
  treatments: 'minMonthlyTreatments',
  sales: 'minMonthlySalesYen',
};

export const TIER_BASES = Object.keys(TIER_MINIMUM_FIELD_NAMES);
