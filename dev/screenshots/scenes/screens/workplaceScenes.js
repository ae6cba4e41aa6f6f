import {
  fillFields,
  openTab,
  pressButtons,
  selectRadio,
  toggleSwitch,
} from '../../../../test/e2e/support/actions';
import {
  openFromTab,
  openMenuSection,
  openWorkplaceEditor,
} from '../../../../test/e2e/support/routes';
import { selectFirstWorkplace } from './calendarScenes';

async function openRecalculate(page, ...buttonNames) {
  await openTab(page, 'Reports');
  await selectFirstWorkplace(page);
  await pressButtons(page, /^Recalculate/, ...buttonNames);
}

function openSalonRule(page, ruleName) {
  return openWorkplaceEditor(page, /^More salon rules/, ruleName);
}

export const WORKPLACE_SCENES = {
  recalculate: (page) => openRecalculate(page),
  'recalculate-dialog': async (page) => {
    await openWorkplaceEditor(page);
    await fillFields(page, { Regular: '65' });
    await pressButtons(page, 'Save changes', 'Save');
    await openRecalculate(page, 'Preview');
  },
  'workplace-new': (page) => openFromTab(page, 'Settings', 'Add workplace'),
  'workplace-editor': (page) => openWorkplaceEditor(page),
  'workplace-apply': async (page) => {
    await openWorkplaceEditor(page);
    await fillFields(page, { 'Walk-in': '58' });
    await pressButtons(page, 'Save changes');
  },
  'workplace-unsaved': async (page) => {
    await openWorkplaceEditor(page);
    await fillFields(page, { 'Walk-in': '58' });
    await pressButtons(page, 'Back');
  },
  'workplace-fixed': async (page) => {
    await openWorkplaceEditor(page);
    await selectRadio(page, 'Fixed');
  },
  'workplace-closing-day': async (page) => {
    await openWorkplaceEditor(page);
    await selectRadio(page, 'Monthly');
    await pressButtons(page, /^Closing day/);
  },
  'workplace-tier-basis': (page) => openWorkplaceEditor(page, /^What counts/),
  'rate-history': (page) => openWorkplaceEditor(page, /^Rate history/),
  'workplace-delete': (page) => openWorkplaceEditor(page, /^Delete workplace/),
  courses: (page) => openMenuSection(page, 'Courses'),
  'course-editor': async (page) => {
    await openMenuSection(page, 'Courses', / min · /);
    await toggleSwitch(page, /^Fixed pay/);
  },
  options: (page) => openMenuSection(page, 'Options'),
  'option-editor': (page) => openMenuSection(page, 'Options', /you keep/),
  'salon-rules': (page) => openWorkplaceEditor(page, /^More salon rules/),
  'rule-salon-fee': (page) => openSalonRule(page, /^Salon fee/),
  'rule-guarantee': (page) => openSalonRule(page, /^Minimum guarantee/),
  'rule-allowance': (page) => openSalonRule(page, /^Transport allowance/),
  'rule-day-cutoff': (page) => openSalonRule(page, /^Shifts past midnight/),
  'rule-hourly-guarantee': (page) => openSalonRule(page, /^Hourly guarantee/),
  'rule-rounding': (page) => openSalonRule(page, /^Rounding/),
  'rule-extension': (page) => openSalonRule(page, /^Paid extension/),
  'rule-discount': (page) => openSalonRule(page, /^Discounts/),
  'rule-late-night': (page) => openSalonRule(page, /^Late-night bonus/),
  'rule-rate-base': (page) => openSalonRule(page, /^What the rate/),
};
