import { MAX_YEN } from '../../../src/domain/document/limits';
import { TEMPLATES } from '../../../src/domain/edits/templates';
import { createRange } from '../../../src/utils/arrays';
import { appendWorkplace, buildAppData } from '../../../test/builders';
import { DEFAULT_NOW } from '../../../test/fakes/createFakeClock';
import { createDemoAppData } from '../../sampleData/createDemoAppData';

const LONG_NAME = '完全個室プレミアムアロマリンパドリネージュ専門店銀座本店別館';

export function createTypicalAppData() {
  return createDemoAppData(DEFAULT_NOW);
}

/** A template's workplace with no salon rules. `description` is as for buildAppData. */
export function createTemplateAppData({ workplace, ...description } = {}) {
  const { payFields, courses, options } = TEMPLATES.mensEsthetic;
  return buildAppData({
    workplace: { template: 'mensEsthetic', ...payFields, ...workplace },
    courses,
    options,
    ...description,
  });
}

/** A state scene on createTemplateAppData(description). `otherOptions` go to openApp. */
export function createTemplateScene(description, runSteps, otherOptions) {
  return {
    getAppOptions: () => ({ appData: createTemplateAppData(description), ...otherOptions }),
    runSteps,
  };
}

function listLongNames(count) {
  return createRange(10, count).map((number) => `${LONG_NAME.slice(0, -2)}${number}`);
}

/** Names, menus and amounts at their limits, with every salon rule on. */
export function createExtremeAppData() {
  const names = listLongNames(20);
  const treatment = { customerType: 'regular', optionNames: names.slice(0, 1) };
  const appData = buildAppData({
    workplace: {
      name: LONG_NAME,
      rateFreePct: 33.33,
      rateRegularPct: 99.99,
      nominationFeeYen: MAX_YEN,
      withholdingOn: true,
      regularFeeYen: MAX_YEN,
      extensionPriceYen: MAX_YEN,
      extensionUnitMinutes: 600,
      dailyGuaranteeYen: MAX_YEN,
      dailyAllowanceYen: MAX_YEN,
      salonFeePerDayYen: MAX_YEN,
      salonFeePerTreatmentYen: MAX_YEN,
      salonFeeDailyCapYen: MAX_YEN,
      payCycle: 'daily',
    },
    tiers: [{ minMonthlyNominations: 999, bonusPct: 12.25 }],
    courses: names.map((name) => ({ name, minutes: 600, priceYen: MAX_YEN })),
    options: names.map((name) => ({ name, priceYen: MAX_YEN, sharePct: 99.99 })),
    treatments: [
      { date: '2026-09-02' },
      { ...treatment, date: '2026-10-22' },
      { date: '2026-10-21' },
      { ...treatment, extensionMinutes: 600, discountYen: 5000, paymentMethod: 'card' },
      { ...treatment, startTime: '23:00', adjustmentYen: MAX_YEN },
    ],
    expenses: [
      { amountYen: MAX_YEN, memo: LONG_NAME.repeat(6), payee: LONG_NAME, isRecurring: true },
      { date: '2026-10-11', amountYen: MAX_YEN },
    ],
    payouts: [{ period: '2026-10-22', receivedYen: MAX_YEN }],
  });
  return appendWorkplace(appData, {
    workplace: { name: names[0], payMethod: 'hourly', hourlyRateYen: MAX_YEN },
    treatments: [{}],
  });
}
