import {
  advanceClock,
  HOUR_MS,
  launchStore,
  MINUTE_MS,
  startStore,
  waitForStorage,
} from './support';

function startLockedStore() {
  return startStore({ preferences: { isAppLockEnabled: true } });
}

async function startUnlockedStore() {
  const store = await startLockedStore();
  await store.actions.unlockApp();
  return store;
}

function simulateBackground({ actions, services }, durationMs) {
  actions.enterBackground();
  advanceClock(services, durationMs);
  actions.enterForeground();
}

test.each([true, false])('isLocked at launch follows isAppLockEnabled: %s', async (isEnabled) => {
  const { getState } = await startStore({ preferences: { isAppLockEnabled: isEnabled } });

  expect(getState().isLocked).toBe(isEnabled);
});

describe('unlockApp', () => {
  test.each([
    ['success', false],
    ['failed', true],
    ['unavailable', false],
  ])('after the result %s, isLocked is %s', async (result, expectedIsLocked) => {
    const { getState, actions, services } = await startLockedStore();
    services.authentication.setResult(result);

    expect(await actions.unlockApp()).toBe(result);
    expect(getState().isLocked).toBe(expectedIsLocked);
  });

  test('opens one prompt when it is called twice', async () => {
    const { actions, services } = await startLockedStore();
    await Promise.all([actions.unlockApp(), actions.unlockApp()]);

    expect(services.authentication.promptMessages).toEqual(['Unlock Tedori']);
  });

  test('can be retried after the prompt throws', async () => {
    const { getState, actions, services } = await startLockedStore();
    jest.spyOn(services.authentication, 'authenticate').mockRejectedValueOnce(new Error('Busy'));
    await Promise.allSettled([actions.unlockApp()]);
    expect(getState().isLocked).toBe(true);

    await actions.unlockApp();
    expect(getState().isLocked).toBe(false);
  });
});

describe('on a return from the background', () => {
  test.each([
    ['stays unlocked just under a minute later', 59_999, false],
    ['locks a minute later', 60_000, true],
    ['locks when the clock was set back', -1, true],
  ])('%s', async (_, durationMs, expectedIsLocked) => {
    const store = await startUnlockedStore();
    simulateBackground(store, durationMs);

    expect(store.getState().isLocked).toBe(expectedIsLocked);
  });

  test('never locks while the lock is off', async () => {
    const store = await startStore();
    simulateBackground(store, HOUR_MS);

    expect(store.getState().isLocked).toBe(false);
  });

  test('a locked app stays locked', async () => {
    const store = await startLockedStore();
    simulateBackground(store, 1000);

    expect(store.getState().isLocked).toBe(true);
  });

  test('does not add up separate periods in the background', async () => {
    const store = await startUnlockedStore();
    simulateBackground(store, 40_000);
    simulateBackground(store, 40_000);

    expect(store.getState().isLocked).toBe(false);
  });

  test('measures from the first of repeated background events', async () => {
    const store = await startUnlockedStore();
    store.actions.enterBackground();
    advanceClock(store.services, 40_000);
    simulateBackground(store, 40_000);

    expect(store.getState().isLocked).toBe(true);
  });
});

test('a foreground event without a background event does not lock', async () => {
  const { getState, actions, services } = await startUnlockedStore();
  advanceClock(services, HOUR_MS);
  actions.enterForeground();

  expect(getState().isLocked).toBe(false);
});

describe('when the prompt moves the app to the background', () => {
  test('does not lock if the app returns before the result', async () => {
    const store = await startUnlockedStore();
    const resultPromise = store.actions.setAppLockEnabled(false);
    simulateBackground(store, 2 * MINUTE_MS);
    await resultPromise;

    expect(store.getState().isLocked).toBe(false);
  });

  test.each([
    ['does not lock if the prompt is cancelled within a minute', 30_000, false],
    ['locks if an abandoned prompt is cancelled an hour later', HOUR_MS, true],
  ])('%s', async (_, durationMs, expectedIsLocked) => {
    const store = await startUnlockedStore();
    store.services.authentication.setResult('failed');
    const resultPromise = store.actions.setAppLockEnabled(false);
    simulateBackground(store, durationMs);
    await resultPromise;

    expect(store.getState().isLocked).toBe(expectedIsLocked);
  });

  test('does not lock if the app returns after the result', async () => {
    const { getState, actions, services } = await startLockedStore();
    const resultPromise = actions.unlockApp();
    actions.enterBackground();
    advanceClock(services, 2 * MINUTE_MS);
    await resultPromise;
    actions.enterForeground();

    expect(getState().isLocked).toBe(false);
  });
});

describe('setAppLockEnabled', () => {
  test.each([
    [true, 'success', true],
    [true, 'failed', false],
    [true, 'unavailable', false],
    [false, 'success', false],
    [false, 'failed', true],
    [false, 'unavailable', false],
  ])('with %s and the result %s, stores %s', async (isEnabled, result, expectedIsEnabled) => {
    const { actions, services } = await startStore({
      preferences: { isAppLockEnabled: !isEnabled },
    });
    services.authentication.setResult(result);
    await actions.setAppLockEnabled(isEnabled);
    await waitForStorage();
    const { getState } = await launchStore(services);

    expect(getState().preferences.isAppLockEnabled).toBe(expectedIsEnabled);
  });

  test('does not lock the app when it turns the lock on', async () => {
    const { getState, actions } = await startStore();
    await actions.setAppLockEnabled(true);

    expect(getState().isLocked).toBe(false);
  });
});
