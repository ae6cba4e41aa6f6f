import {
  fillFields,
  getControl,
  pressButtons,
  selectRadio,
  toggleSwitch,
} from '../../../../test/e2e/support/actions';
import { openFromTab, openWorkplaceEditor } from '../../../../test/e2e/support/routes';
import { createTemplateScene } from '../sceneData';

function createCourse(minutes, priceYen, payYen) {
  const fixedPayYen = { free: payYen, nominated: payYen, regular: payYen };
  return { name: `Body ${minutes}`, minutes, priceYen, fixedPayYen };
}

const FIXED_PAY_SALON = {
  workplace: {
    name: 'ほぐし処 みどり',
    rateRegularPct: 50,
    nominationFeeYen: 300,
    closingDay: 15,
    lateNightBonusYen: 500,
  },
  courses: [
    createCourse(30, 2400, 1120),
    createCourse(60, 3980, 2230),
    createCourse(90, 5980, 3350),
  ],
  treatments: [
    { date: '2026-09-18', courseName: 'Body 90' },
    { date: '2026-10-05', courseName: 'Body 60', customerType: 'nominated' },
    { courseName: 'Body 90', customerType: 'regular' },
  ],
  payouts: [{ period: '2026-10', receivedYen: 5880 }],
};

export const WORKPLACE_STATE_SCENES = {
  'pay-unchecked': createTemplateScene({ workplace: { hasReviewedRates: false } }, (page) =>
    openWorkplaceEditor(page),
  ),
  'pay-fixed': createTemplateScene(FIXED_PAY_SALON, (page) => openWorkplaceEditor(page)),
  'pay-fixed-by-type': createTemplateScene(FIXED_PAY_SALON, async (page) => {
    await openWorkplaceEditor(page, 'Pay differs by customer type');
    await getControl(page, 'radio', 'Fixed').scrollIntoViewIfNeeded();
  }),
  'pay-hourly': createTemplateScene(
    { workplace: { payMethod: 'hourly', hourlyRateYen: 2400 } },
    (page) => openWorkplaceEditor(page),
  ),
  'pay-steps-percent-and-yen': createTemplateScene(
    { tiers: [{ minMonthlyNominations: 20, bonusPct: 2.5, bonusYen: 1000 }] },
    (page) => openWorkplaceEditor(page),
  ),
  'pay-steps-by-sales': createTemplateScene(
    {
      workplace: { tierBasis: 'sales' },
      tiers: [
        { minMonthlySalesYen: 500000, bonusPct: 0, bonusYen: 300 },
        { minMonthlySalesYen: 1000000, bonusPct: 0, bonusYen: 500 },
      ],
    },
    (page) => openWorkplaceEditor(page),
  ),
  'pay-question': createTemplateScene(FIXED_PAY_SALON, async (page) => {
    await openWorkplaceEditor(page);
    await fillFields(page, { Fee: '500' });
    await pressButtons(page, /^More salon rules/, /^Transport allowance/);
    await fillFields(page, { 'Allowance a day': '500' });
    await pressButtons(page, 'Done', 'Save changes');
  }),
  'pay-question-many-edits': createTemplateScene(FIXED_PAY_SALON, async (page) => {
    await openWorkplaceEditor(page);
    await selectRadio(page, 'Share');
    await selectRadio(page, 'Daily');
    await fillFields(page, { 'Walk-in': '55', Nominated: '58', Fee: '500' });
    await toggleSwitch(page, /^Tax withheld/);
    await pressButtons(page, 'Save changes');
  }),
  'pay-closing-day-question': createTemplateScene(FIXED_PAY_SALON, async (page) => {
    await openWorkplaceEditor(page, /^Closing day/);
    await selectRadio(page, '20th');
  }),
  'pay-no-rules': createTemplateScene({}, (page) => openWorkplaceEditor(page, /^More salon rules/)),
  'recalculate-no-change': createTemplateScene(FIXED_PAY_SALON, (page) =>
    openFromTab(page, 'Reports', /^Recalculate/, 'Preview'),
  ),
};
