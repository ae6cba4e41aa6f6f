import { pressButtons } from '../../../../test/e2e/support/actions';
import { openFromTab, TODAY_CELL } from '../../../../test/e2e/support/routes';

export const RECORD_SCENES = {
  'expense-new': (page) => pressButtons(page, TODAY_CELL, 'Add expense'),
  'expense-edit': (page) => pressButtons(page, TODAY_CELL, /^(Transport|Supplies),/),
  'pay-item-new': (page) => pressButtons(page, TODAY_CELL, /^Add other pay/),
  repeats: (page) => openFromTab(page, 'Settings', /^Every month,/),
};
