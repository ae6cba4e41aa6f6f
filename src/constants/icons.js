// Ionicons names.

export const TEMPLATE_ICONS = {
  mensEsthetic: 'moon-outline',
  relaxation: 'body-outline',
  aroma: 'flower-outline',
  custom: 'options-outline',
};

export const EXPENSE_CATEGORY_ICONS = {
  transport: 'train-outline',
  supplies: 'water-outline',
  clothing: 'shirt-outline',
  other: 'receipt-outline',
};
