/** Changes state at once and stores it afterwards. A failed write keeps the state and sets a flag. */
export function createPersistence({ set, get, services, repository, preferencesRepository }) {
  async function trackSave(savePromise, errorFlagName) {
    try {
      await savePromise;
      set({ [errorFlagName]: false });
    } catch (error) {
      set({ [errorFlagName]: true });
      services.errorReporter.reportError(error);
    }
  }

  function saveAppData() {
    return trackSave(repository.saveAppData(get().appData), 'hasAppDataSaveError');
  }

  function writePreferences() {
    return trackSave(
      preferencesRepository.writePreferences(get().preferences),
      'hasPreferencesSaveError',
    );
  }

  return {
    commitAppData(appData, { isUndoable = false } = {}) {
      set({ status: 'loaded', appData, undoAppData: isUndoable ? get().appData : null });
      saveAppData();
    },

    updatePreferences(fields) {
      set({ preferences: { ...get().preferences, ...fields } });
      writePreferences();
    },

    async retrySave() {
      // During a restore, a retry would queue the old document behind the restored one.
      if (get().hasAppDataSaveError && !get().isRestoring) await saveAppData();
      if (get().hasPreferencesSaveError) await writePreferences();
    },
  };
}
