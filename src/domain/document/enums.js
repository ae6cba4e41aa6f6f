export const TEMPLATE_IDS = ['mensEsthetic', 'relaxation', 'aroma', 'custom'];
export const PAY_METHODS = ['salesShare', 'hourly'];
export const CUSTOMER_TYPES = ['free', 'nominated', 'regular'];
export const EXPENSE_CATEGORIES = ['transport', 'supplies', 'clothing', 'other'];
export const DISCOUNT_POLICIES = ['beforeRate', 'salon', 'split', 'therapist'];
export const TIER_BASES = ['allNominations', 'regularOnly'];
export const PAY_CYCLES = ['monthly', 'daily'];
export const CUSTOMER_PAYMENT_METHODS = ['cash', 'card'];
