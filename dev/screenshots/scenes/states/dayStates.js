import { appendWorkplace } from '../../../../test/builders';
import { fillFields, pressButtons } from '../../../../test/e2e/support/actions';
import { openFromTab, TODAY_CELL } from '../../../../test/e2e/support/routes';
import { createTemplateAppData, createTemplateScene } from '../sceneData';

const DAILY_PAID_NIGHT = {
  workplace: { payCycle: 'daily', salonFeePerTreatmentYen: 500 },
  treatments: [
    { startTime: '18:30', optionNames: ['Extra oil'], paymentMethod: 'card' },
    { startTime: '20:00', courseName: 'Standard 90', customerType: 'nominated' },
    { startTime: '22:00', courseName: 'Standard 90', customerType: 'regular' },
    { startTime: '00:15', courseName: 'Standard 90', customerType: 'regular' },
  ],
  expenses: [{ category: 'supplies', amountYen: 550, memo: 'Hand cream' }],
  attendances: [{ startTime: '18:00', endTime: '02:00' }],
};

/** The step is reached after the 20th was paid in full. The 21st was paid short. */
const STEPPED_MONTH = {
  workplace: { payCycle: 'daily', rateNominatedPct: 50, nominationFeeYen: 0 },
  tiers: [{ minMonthlyNominations: 3, bonusPct: 5 }],
  treatments: [20, 21, 22].map((day) => ({ date: `2026-10-${day}`, customerType: 'nominated' })),
  payouts: [
    { period: '2026-10-20', receivedYen: 6000 },
    { period: '2026-10-21', receivedYen: 3000 },
  ],
};

/** The month's payout makes up for the 21st, and covers the unchecked 22nd. */
const TOPPED_UP_MONTH = {
  ...STEPPED_MONTH,
  payouts: [...STEPPED_MONTH.payouts, { period: '2026-10', receivedYen: 10800 }],
};

const CLOSING_DAY_MONTH = {
  workplace: { closingDay: 15, withholdingOn: true },
  treatments: [{ date: '2026-09-20' }, { date: '2026-10-05', customerType: 'regular' }],
  payItems: [
    { date: '2026-10-01', kind: 'salonCharge', amountYen: 3000, memo: 'Room fee' },
    { date: '2026-10-12', amountYen: 5000, withholdingYen: 510, memo: 'Product sales' },
  ],
  expenses: [
    {
      date: '2026-10-12',
      category: 'communication',
      amountYen: 8000,
      businessUsePct: 40,
      payee: 'ドコモ',
    },
  ],
};

export const DAY_STATE_SCENES = {
  'day-night': createTemplateScene(DAILY_PAID_NIGHT, (page) => pressButtons(page, TODAY_CELL)),
  'day-settled': createTemplateScene(STEPPED_MONTH, (page) =>
    pressButtons(page, /^Tuesday 20 October/),
  ),
  'day-topped-up': createTemplateScene(TOPPED_UP_MONTH, (page) =>
    pressButtons(page, /^Wednesday 21 October/),
  ),
  'day-covered': createTemplateScene(TOPPED_UP_MONTH, (page) =>
    pressButtons(page, /^Thursday 22 October/),
  ),
  'day-holiday': createTemplateScene(CLOSING_DAY_MONTH, (page) =>
    pressButtons(page, /^Monday 12 October/),
  ),
  'day-two-workplaces': {
    getAppOptions: () => ({
      appData: appendWorkplace(createTemplateAppData(DAILY_PAID_NIGHT), {
        workplace: { hourlyGuaranteeYen: 1200 },
        attendances: [{ startTime: '11:00', endTime: '15:00' }],
      }),
    }),
    runSteps: (page) => pressButtons(page, TODAY_CELL),
  },
  'shift-error': createTemplateScene(DAILY_PAID_NIGHT, async (page) => {
    await pressButtons(page, TODAY_CELL, /^Shift hours/, /^End, /);
    await page.getByLabel('Time', { exact: true }).fill('18:00');
    await pressButtons(page, 'Done', 'Save');
  }),
  'payout-top-up': createTemplateScene(STEPPED_MONTH, async (page) => {
    await openFromTab(page, 'Reports', /^Pay statement/, 'Enter a payment for the month');
    await fillFields(page, { 'Amount received': '4200' });
  }),
  'statement-steps': createTemplateScene(STEPPED_MONTH, (page) =>
    openFromTab(page, 'Reports', /^Pay statement/),
  ),
  'statement-closing-day': createTemplateScene(CLOSING_DAY_MONTH, (page) =>
    openFromTab(page, 'Reports', /^Pay statement/),
  ),
};
