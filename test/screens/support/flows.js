// Sequences of actions that several features share.
import { buildAppData } from '../../builders';
import { fillFields, openTab, pressButtons, selectRadio } from './actions';
import { renderApp } from './renderApp';

/** Starts the app with no data, sets up "Salon Hinoki" from a template, and returns the services. */
export async function startFreshInstall(templatePattern, options) {
  const services = await renderApp(options);
  await selectRadio(templatePattern);
  await fillFields({ 'Workplace name': 'Salon Hinoki' });
  await pressButtons('Start tracking');
  return services;
}

/** Opens Day detail from the calendar. */
export function openDay(dayAndMonth = '23 October') {
  return pressButtons(new RegExp(`^\\w+ ${dayAndMonth}`));
}

/** Logs a treatment from the calendar or Day detail, and ends on Day detail. */
export async function logTreatment(customerLabel = 'Walk-in') {
  await pressButtons('Add treatment');
  await selectRadio(customerLabel);
  await pressButtons('Save');
}

export async function pickDate(dateLabel) {
  await pressButtons(/^Date, /);
  await selectRadio(dateLabel);
}

export async function pickWorkplace(name) {
  await pressButtons(/^Workplace, /);
  await selectRadio(new RegExp(`^${name}, `));
}

/** Opens the Settings tab and presses the row with `title`. */
export async function openSetting(title) {
  await openTab('Settings');
  await pressButtons(new RegExp(`^${title}, `));
}

/** Starts the app on buildAppData(description), opens its workplace, and returns the services. */
export async function renderWorkplaceEditor(description) {
  const services = await renderApp({ appData: buildAppData(description) });
  await openSetting('Salon Hinoki');
  return services;
}

/** Starts the app on buildAppData(description), opens today, and returns the services. */
export async function renderDay(description) {
  const services = await renderApp({ appData: buildAppData(description) });
  await openDay();
  return services;
}

/** Starts the app on `appData`, opens this month's statement, and returns the services. */
export async function renderStatement(appData) {
  const services = await renderApp({ appData });
  await openTab('Reports');
  await pressButtons(/^Pay statement/);
  return services;
}

export async function openYearReport() {
  await openTab('Reports');
  await selectRadio('Year');
}

export async function deleteWorkplace(name) {
  await openSetting(name);
  await pressButtons(/^Delete workplace/);
  await fillFields({ [`Type “${name}” to confirm`]: name });
  await pressButtons('Delete');
}

/** Picks a file under Settings, and stops at the dialog that follows. */
export async function pickBackupFile({ files }, text) {
  files.setPickedFile({ text });
  await openSetting('Restore');
}
