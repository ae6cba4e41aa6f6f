import { fillFields, pressButtons } from '../../../../test/e2e/support/actions';
import { openFromTab, TODAY_CELL } from '../../../../test/e2e/support/routes';

export const DAY_SCENES = {
  day: (page) => pressButtons(page, TODAY_CELL),
  'day-ledger': (page) => pressButtons(page, TODAY_CELL, /^How it adds up/),
  'day-checked': (page) => pressButtons(page, /^\w+day .* than your records/),
  'day-empty': (page) => pressButtons(page, /^Friday 30 October/),
  'day-toast': (page) => pressButtons(page, TODAY_CELL, /^Add .* · /),
  'shift-form': (page) => pressButtons(page, TODAY_CELL, /^(Shift|Add.*) hours/),
  'payout-form': async (page) => {
    await pressButtons(page, TODAY_CELL, /^Another amount/);
    await fillFields(page, { 'Amount received': '20000' });
  },
  statement: (page) => openFromTab(page, 'Reports', /^Pay statement/),
};
