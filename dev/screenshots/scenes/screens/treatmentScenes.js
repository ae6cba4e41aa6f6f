import { pressButtons } from '../../../../test/e2e/support/actions';
import { TODAY_CELL } from '../../../../test/e2e/support/routes';

const TREATMENT_ROW = /^\d\d:\d\d,/;

export const TREATMENT_SCENES = {
  'treatment-new': (page) => pressButtons(page, 'Add treatment'),
  'treatment-edit': (page) => pressButtons(page, TODAY_CELL, TREATMENT_ROW),
  'treatment-breakdown': (page) => pressButtons(page, TODAY_CELL, TREATMENT_ROW, /^Customer pays/),
  'treatment-delete': (page) => pressButtons(page, TODAY_CELL, TREATMENT_ROW, 'Delete treatment'),
  'date-picker': (page) => pressButtons(page, 'Add treatment', /^Date,/),
  'time-picker': (page) => pressButtons(page, 'Add treatment', /^Start time,/),
};
