import { openTab } from '../../../../test/e2e/support/actions';
import { openFromTab, openYearReport } from '../../../../test/e2e/support/routes';
import { selectFirstWorkplace } from './calendarScenes';

export const REPORT_SCENES = {
  'report-month': (page) => openTab(page, 'Reports'),
  'report-detail': (page) =>
    openFromTab(page, 'Reports', /^Commission,/, /by workplace/, /by category/),
  'report-year': (page) => openYearReport(page),
  'report-one-workplace': async (page) => {
    await openTab(page, 'Reports');
    await selectFirstWorkplace(page);
  },
};
