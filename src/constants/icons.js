// Ionicons names.

export const TEMPLATE_ICONS = {
  mensEsthetic: 'moon-outline',
  relaxation: 'body-outline',
  aroma: 'flower-outline',
  custom: 'options-outline',
};
