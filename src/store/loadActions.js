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

  return {
    /** Loads again, and resolves to the new status. */
    async loadStoredState() {
      set(await readStoredState());
      return get().status;
    },

    /** A migration blocks the JavaScript thread, so it awaits `waitForPaint()` after setting its status. */
    async startApp({ waitForPaint } = {}) {
      const state = await readStoredState({
        async onMigrate() {
          set({ status: 'migrating' });
          await waitForPaint?.();
        },
      });
      set({ ...state, isLocked: state.preferences.isAppLockEnabled });
      await resolveWithFallback(services, services.files.clearCache());
      await get().actions.refreshEarlierCopies();
    },
  };
}
