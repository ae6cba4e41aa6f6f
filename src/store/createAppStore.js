import { createStore } from 'zustand';

import { createAppDataRepository } from '../services/storage/appDataRepository';
import {
  createPreferencesRepository,
  DEFAULT_PREFERENCES,
} from '../services/storage/preferencesRepository';
import { createCalendarActions } from './calendarActions';
import { createDailyCopy } from './dailyCopy';
import { createEditActions } from './editActions';
import { createLoadActions } from './loadActions';
import { createLockActions } from './lockActions';
import { createPersistence } from './persistence';
import { createRecoveryActions } from './recoveryActions';
import { createRestoreActions } from './restoreActions';

/** Creates the working copy of the app's state. Its `actions` object never changes. */
export function createAppStore(services) {
  const repository = createAppDataRepository(services.storage, {
    onLoadError: services.errorReporter.reportError,
  });
  const preferencesRepository = createPreferencesRepository(services.storage);

  return createStore((set, get) => {
    const dailyCopy = createDailyCopy({ set, get, services });
    const dependencies = { set, get, services, repository, preferencesRepository, dailyCopy };
    const { commitAppData, updateAppData, updatePreferences, retrySave } =
      createPersistence(dependencies);

    return {
      // 'loading', 'migrating' or a status of loadAppData. appData is null unless it is 'loaded'.
      status: 'loading',
      appData: null,
      // The document before the last edit, while that edit can be undone.
      undoAppData: null,
      // The edits since launch, and how many of them storage has committed.
      editCount: 0,
      savedEditCount: 0,
      preferences: DEFAULT_PREFERENCES,
      hasAppDataSaveError: false,
      hasPreferencesSaveError: false,
      isRestoring: false,
      // The result of repository.listEarlierCopies.
      earlierCopies: [],
      // Described in dailyCopy.js.
      dailyCopy: null,
      hasAnsweredDailyCopy: false,
      isLocked: false,
      isInBackground: false,
      // Drives "today" on screen. Edits read the clock itself.
      now: services.clock.getNow(),
      // The month that the calendar shows, or null while it follows today.
      calendarMonth: null,

      actions: {
        ...createLoadActions(dependencies),
        ...createEditActions({ ...dependencies, commitAppData }),
        ...createCalendarActions({ ...dependencies, updateAppData, updatePreferences }),
        ...createRecoveryActions(dependencies),
        ...createRestoreActions(dependencies),
        ...createLockActions({ ...dependencies, updatePreferences }),
        updatePreferences,
        retrySave,
        refreshNow: () => set({ now: services.clock.getNow() }),
      },
    };
  });
}
