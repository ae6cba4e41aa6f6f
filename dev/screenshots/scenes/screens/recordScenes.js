import { pressButtons } from '../../../../test/e2e/support/actions';
import { TODAY_CELL } from '../../../../test/e2e/support/routes';

export const RECORD_SCENES = {
  'expense-edit': (page) => pressButtons(page, TODAY_CELL, /^(Transport|Supplies),/),
};
