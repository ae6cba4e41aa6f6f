import { fillFields, pressButtons } from '../../../../test/e2e/support/actions';
import { openFromTab, TODAY_CELL } from '../../../../test/e2e/support/routes';

export const DAY_SCENES = {
  day: (page) => pressButtons(page, TODAY_CELL),
  'day-checked': (page) => pressButtons(page, /Paid .* than your records/),
  'day-empty': (page) => pressButtons(page, /^Friday 30 October/),
  'day-toast': (page) => pressButtons(page, TODAY_CELL, /^Add .* · /),
  'payout-form': async (page) => {
    await pressButtons(page, TODAY_CELL, 'Enter amount');
    await fillFields(page, { 'Amount received': '20000' });
  },
  statement: (page) => openFromTab(page, 'Reports', /^Pay statement/),
};
