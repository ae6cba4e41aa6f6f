// Ionicons names.

export const TEMPLATE_ICONS = {
  mensEsthetic: 'moon-outline',
  relaxation: 'body-outline',
  aroma: 'flower-outline',
  custom: 'options-outline',
};

export const PAY_ITEM_KIND_ICONS = {
  otherIncome: 'cash-outline',
  salonCharge: 'storefront-outline',
};
