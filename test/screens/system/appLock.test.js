import { screen } from '@testing-library/react-native';

import { PREFERENCES_KEY } from '../../../src/services/storage/storageKeys';
import { buildAppData } from '../../builders';
import {
  advanceTime,
  emitAppState,
  expectHeading,
  expectLabels,
  expectNoLabel,
  expectNoText,
  expectText,
  fillFields,
  openDay,
  openTab,
  pressButtons,
  renderApp,
  restartApp,
  resumeAppAt,
  toggleSwitch,
} from '../support';

const LOCK_TITLE = 'Tedori is locked';
const NO_PASSCODE_MESSAGE = 'App lock works only when this phone has a passcode.';
const FIGURE_LABEL = 'October take-home, 5,000 yen';
const APP_DATA = buildAppData({ treatments: [{}] });
const ONE_MINUTE_LATER = new Date(2026, 9, 23, 21, 41);

function renderWithLock(isAppLockEnabled) {
  return renderApp({ appData: APP_DATA, preferences: { isAppLockEnabled } });
}

describe('the setting', () => {
  test('is off by default, so the app never asks', async () => {
    const services = await renderApp({ appData: APP_DATA });

    await resumeAppAt(services, ONE_MINUTE_LATER);

    expectLabels(FIGURE_LABEL);
    expect(services.authentication.promptMessages).toEqual([]);
  });

  test.each([
    ['turns on after authentication', false, 'success', true],
    ['stays off when authentication fails', false, 'failed', false],
    ['stays off on a phone with no passcode', false, 'unavailable', false],
    ['turns off after authentication', true, 'success', false],
    ['stays on when authentication fails', true, 'failed', true],
    ['turns off on a phone whose passcode was removed', true, 'unavailable', false],
  ])('%s', async (_description, isInitiallyOn, result, isExpectedOn) => {
    const { authentication, screenCapture } = await renderWithLock(isInitiallyOn);
    await openTab('Settings');
    authentication.setResult(result);

    await toggleSwitch(/^App lock/);

    expect(
      screen.getByRole('switch', { name: /^App lock/, checked: isExpectedOn }),
    ).toBeOnTheScreen();
    expect(screenCapture.isProtected).toBe(isExpectedOn);
  });

  test('says that it needs a passcode', async () => {
    const { authentication } = await renderWithLock(false);
    await openTab('Settings');
    authentication.setResult('unavailable');

    await toggleSwitch(/^App lock/);

    expectText(NO_PASSCODE_MESSAGE);
  });

  test('locks the next launch', async () => {
    const services = await renderWithLock(false);
    await openTab('Settings');
    await toggleSwitch(/^App lock/);
    services.authentication.setResult('failed');

    await restartApp(services);

    expectHeading(LOCK_TITLE);
    expectNoLabel(/yen/);
  });
});

describe('when the authentication service throws', () => {
  const ERROR_MESSAGE = 'Could not check that it is you, try again';

  function rejectNextPrompt({ authentication }) {
    jest.spyOn(authentication, 'authenticate').mockRejectedValueOnce(new Error('No activity'));
  }

  test('the lock screen stays and says so', async () => {
    const services = await renderWithLock(true);
    rejectNextPrompt(services);

    await restartApp(services);

    expectHeading(LOCK_TITLE);
    expectText(ERROR_MESSAGE);
  });

  test('the setting says so', async () => {
    rejectNextPrompt(await renderWithLock(false));
    await openTab('Settings');

    await toggleSwitch(/^App lock/);

    expectText(ERROR_MESSAGE);
  });

  test('the message goes when the next try succeeds', async () => {
    rejectNextPrompt(await renderWithLock(false));
    await openTab('Settings');
    await toggleSwitch(/^App lock/);

    await toggleSwitch(/^App lock/);

    expectNoText(ERROR_MESSAGE);
  });
});

describe('with the lock on and authentication failing', () => {
  let services;

  beforeEach(async () => {
    services = await renderWithLock(true);
    services.authentication.setResult('failed');
  });

  test('a minute in the background locks the app', async () => {
    await resumeAppAt(services, ONE_MINUTE_LATER);

    expectHeading(LOCK_TITLE);
  });

  test('59 seconds in the background do not', async () => {
    await resumeAppAt(services, new Date(2026, 9, 23, 21, 40, 59));

    expectLabels(FIGURE_LABEL);
  });

  test('setting the clock back locks the app', async () => {
    await resumeAppAt(services, new Date(2026, 9, 23, 20, 0));

    expectHeading(LOCK_TITLE);
  });

  test('the figures are covered in the background', async () => {
    await emitAppState('background');

    expectHeading(LOCK_TITLE);
    expectNoLabel(/yen/);
  });

  test('a short visit to the background does not unlock the app', async () => {
    await restartApp(services);

    await resumeAppAt(services, new Date(2026, 9, 23, 21, 40, 5));

    expectHeading(LOCK_TITLE);
  });

  test('Unlock opens the app only once authentication succeeds', async () => {
    await restartApp(services);
    await pressButtons('Unlock');
    expectHeading(LOCK_TITLE);

    services.authentication.setResult('success');
    await pressButtons('Unlock');

    expectLabels(FIGURE_LABEL);
  });

  test('an open form survives the lock', async () => {
    await pressButtons('Add treatment');
    await fillFields({ Note: '肩こり' });
    await resumeAppAt(services, ONE_MINUTE_LATER);

    services.authentication.setResult('success');
    await pressButtons('Unlock');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('肩こり');
  });

  test('the lock covers an open dialog', async () => {
    await openDay();
    await pressButtons(/^12:00, /, 'Delete treatment');

    await resumeAppAt(services, ONE_MINUTE_LATER);

    expectNoText('Delete this treatment?');
  });

  test('a minute of being inactive, as under the Face ID prompt, does not lock the app', async () => {
    await emitAppState('inactive');
    services.clock.setNow(ONE_MINUTE_LATER);
    await emitAppState('active');

    expectLabels(FIGURE_LABEL);
  });

  test('a minute in the background under the passcode prompt does not lock the app', async () => {
    jest.spyOn(services.authentication, 'authenticate').mockReturnValue(new Promise(() => {}));
    await openTab('Settings');
    await toggleSwitch(/^App lock/);

    await resumeAppAt(services, ONE_MINUTE_LATER);

    expectHeading('Settings');
  });

  test('cancelling a prompt that was open for a minute in the background locks the app', async () => {
    let resolvePrompt;
    const pendingPrompt = new Promise((resolve) => {
      resolvePrompt = resolve;
    });
    jest.spyOn(services.authentication, 'authenticate').mockReturnValueOnce(pendingPrompt);
    await openTab('Settings');
    await toggleSwitch(/^App lock/);
    await resumeAppAt(services, ONE_MINUTE_LATER);

    resolvePrompt('failed');
    await advanceTime();

    expectHeading(LOCK_TITLE);
  });

  test('a phone whose passcode was removed opens with a message', async () => {
    services.authentication.setResult('unavailable');

    await restartApp(services);

    expectLabels(FIGURE_LABEL);
    expectText(NO_PASSCODE_MESSAGE);
  });

  test('corrupt preferences do not turn the lock off', async () => {
    services.storage.values.set(PREFERENCES_KEY, '{');

    await restartApp(services);

    expectHeading(LOCK_TITLE);
  });
});
