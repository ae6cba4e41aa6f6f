import { openTab, pressButtons } from '../../../../test/e2e/support/actions';

export const CALENDAR_SCENES = {
  calendar: (page) => openTab(page, 'Calendar'),
  'calendar-six-weeks': (page) => pressButtons(page, 'Previous month', 'Previous month'),
  'month-picker': (page) => pressButtons(page, /choose a month/),
  'workplace-switcher': (page) => pressButtons(page, /^Workplace,/),
};
