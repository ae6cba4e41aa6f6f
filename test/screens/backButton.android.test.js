import { buildAppData } from '../builders';
import {
  expectHeading,
  expectText,
  fillFields,
  getRadio,
  loadStoredAppData,
  openDay,
  pressAndroidBack,
  pressButtons,
  renderApp,
  renderWorkplaceEditor,
  resumeAppAt,
  selectRadio,
} from './support';

describe('in the treatment form', () => {
  beforeEach(async () => {
    await renderApp({ appData: buildAppData({ treatments: [{}] }) });
    await openDay();
    await pressButtons(/^12:00, /);
  });

  test('closes an unchanged form', async () => {
    await pressAndroidBack();

    expectHeading('Friday, 23 October');
  });

  test('asks before it discards edits', async () => {
    await selectRadio('Regular');

    await pressAndroidBack();

    expectHeading('Discard your changes?');
  });

  test('dismisses the discard question and keeps the edits', async () => {
    await selectRadio('Regular');
    await pressAndroidBack();

    await pressAndroidBack();

    expect(getRadio('Regular')).toBeChecked();
  });

  test('cancels a dialog and stays on the screen', async () => {
    await pressButtons('Delete treatment');

    await pressAndroidBack();

    expectHeading('Edit treatment');
  });

  test('closes a sheet first, and the screen next', async () => {
    await pressButtons(/^Date, /);

    await pressAndroidBack();
    expectHeading('Edit treatment');

    await pressAndroidBack();
    expectHeading('Friday, 23 October');
  });
});

test('saves nothing when it dismisses the question about new rates, and keeps the draft', async () => {
  const services = await renderWorkplaceEditor({ treatments: [{}] });
  await fillFields({ Nominated: '80' });
  await pressButtons('Save changes');

  await pressAndroidBack();

  expectText('A nominated Standard 60 pays ¥8,000');
  expect((await loadStoredAppData(services)).workplaces[0].rateNominatedPct).toBe(60);
});

test('closes the list of rules, and then offers to save the draft', async () => {
  await renderWorkplaceEditor();
  await fillFields({ Nominated: '80' });
  await pressButtons(/^More salon rules/);

  await pressAndroidBack();
  await pressAndroidBack();

  expectHeading('Save your changes?');
});

test('does not navigate the screens under the app lock', async () => {
  const services = await renderApp({
    appData: buildAppData(),
    preferences: { isAppLockEnabled: true },
  });
  await openDay();
  services.authentication.setResult('failed');
  await resumeAppAt(services, new Date(2026, 9, 23, 22, 0));

  await pressAndroidBack();

  services.authentication.setResult('success');
  await pressButtons('Unlock');
  expectHeading('Friday, 23 October');
});
