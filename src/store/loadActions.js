import { DEFAULT_PREFERENCES } from '../services/storage/preferencesRepository';
import { resolveWithFallback } from './resolveWithFallback';

// Unreadable preferences may have had the lock on, so they must not fall back to the defaults.
const FAIL_CLOSED_PREFERENCES = {
  ...DEFAULT_PREFERENCES,
  areAmountsHidden: true,
  isAppLockEnabled: true,
};

export function createLoadActions(dependencies) {
  const { set, get, services, repository, preferencesRepository, dailyCopy } = dependencies;

  async function readStoredState(loadOptions) {
    const [{ status, appData }, preferences, earlierCopies] = await Promise.all([
      repository.loadAppData(loadOptions),
      resolveWithFallback(
        services,
        preferencesRepository.readPreferences(),
        FAIL_CLOSED_PREFERENCES,
      ),
      resolveWithFallback(services, repository.listEarlierCopies(), []),
    ]);
    return {
      status,
      appData,
      preferences,
      earlierCopies,
      dailyCopy: await dailyCopy.inspectCopy(appData),
    };
  }

  /** Resolves to the new status. A migration blocks the thread, so it first awaits `waitForPaint()`. */
  async function loadStoredState({ waitForPaint } = {}) {
    const isLaunch = get().status === 'loading';
    const state = await readStoredState({
      async onMigrate() {
        set({ status: 'migrating' });
        await waitForPaint?.();
      },
    });
    // A failure raises no banner: the older document stays whole, and the next launch migrates it.
    if (get().status === 'migrating' && state.appData) {
      repository.saveAppData(state.appData).catch(services.errorReporter.reportError);
    }
    set({ ...state, isLocked: isLaunch ? state.preferences.isAppLockEnabled : get().isLocked });
    return state.status;
  }

  return {
    loadStoredState,

    async startApp(loadOptions) {
      await loadStoredState(loadOptions);
      await resolveWithFallback(services, services.files.clearCache());
      await get().actions.refreshEarlierCopies();
    },
  };
}
