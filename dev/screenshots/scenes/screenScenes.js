// The steps from the calendar to each screen, sheet and dialog. They need two workplaces, of which
// the active one is paid daily and has a treatment and an expense today.
import {
  fillFields,
  openTab,
  pressButtons,
  selectRadio,
  toggleSwitch,
} from '../../../test/e2e/support/actions';
import {
  openFromTab,
  openMenuSection,
  openWorkplaceEditor,
  openYearReport,
  TODAY_CELL,
} from '../../../test/e2e/support/routes';

const TREATMENT_ROW = /^\d\d:\d\d,/;

function openSalonRule(page, ruleName) {
  return openWorkplaceEditor(page, /^More salon rules/, ruleName);
}

export const SCREEN_SCENES = {
  calendar: (page) => openTab(page, 'Calendar'),
  'calendar-six-weeks': (page) => pressButtons(page, 'Previous month', 'Previous month'),
  'month-picker': (page) => pressButtons(page, /choose a month/),
  'workplace-switcher': (page) => pressButtons(page, /^Workplace,/),
  day: (page) => pressButtons(page, TODAY_CELL),
  'day-checked': (page) => pressButtons(page, /Paid .* than your records/),
  'day-empty': (page) => pressButtons(page, /^Friday 30 October/),
  'day-toast': (page) => pressButtons(page, TODAY_CELL, /^Add .* · /),
  'treatment-new': (page) => pressButtons(page, 'Add treatment'),
  'treatment-edit': (page) => pressButtons(page, TODAY_CELL, TREATMENT_ROW),
  'treatment-delete': (page) => pressButtons(page, TODAY_CELL, TREATMENT_ROW, 'Delete treatment'),
  'date-picker': (page) => pressButtons(page, 'Add treatment', /^Date,/),
  'time-picker': (page) => pressButtons(page, 'Add treatment', /^Start time,/),
  'expense-edit': (page) => pressButtons(page, TODAY_CELL, /^(Transport|Supplies),/),
  'payout-form': async (page) => {
    await pressButtons(page, TODAY_CELL, 'Enter amount');
    await fillFields(page, { 'Amount received': '20000' });
  },

  'report-month': (page) => openTab(page, 'Reports'),
  'report-year': (page) => openYearReport(page),
  'report-all': async (page) => {
    await openFromTab(page, 'Reports', /^Workplace,/);
    await selectRadio(page, /^All,/);
  },
  statement: (page) => openFromTab(page, 'Reports', /^Pay statement/),
  'tax-summary': (page) => openYearReport(page, /^Tax summary/),
  recalculate: (page) => openFromTab(page, 'Reports', /^Recalculate/),
  'recalculate-dialog': (page) => openFromTab(page, 'Reports', /^Recalculate/, 'Preview'),

  settings: (page) => openTab(page, 'Settings'),
  'workplace-new': (page) => openFromTab(page, 'Settings', 'Add workplace'),
  'workplace-editor': (page) => openWorkplaceEditor(page),
  'workplace-apply': async (page) => {
    await openWorkplaceEditor(page);
    await fillFields(page, { 'Walk-in': '58' });
    await pressButtons(page, 'Save changes');
  },
  'workplace-delete': (page) => openWorkplaceEditor(page, /^Delete workplace/),
  courses: (page) => openMenuSection(page, 'Courses'),
  'course-editor': async (page) => {
    await openMenuSection(page, 'Courses', / min · /);
    await toggleSwitch(page, /^Fixed pay/);
  },
  options: (page) => openMenuSection(page, 'Options'),
  'option-editor': (page) => openMenuSection(page, 'Options', /you keep/),
  'salon-rules': (page) => openWorkplaceEditor(page, /^More salon rules/),
  'rule-payday': (page) => openSalonRule(page, /^Payday/),
  'rule-salon-fee': (page) => openSalonRule(page, /^Salon fee/),
  'rule-guarantee': (page) => openSalonRule(page, /^Minimum guarantee/),
  'rule-allowance': (page) => openSalonRule(page, /^Transport allowance/),
  'rule-day-cutoff': (page) => openSalonRule(page, /^Shifts past midnight/),
  'rule-regular-fee': (page) => openSalonRule(page, /^Fee for regulars/),
  'rule-extension': (page) => openSalonRule(page, /^Paid extension/),
  'rule-discount': (page) => openSalonRule(page, /^Discounts/),
  'rule-tier-basis': (page) => openSalonRule(page, /^What counts/),
  backup: (page) => openFromTab(page, 'Settings', /^Back up,/),
  'backup-shared': (page) => openFromTab(page, 'Settings', /^Back up,/, 'Create backup file'),
  'csv-export': (page) => openFromTab(page, 'Settings', /^Export CSV/),
  about: (page) => openFromTab(page, 'Settings', /^About Tedori/),
};
