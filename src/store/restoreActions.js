import { hasNewerRecords, summarizeAppData } from '../domain/document/summary';
import { resolveWithFallback } from './resolveWithFallback';

export function selectHasCopies({ dailyCopy, earlierCopies }) {
  return dailyCopy !== null || earlierCopies.length > 0;
}

/** Returns true, once loading has ended, when the recovery screen comes before any other. */
export function selectNeedsRecovery(state) {
  const { status, dailyCopy, hasAnsweredDailyCopy } = state;
  if (status === 'loaded') return Boolean(dailyCopy?.isAhead) && !hasAnsweredDailyCopy;
  // Empty storage beside a copy is not a new install: the document has been lost.
  return status !== 'empty' || selectHasCopies(state);
}

/** Unlike edits, these change state only after storage has committed, and reject if it has not. */
export function createRestoreActions({ set, get, services, repository, dailyCopy }) {
  /** Removes expired copies, unless they may be all that is left, and lists the rest. Never rejects. */
  async function refreshEarlierCopies() {
    if (get().status === 'loaded') await repository.pruneEarlierCopies(services.clock.getNow());
    const listPromise = repository.listEarlierCopies();
    set({ earlierCopies: await resolveWithFallback(services, listPromise, get().earlierCopies) });
  }

  /** The daily copy follows a restore, so it is kept too if it may be better than what is replaced. */
  async function createCopyOptions(appData, isRecovery) {
    const mayBeBetter = get().dailyCopy !== null && (get().dailyCopy.isAhead || isRecovery);
    const dailyAppData = mayBeBetter ? (await dailyCopy.salvageCopy()).content : {};
    return {
      currentAppData: get().appData,
      otherAppData: hasNewerRecords(dailyAppData, appData) ? dailyAppData : null,
      replacedAt: services.clock.getNow().toISOString(),
    };
  }

  return {
    /** Replaces all data with the valid `appData`. `isRecovery` says that the current data is damaged. */
    async restoreAppData(appData, { shouldKeepCopy = true, isRecovery = false } = {}) {
      set({ isRestoring: true });
      try {
        const copyOptions = shouldKeepCopy ? await createCopyOptions(appData, isRecovery) : null;
        await repository.replaceAppData(appData, copyOptions);
        set({
          status: 'loaded',
          appData,
          undoAppData: null,
          savedEditCount: get().editCount,
          hasAppDataSaveError: false,
          hasAnsweredDailyCopy: true,
        });
        await resolveWithFallback(services, dailyCopy.replaceCopy());
      } finally {
        set({ isRestoring: false });
        await refreshEarlierCopies();
      }
    },

    async resetAppData() {
      await repository.resetAppData();
      await dailyCopy.removeCopy();
      set({ status: 'empty', appData: null, earlierCopies: [] });
    },

    async removeEarlierCopy(key) {
      await repository.removeEarlierCopy(key);
      await refreshEarlierCopies();
    },

    refreshEarlierCopies,
    dumpStoredValues: repository.dumpStoredValues,

    writeDailyCopy: () => resolveWithFallback(services, dailyCopy.renewCopy()),
    summarizeDailyCopy: async () => summarizeAppData((await dailyCopy.salvageCopy()).content),
    declineDailyCopy: () => set({ hasAnsweredDailyCopy: true }),
    removeDailyCopy: dailyCopy.removeCopy,
  };
}
