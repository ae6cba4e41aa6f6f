import { fillFields, pressButtons, selectRadio } from '../../../../test/e2e/support/actions';
import { openYearReport } from '../../../../test/e2e/support/routes';
import { createTemplateAppData } from '../sceneData';

const FEBRUARY = new Date('2027-02-10T21:40:00+09:00');
const FILING_CARD = /^Your 2026 tax summary/;

const STARTED_IN_OCTOBER = {
  now: FEBRUARY,
  workplace: { withholdingOn: true },
  treatments: ['2026-10-23', '2026-11-06', '2026-12-04'].map((date) => ({ date })),
  payItems: [{ date: '2026-12-31', amountYen: 300000, withholdingYen: 30630 }],
  expenses: [
    { date: '2026-10-23', category: 'other', amountYen: 1200 },
    { date: '2026-11-02', category: 'supplies', amountYen: 128000, memo: 'Massage table' },
  ],
};

function createFilingScene(runSteps) {
  return {
    getAppOptions: () => ({ appData: createTemplateAppData(STARTED_IN_OCTOBER), now: FEBRUARY }),
    runSteps,
  };
}

export const TAX_STATE_SCENES = {
  'tax-filing-card': createFilingScene((page) => page.getByText(FILING_CARD).waitFor()),
  'tax-checks': createFilingScene((page) => pressButtons(page, FILING_CARD)),
  'tax-month-totals-invalid': createFilingScene(async (page) => {
    await pressButtons(page, FILING_CARD, /^No income/);
    await fillFields(page, {
      'January income': '312000',
      'January tax withheld': '31855',
      'February tax withheld': '28400',
    });
    await pressButtons(page, 'Save');
  }),
  'tax-month-remainder': createFilingScene(async (page) => {
    await pressButtons(page, FILING_CARD, /^No income/);
    await fillFields(page, { 'October income': '284000', 'October tax withheld': '28996' });
    await pressButtons(page, 'Save', /^October, /);
  }),
  'books-export-empty': createFilingScene(async (page) => {
    await pressButtons(page, FILING_CARD, 'Export books', /^Year, /);
    await selectRadio(page, '2027');
  }),
  'tax-summary-empty': {
    getAppOptions: () => ({ appData: createTemplateAppData() }),
    runSteps: (page) => openYearReport(page, /^Tax summary/),
  },
};
