const LOCK_TIMEOUT_MS = 60_000;

/** A phone with no passcode cannot authenticate anyone, so 'unavailable' also grants access. */
function isAccessGranted(result) {
  return result === 'success' || result === 'unavailable';
}

/**
 * The app lock. Each authenticating action resolves to 'success', 'failed', 'unavailable', or 'error'
 * when the authentication service throws.
 */
export function createLockActions({ set, get, services, updatePreferences }) {
  let isAuthenticating = false;
  let hasTimedOutDuringPrompt = false;
  let backgroundStartMs = 0;

  function restartTimeout() {
    backgroundStartMs = services.clock.getNow().getTime();
  }

  function hasTimedOut() {
    const elapsedMs = services.clock.getNow().getTime() - backgroundStartMs;
    // A negative value means that the clock was set back, which must not bypass the lock.
    return elapsedMs >= LOCK_TIMEOUT_MS || elapsedMs < 0;
  }

  // Android's passcode prompt moves the app to the background. That time counts only when the prompt
  // fails, because whoever cancels an abandoned prompt may not be the owner.
  async function authenticateOwner(promptMessage) {
    if (isAuthenticating) return 'failed';
    isAuthenticating = true;
    hasTimedOutDuringPrompt = false;
    const result = await services.authentication.authenticate(promptMessage).catch((error) => {
      services.errorReporter.reportError(error);
      return 'error';
    });
    isAuthenticating = false;

    if (isAccessGranted(result)) {
      restartTimeout();
    } else if (hasTimedOutDuringPrompt) {
      set({ isLocked: true });
    }
    return result;
  }

  return {
    enterBackground() {
      if (!get().isInBackground) restartTimeout();
      set({ isInBackground: true });
    },

    enterForeground() {
      const { isInBackground, preferences } = get();
      set({ isInBackground: false });
      if (!preferences.isAppLockEnabled || !isInBackground || !hasTimedOut()) return;
      if (isAuthenticating) {
        hasTimedOutDuringPrompt = true;
      } else {
        set({ isLocked: true });
      }
    },

    async unlockApp() {
      const result = await authenticateOwner('Unlock Tedori');
      if (isAccessGranted(result)) set({ isLocked: false });
      return result;
    },

    async setAppLockEnabled(isEnabled) {
      const result = await authenticateOwner(isEnabled ? 'Turn on app lock' : 'Turn off app lock');
      const isAllowed = isEnabled ? result === 'success' : isAccessGranted(result);
      if (isAllowed) updatePreferences({ isAppLockEnabled: isEnabled });
      return result;
    },
  };
}
