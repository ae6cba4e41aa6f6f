/**
 * How each of EXPENSE_CATEGORIES is shown: its `label`, its Ionicons `icon`, and its `account` on
 * the tax forms. `serviceAccounts` replaces `account` in each books format whose service lacks it.
 */
export const EXPENSE_CATEGORY_DETAILS = {
  rent: { label: 'Room rent', icon: 'home-outline', account: '地代家賃' },
  transport: { label: 'Transport', icon: 'train-outline', account: '旅費交通費' },
  communication: { label: 'Phone', icon: 'phone-portrait-outline', account: '通信費' },
  advertising: { label: 'Advertising', icon: 'megaphone-outline', account: '広告宣伝費' },
  gifts: {
    label: 'Gifts',
    icon: 'gift-outline',
    account: '接待交際費',
    serviceAccounts: { freee: '交際費' },
  },
  supplies: { label: 'Supplies', icon: 'water-outline', account: '消耗品費' },
  clothing: {
    label: 'Clothing',
    icon: 'shirt-outline',
    account: '衣装費',
    serviceAccounts: { freee: '消耗品費', moneyForward: '消耗品費', yayoi: '消耗品費' },
  },
  beauty: {
    label: 'Beauty',
    icon: 'sparkles-outline',
    account: '美容費',
    serviceAccounts: { freee: '雑費', moneyForward: '雑費', yayoi: '雑費' },
  },
  training: {
    label: 'Training',
    icon: 'school-outline',
    account: '研修費',
    serviceAccounts: { moneyForward: '研修採用費', yayoi: '雑費' },
  },
  fees: { label: 'Fees', icon: 'card-outline', account: '支払手数料' },
  other: { label: 'Other', icon: 'receipt-outline', account: '雑費' },
};
