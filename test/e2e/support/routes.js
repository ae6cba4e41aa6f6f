// Routes from the calendar. Each then presses any further `buttonNames` in turn.
import { openTab, pressButtons, selectRadio } from './actions';

export const TODAY_CELL = /^Friday 23 October/;

export async function openFromTab(page, tabName, ...buttonNames) {
  await openTab(page, tabName);
  await pressButtons(page, ...buttonNames);
}

export function openWorkplaceEditor(page, ...buttonNames) {
  return openFromTab(page, 'Settings', /, Active,/, ...buttonNames);
}

export async function openMenuSection(page, sectionName, ...buttonNames) {
  await openWorkplaceEditor(page);
  await selectRadio(page, sectionName);
  await pressButtons(page, ...buttonNames);
}

export async function openYearReport(page, ...buttonNames) {
  await openTab(page, 'Reports');
  await selectRadio(page, 'Year');
  await pressButtons(page, ...buttonNames);
}
