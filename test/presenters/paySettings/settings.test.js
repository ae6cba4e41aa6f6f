import { PAY_FIELD_NAMES } from '../../../src/domain/document/schemas/payFields';
import { getCurrentPayTerms } from '../../../src/domain/pay/payTerms';
import { listEditLines, listSettingLines } from '../../../src/presenters/paySettings/settings';
import { formatYen } from '../../../src/utils/formatYen';
import { buildAppData } from '../../builders';

// These rules are on, so that an edit of any of their fields has an effect.
const appData = buildAppData({
  workplace: {
    withholdingOn: true,
    extensionPriceYen: 3000,
    salonFeePerDayYen: 500,
    lateNightBonusYen: 800,
    roundingUnitYen: 100,
  },
});
const storedTerms = getCurrentPayTerms(appData, appData.meta.activeWorkplaceId);

function listEdits(fields, { previousFields, formatAmount = formatYen } = {}) {
  const previousTerms = { ...storedTerms, ...previousFields };
  const terms = { ...previousTerms, ...fields };
  return listEditLines(appData, { previousTerms, terms }, formatAmount).map(
    ({ label, text }) => `${label}: ${text}`,
  );
}

const FIELD_CASES = [
  ['payMethod', 'hourly', 'How you are paid: ¥2,400 an hour'],
  ['hourlyRateYen', 3000, 'How you are paid: ¥3,000 an hour'],
  ['rateFreePct', 45, 'Walk-in rate: 45%'],
  ['rateNominatedPct', 52.5, 'Nominated rate: 52.5%'],
  ['rateRegularPct', 65, 'Regular rate: 65%'],
  ['nominationFeeYen', 500, 'Nomination fee: ¥500'],
  ['nominationFeeSharePct', 80, 'Your share of the nomination fee: 80%'],
  ['withholdingOn', false, 'Tax withheld at source: Off'],
  ['withholdingPct', 5, 'Tax withheld at source: 5%'],
  ['regularFeeYen', 0, 'Regular fee: ¥0'],
  ['regularFeeSharePct', 0, 'Your share of the regular fee: 0%'],
  ['extensionUnitMinutes', 10, 'Paid extension: ¥3,000 for 10 min'],
  ['extensionPriceYen', 0, 'Paid extension: Off'],
  ['extensionFixedPayYen', 1500, 'Paid extension: ¥3,000 for 30 min, you get ¥1,500'],
  ['discountPolicy', 'split', 'Discounts: Split in half'],
  ['tierBasis', 'regularOnly', 'Steps: +5% from 3 regulars'],
  ['dailyGuaranteeYen', 9000, 'Minimum guarantee: ¥9,000 a day'],
  ['dailyAllowanceYen', 500, 'Transport allowance: ¥500 a day'],
  ['salonFeePerDayYen', 0, 'Salon fee: Off'],
  ['salonFeePerTreatmentYen', 300, 'Salon fee: ¥500 a day + ¥300 a treatment'],
  ['salonFeePct', 10, 'Salon fee: ¥500 a day + 10% of commission'],
  ['salonFeeDailyCapYen', 400, 'Salon fee: ¥500 a day, up to ¥400 a day'],
  ['payCycle', 'daily', 'Payday: Daily'],
  ['rateBase', 'beforeTax', 'What the rate applies to: The price before tax'],
  ['lateNightBonusYen', 0, 'Late-night bonus: Off'],
  ['lateNightBonusStartTime', '22:00', 'Late-night bonus: ¥800 from 22:00'],
  ['hourlyGuaranteeYen', 1000, 'Hourly guarantee: ¥1,000 an hour'],
  ['roundingUnitYen', 1, 'Rounding of daily pay: Off'],
  ['roundingMode', 'up', 'Rounding of daily pay: Up, in units of ¥100'],
];

/** What else the terms need for an edit of a field to have an effect. */
const PRECONDITIONS = {
  hourlyRateYen: { payMethod: 'hourly' },
  tierBasis: { tiers: [{ minMonthlyNominations: 3, bonusPct: 5 }] },
};

test('every pay field has a case for its wording', () => {
  expect(FIELD_CASES.map(([fieldName]) => fieldName).sort()).toEqual([...PAY_FIELD_NAMES].sort());
});

test.each(FIELD_CASES)('an edit of %s to %p reads "%s"', (fieldName, value, expectedText) => {
  const previousFields = PRECONDITIONS[fieldName];
  expect(listEdits({ [fieldName]: value }, { previousFields })).toEqual([expectedText]);
});

test('steps are worded lowest first, with each of their bonuses', () => {
  const tiers = [
    { minMonthlySalesYen: 800000, bonusPct: 7, bonusYen: 500 },
    { minMonthlySalesYen: 500000, bonusPct: 0, bonusYen: 300 },
  ];
  expect(listEdits({ tierBasis: 'sales', tiers })).toEqual([
    'Steps: +¥300 each from ¥500,000 of sales\n+7% and +¥500 each from ¥800,000 of sales',
  ]);
});

test('fixed pay that differs by customer type names each amount', () => {
  const fixedPayYen = { free: 5000, nominated: 5500, regular: 6000 };
  expect(listEdits({ fixedPayByCourseId: { [appData.courses[0].id]: fixedPayYen } })).toEqual([
    'How you are paid: Fixed pay',
    'Standard 60: Walk-in ¥5,000\nNominated ¥5,500\nRegular ¥6,000',
  ]);
});

test('a return from hourly pay lists the rates and the fixed pay that come into use', () => {
  const fixedPayYen = { free: 5000, nominated: 5000, regular: 5000 };
  const previousFields = {
    payMethod: 'hourly',
    fixedPayByCourseId: { [appData.courses[0].id]: fixedPayYen },
  };
  expect(listEdits({ payMethod: 'salesShare' }, { previousFields })).toEqual([
    'How you are paid: Fixed pay',
    'Standard 60: ¥5,000',
    'Walk-in rate: 50%',
    'Nominated rate: 60%',
    'Regular rate: 70%',
  ]);
});

test('an edit is listed while amounts are hidden', () => {
  expect(listEdits({ nominationFeeYen: 500 }, { formatAmount: () => '¥••••' })).toEqual([
    'Nomination fee: ¥••••',
  ]);
});

test('listSettingLines omits what is off, and the rates under hourly pay', () => {
  const hourlyAppData = buildAppData({ workplace: { payMethod: 'hourly' } });
  const terms = getCurrentPayTerms(hourlyAppData, hourlyAppData.meta.activeWorkplaceId);
  expect(listSettingLines(hourlyAppData, terms, formatYen)).toEqual([
    { label: 'How you are paid', text: '¥2,400 an hour' },
    { label: 'Payday', text: 'Monthly' },
    { label: 'Nomination fee', text: '¥0' },
    { label: 'Your share of the nomination fee', text: '100%' },
  ]);
});
