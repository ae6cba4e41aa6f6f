import { DEFAULT_PREFERENCES } from '../services/storage/preferencesRepository';

// Unreadable preferences may have had the lock on, so they must not fall back to the defaults.
const FAIL_CLOSED_PREFERENCES = {
  ...DEFAULT_PREFERENCES,
  areAmountsHidden: true,
  isAppLockEnabled: true,
};

export function createLoadActions({ set, get, services, repository, preferencesRepository }) {
  async function resolveWithFallback(promise, fallbackValue) {
    try {
      return await promise;
    } catch (error) {
      services.errorReporter.reportError(error);
      return fallbackValue;
    }
  }

  async function loadStoredState() {
    const [{ status, appData }, preferences, dailyCopyWrittenAt = null, replacedAt] =
      await Promise.all([
        repository.loadAppData(),
        resolveWithFallback(preferencesRepository.readPreferences(), FAIL_CLOSED_PREFERENCES),
        resolveWithFallback(services.dailyCopy?.getWrittenAt(), null),
        repository.getReplacedAt(services.clock.getNow()),
      ]);
    const isLaunch = get().status === 'loading';
    const isLocked = isLaunch ? preferences.isAppLockEnabled : get().isLocked;
    set({ status, appData, preferences, dailyCopyWrittenAt, replacedAt, isLocked });
    return status;
  }

  return {
    loadStoredState,

    async startApp() {
      await loadStoredState();
      await resolveWithFallback(services.files.clearCache());
    },
  };
}
