import {
  getControl,
  openTab,
  pressButtons,
  selectRadio,
} from '../../../../test/e2e/support/actions';

export async function selectFirstWorkplace(page) {
  await pressButtons(page, /^Workplace,/);
  await selectRadio(page, /, Share of sales/);
}

/** Playwright scrolls when it retries a tap, so this scrolls back to the month's take-home. */
async function openEarlierMonth(page, monthCount) {
  await pressButtons(page, ...Array(monthCount).fill('Previous month'));
  await getControl(page, 'group', / take-home, /).scrollIntoViewIfNeeded();
}

export const CALENDAR_SCENES = {
  calendar: (page) => openTab(page, 'Calendar'),
  'calendar-one-workplace': selectFirstWorkplace,
  'calendar-past-goal': (page) => openEarlierMonth(page, 1),
  'calendar-six-weeks': (page) => openEarlierMonth(page, 2),
  'month-picker': (page) => pressButtons(page, /choose a month/),
  'workplace-switcher': (page) => pressButtons(page, /^Workplace,/),
};
