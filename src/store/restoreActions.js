import { serializeBackup } from '../domain/backup';
import { getLocalDate } from '../domain/dates';

/** Unlike edits, these change state only after storage has committed, and reject if it has not. */
export function createRestoreActions({ set, get, services, repository }) {
  return {
    /** Replaces all data. What it replaces is kept, so that the restore can be undone. */
    async restoreAppData(appData) {
      const replacedAppData = get().appData;
      const replacedAt = replacedAppData ? services.clock.getNow().toISOString() : null;
      set({ isRestoring: true });
      try {
        await repository.replaceAppData(appData, { replacedAppData, replacedAt });
        set({
          status: 'loaded',
          appData,
          replacedAt,
          undoAppData: null,
          hasAppDataSaveError: false,
        });
      } finally {
        set({ isRestoring: false });
      }
    },

    /** Ends the offer to undo a restore once the replaced data has expired. */
    async refreshReplacedAt() {
      set({ replacedAt: await repository.getReplacedAt(services.clock.getNow()) });
    },

    loadReplacedAppData: repository.loadReplacedAppData,
    dumpStoredValues: repository.dumpStoredValues,

    async resetAppData() {
      await repository.resetAppData();
      await services.dailyCopy?.remove();
      set({ status: 'empty', appData: null, replacedAt: null, dailyCopyWrittenAt: null });
    },

    /** Writes Android's daily copy, unless one was written today. Never rejects. */
    async writeDailyCopy() {
      const { appData, dailyCopyWrittenAt } = get();
      const now = services.clock.getNow();
      const isCurrent =
        dailyCopyWrittenAt && getLocalDate(dailyCopyWrittenAt) === getLocalDate(now);
      if (!services.dailyCopy || !appData || isCurrent) return;
      try {
        await services.dailyCopy.write(serializeBackup(appData));
        set({ dailyCopyWrittenAt: now });
      } catch (error) {
        services.errorReporter.reportError(error);
      }
    },
  };
}
