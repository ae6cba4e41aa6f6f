import { openFromTab, openYearReport } from '../../../../test/e2e/support/routes';

export const TAX_SCENES = {
  'tax-summary': (page) => openYearReport(page, /^Tax summary/),
  'csv-export': (page) => openFromTab(page, 'Settings', /^Export CSV/),
};
