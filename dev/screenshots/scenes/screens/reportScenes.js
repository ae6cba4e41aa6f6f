import { openTab, selectRadio } from '../../../../test/e2e/support/actions';
import { openFromTab, openYearReport } from '../../../../test/e2e/support/routes';

export const REPORT_SCENES = {
  'report-month': (page) => openTab(page, 'Reports'),
  'report-year': (page) => openYearReport(page),
  'report-all': async (page) => {
    await openFromTab(page, 'Reports', /^Workplace,/);
    await selectRadio(page, /^All,/);
  },
};
