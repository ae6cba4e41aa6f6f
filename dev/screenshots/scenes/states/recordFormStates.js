import { MAX_YEN } from '../../../../src/domain/document/limits';
import { appendRecords, changePaySettings } from '../../../../test/builders';
import {
  fillFields,
  getControl,
  pressButtons,
  selectRadio,
  toggleCheckbox,
  toggleSwitch,
} from '../../../../test/e2e/support/actions';
import { openFromTab, TODAY_CELL } from '../../../../test/e2e/support/routes';
import { createExtremeAppData, createTemplateAppData, createTemplateScene } from '../sceneData';

const PHONE_BILL = {
  category: 'communication',
  amountYen: 8000,
  businessUsePct: 40,
  payee: 'さくらモバイル',
};

const DUE_RECURRENCES = {
  treatments: [{}],
  expenses: [
    { ...PHONE_BILL, date: '2026-08-05', isRecurring: true },
    { ...PHONE_BILL, date: '2026-09-28' },
  ],
  payItems: [{ date: '2026-09-20', withholdingYen: 1021, memo: '皆勤手当', isRecurring: true }],
};

function scrollToDueButton(page) {
  return getControl(page, 'button', /^Add \d+ record/).scrollIntoViewIfNeeded();
}

export const RECORD_FORM_STATE_SCENES = {
  'treatment-split': createTemplateScene(
    { workplace: { payCycle: 'daily', extensionPriceYen: 6000 } },
    async (page) => {
      await pressButtons(page, 'Add treatment');
      await selectRadio(page, 'Regular');
      await toggleCheckbox(page, 'Lymph care');
      await selectRadio(page, 'Other');
      await selectRadio(page, 'Both');
      await fillFields(page, { 'Extension minutes': '45', 'Paid by card or QR': '18000' });
    },
  ),
  'treatment-earlier-rates': {
    getAppOptions() {
      const appData = createTemplateAppData({ treatments: [{ date: '2026-10-05' }] });
      return { appData: changePaySettings(appData, { rateFreePct: 58 }) };
    },
    runSteps: (page) => pressButtons(page, /^Saturday 3 October/, 'Add treatment'),
  },
  'expense-monthly': createTemplateScene(
    { expenses: [{ ...PHONE_BILL, date: '2026-09-05' }] },
    async (page) => {
      await pressButtons(page, TODAY_CELL, 'Add expense', 'More categories');
      await selectRadio(page, 'Phone');
      await pressButtons(page, 'More: used for work, every month');
      await fillFields(page, { Amount: '8000', 'Used for work': '40' });
      await toggleSwitch(page, /^Every month/);
    },
  ),
  'repeats-due': createTemplateScene(DUE_RECURRENCES, scrollToDueButton),
  'repeats-due-extreme': {
    getAppOptions() {
      const amounts = { amountYen: MAX_YEN, withholdingYen: MAX_YEN };
      const payItems = [{ ...amounts, date: '2026-08-20', isRecurring: true }];
      return { appData: appendRecords(createExtremeAppData(), { payItems }) };
    },
    runSteps: scrollToDueButton,
  },
  'repeat-correction': createTemplateScene(DUE_RECURRENCES, (page) =>
    pressButtons(page, /^Other pay, 20 Oct/),
  ),
  'repeat-record': createTemplateScene(DUE_RECURRENCES, (page) =>
    pressButtons(page, 'Add 2 records', /^Tuesday 20 October/, /^Other pay, /),
  ),
  'repeats-empty': createTemplateScene({ expenses: [{ isRecurring: true }] }, (page) =>
    openFromTab(page, 'Settings', /^Every month,/, 'Stop Transport'),
  ),
};
