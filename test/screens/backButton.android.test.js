import { buildAppData } from '../builders';
import {
  expectHeading,
  expectLabels,
  fillFields,
  getRadio,
  openDay,
  openTab,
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

test('does not apply new rates when it dismisses the question', async () => {
  await renderWorkplaceEditor({ treatments: [{}] });
  await fillFields({ 'Walk-in': '80' });
  await pressButtons('Save changes');

  await pressAndroidBack();

  await openTab('Calendar');
  expectLabels('October take-home, 5,000 yen');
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
