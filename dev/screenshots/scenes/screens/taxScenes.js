import { selectRadio } from '../../../../test/e2e/support/actions';
import { openFromTab, openYearReport } from '../../../../test/e2e/support/routes';

export const TAX_SCENES = {
  'tax-summary': (page) => openYearReport(page, /^Tax summary/),
  'tax-year-picker': (page) => openYearReport(page, /^Tax summary/, /^Year, /),
  'tax-month-totals': async (page) => {
    await openYearReport(page, /^Tax summary/, /^Months before Tedori/);
    await selectRadio(page, /./);
  },
  'books-export': async (page) => {
    await openYearReport(page, /^Tax summary/, 'Export books');
    await selectRadio(page, /^freee/);
  },
  'csv-export': (page) => openFromTab(page, 'Settings', /^Export CSV/),
};
