import { fillFields, pressButtons } from '../../../../test/e2e/support/actions';
import { openYearReport } from '../../../../test/e2e/support/routes';
import { createExtremeAppData, createTemplateAppData } from '../sceneData';

const LONG_NOTE =
  '在宅勤務が続いていて眠りが浅いとのこと。オイルは無香料、圧はやや強め。前回より右の肩コリが軽くなった。次回は120分でヘッドも追加したいそうです。';

const EVERY_TYPE = {
  workplace: { dailyGuaranteeYen: 10000, dailyAllowanceYen: 500 },
  treatments: [
    { courseName: 'Standard 90', customerType: 'regular', note: '肩こり、強め希望' },
    { date: '2026-10-14', courseName: 'Long 120', customerType: 'regular', note: LONG_NOTE },
    { date: '2026-09-26', courseName: 'Standard 90', optionNames: ['Lymph care'], note: '肩ｺﾘ' },
    { date: '2026-09-18', customerType: 'nominated', note: '肩こりと腰' },
  ],
  expenses: [
    { date: '2026-10-04', category: 'training', amountYen: 8800, memo: '肩こりケア講習' },
    {
      date: '2026-09-27',
      category: 'communication',
      amountYen: 8800,
      businessUsePct: 40,
      payee: 'さくらモバイル',
    },
  ],
  payItems: [
    { date: '2026-09-30', amountYen: 5000, memo: '皆勤手当' },
    { date: '2026-10-01', kind: 'salonCharge', amountYen: 3000, memo: '施設利用料' },
  ],
  attendances: [{ startTime: '12:00', endTime: '20:00' }],
  payouts: [{ period: '2026-09', receivedYen: 21000 }],
};

function createEveryTypeAppData() {
  return createTemplateAppData(EVERY_TYPE);
}

function createSearchScene(createAppData, query = '') {
  return {
    getAppOptions: () => ({ appData: createAppData() }),
    runSteps: async (page) => {
      await pressButtons(page, 'Search records');
      await fillFields(page, { Search: query });
    },
  };
}

export const SEARCH_STATE_SCENES = {
  'records-empty': createSearchScene(createTemplateAppData),
  'records-all': createSearchScene(createEveryTypeAppData),
  'records-text-match': createSearchScene(createEveryTypeAppData, '肩こり'),
  'records-amount-match': createSearchScene(createEveryTypeAppData, '８８００円'),
  'records-extreme-match': createSearchScene(createExtremeAppData, 'ぷれみあむ'),
  'records-income': {
    getAppOptions: () => ({ appData: createEveryTypeAppData() }),
    runSteps: (page) => openYearReport(page, /^Tax summary/, /^Salon Hinoki, /),
  },
};
