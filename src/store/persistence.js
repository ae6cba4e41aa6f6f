const SAVE_TIMEOUT_MS = 3000;

/** Changes state at once and stores it afterwards. A failed write keeps the state and sets a flag. */
export function createPersistence({ set, get, services, repository, preferencesRepository }) {
  /** The flag is set when `write` rejects or times out, and cleared when its latest call resolves. */
  function createTrackedSave(errorFlagName, write) {
    let latestPromise;
    return async () => {
      const timeoutId = setTimeout(() => set({ [errorFlagName]: true }), SAVE_TIMEOUT_MS);
      const promise = write();
      latestPromise = promise;
      try {
        await promise;
        if (promise === latestPromise) set({ [errorFlagName]: false });
      } catch (error) {
        set({ [errorFlagName]: true });
        services.errorReporter.reportError(error);
      } finally {
        clearTimeout(timeoutId);
      }
    };
  }

  const saveAppData = createTrackedSave('hasAppDataSaveError', async () => {
    const { appData, editCount } = get();
    await repository.saveAppData(appData);
    set({ savedEditCount: editCount });
  });

  const savePreferences = createTrackedSave('hasPreferencesSaveError', () =>
    preferencesRepository.writePreferences(get().preferences),
  );

  return {
    /** Applies an edit, which ends the Undo of the previous one. */
    commitAppData(appData, { isUndoable = false } = {}) {
      const undoAppData = isUndoable ? get().appData : null;
      set({ status: 'loaded', appData, undoAppData, editCount: get().editCount + 1 });
      saveAppData();
    },

    /** Applies a change that is no edit, so a pending Undo stays. */
    updateAppData(appData) {
      set({ appData });
      saveAppData();
    },

    updatePreferences(fields) {
      set({ preferences: { ...get().preferences, ...fields } });
      savePreferences();
    },

    async retrySave() {
      // During a restore, a retry would queue the old document behind the restored one.
      if (get().hasAppDataSaveError && !get().isRestoring) await saveAppData();
      if (get().hasPreferencesSaveError) await savePreferences();
    },
  };
}
