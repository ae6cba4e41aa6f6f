import { fillFields, pressButtons, toggleSwitch } from '../../../../test/e2e/support/actions';
import {
  openFromTab,
  openMenuSection,
  openWorkplaceEditor,
} from '../../../../test/e2e/support/routes';

function openSalonRule(page, ruleName) {
  return openWorkplaceEditor(page, /^More salon rules/, ruleName);
}

export const WORKPLACE_SCENES = {
  recalculate: (page) => openFromTab(page, 'Reports', /^Recalculate/),
  'recalculate-dialog': (page) => openFromTab(page, 'Reports', /^Recalculate/, 'Preview'),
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
};
