import { openTab, pressButtons, selectRadio } from '../../../../test/e2e/support/actions';

export async function selectFirstWorkplace(page) {
  await pressButtons(page, /^Workplace,/);
  await selectRadio(page, /, Share of sales/);
}

export const CALENDAR_SCENES = {
  calendar: (page) => openTab(page, 'Calendar'),
  'calendar-one-workplace': selectFirstWorkplace,
  'calendar-past-goal': (page) => pressButtons(page, 'Previous month'),
  'calendar-six-weeks': (page) => pressButtons(page, 'Previous month', 'Previous month'),
  'month-picker': (page) => pressButtons(page, /choose a month/),
  'workplace-switcher': (page) => pressButtons(page, /^Workplace,/),
};
