const LOCK_TIMEOUT_MS = 60_000;

/** The app lock. Each authenticating action resolves to 'success', 'failed' or 'unavailable'. */
export function createLockActions({ set, get, services, updatePreferences }) {
  let isAuthenticating = false;
  let backgroundStartMs = 0;

  function restartTimeout() {
    backgroundStartMs = services.clock.getNow().getTime();
  }

  function hasTimedOut() {
    const elapsedMs = services.clock.getNow().getTime() - backgroundStartMs;
    // A negative value means that the clock was set back, which must not bypass the lock.
    return elapsedMs >= LOCK_TIMEOUT_MS || elapsedMs < 0;
  }

  // Android's passcode prompt moves the app to the background. That time does not count.
  async function authenticate(promptMessage) {
    if (isAuthenticating) return 'failed';
    isAuthenticating = true;
    try {
      return await services.authentication.authenticate(promptMessage);
    } finally {
      isAuthenticating = false;
      restartTimeout();
    }
  }

  return {
    enterBackground() {
      if (!get().isInBackground) restartTimeout();
      set({ isInBackground: true });
    },

    enterForeground() {
      const { isInBackground, isLocked, preferences } = get();
      const shouldLock =
        preferences.isAppLockEnabled && isInBackground && !isAuthenticating && hasTimedOut();
      set({ isInBackground: false, isLocked: isLocked || shouldLock });
    },

    /** A phone with no passcode cannot authenticate anyone, so 'unavailable' also unlocks. */
    async unlockApp() {
      const result = await authenticate('Unlock Tedori');
      if (result !== 'failed') set({ isLocked: false });
      return result;
    },

    async setAppLockEnabled(isEnabled) {
      const result = await authenticate(isEnabled ? 'Turn on app lock' : 'Turn off app lock');
      const isAllowed = isEnabled ? result === 'success' : result !== 'failed';
      if (isAllowed) updatePreferences({ isAppLockEnabled: isEnabled });
      return result;
    },
  };
}
