import { salvageStorageDump, salvageText } from '../services/storage/salvage';
import { resolveWithFallback } from './resolveWithFallback';

/**
 * Each changes nothing, and resolves to the `{ appData, damage }` of recoverDocument, with the
 * unvalidated `dailyAppData` if there is a daily copy.
 */
export function createRecoveryActions({ get, services, repository, dailyCopy }) {
  async function recoverSalvage(salvage, relatedSalvages = []) {
    const dailyAppData =
      get().dailyCopy && (await resolveWithFallback(services, dailyCopy.salvageCopy()))?.content;
    const otherDocuments = [
      get().appData,
      dailyAppData,
      ...relatedSalvages.map(({ content }) => content),
    ].filter((content) => content && content !== salvage?.content);
    return { ...(await repository.recoverAppData({ salvage, otherDocuments })), dailyAppData };
  }

  return {
    /** Recovers the loaded document, or else what storage holds. */
    recoverCurrentData() {
      const { appData } = get();
      return recoverSalvage(appData ? { content: appData } : undefined);
    },

    recoverEarlierCopy: async (key) => recoverSalvage(await repository.salvageEarlierCopy(key)),
    recoverDailyCopy: async () => recoverSalvage(await dailyCopy.salvageCopy()),
    recoverBackup: (text) => recoverSalvage(salvageText(text.trim())),

    /** Resolves to null unless `text` is a "copy of the damaged data". */
    async recoverStorageDump(text) {
      const [mainSalvage, ...copySalvages] = salvageStorageDump(text.trim());
      if (!mainSalvage) return null;
      const recovery = await recoverSalvage(mainSalvage, copySalvages);
      if (recovery.appData || copySalvages.length === 0) return recovery;
      return { ...(await recoverSalvage(copySalvages[0])), damage: recovery.damage };
    },
  };
}
