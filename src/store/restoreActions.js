import { getLocalDate } from '../domain/dates';
import { parseBackup, serializeBackup } from '../domain/document/backup';
import { COLLECTION_NAMES } from '../domain/document/collections';

/** Returns true while every record is still the one that the last restored file held. */
export function selectIsUneditedFile({ appData, restoredFileAppData }) {
  return (
    restoredFileAppData !== null &&
    COLLECTION_NAMES.every((name) => appData[name] === restoredFileAppData[name])
  );
}

/** Unlike edits, these change state only after storage has committed, and reject if it has not. */
export function createRestoreActions({ set, get, services, repository }) {
  return {
    /**
     * Replaces all data, and keeps what it replaces so that the restore can be undone. Someone who
     * tries several files in a row keeps what they had before the first.
     */
    async restoreAppData(appData, { isFromFile = false } = {}) {
      const shouldKeepEarlierCopy = isFromFile && selectIsUneditedFile(get());
      const earlierCopy = shouldKeepEarlierCopy ? await repository.loadReplacedAppData() : null;
      const replacedAppData = earlierCopy ?? get().appData;
      const replacedAt = replacedAppData ? services.clock.getNow().toISOString() : null;
      set({ isRestoring: true });
      try {
        await repository.replaceAppData(appData, { replacedAppData, replacedAt });
        set({
          status: 'loaded',
          appData,
          replacedAt,
          restoredFileAppData: isFromFile ? appData : null,
          undoAppData: null,
          savedEditCount: get().editCount,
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
        const text = serializeBackup(appData);
        // Throws for a damaged document, which must not replace the last good copy.
        parseBackup(text);
        await services.dailyCopy.write(text);
        set({ dailyCopyWrittenAt: now });
      } catch (error) {
        services.errorReporter.reportError(error);
      }
    },
  };
}
