const STATUS_KEY = 'dailyCopy/status';
const TEXT_KEY = 'dailyCopy/text';

/** Returns a dailyCopy service that keeps its copy in `storage` instead of a file. */
export function createDailyCopyStandIn({ storage, clock }) {
  async function readStatus() {
    return JSON.parse(await storage.get(STATUS_KEY));
  }

  return {
    async getWrittenAt() {
      const status = await readStatus();
      return status && new Date(status.writtenAt);
    },
    isCommitted: async () => (await readStatus()).isCommitted,
    read: () => storage.get(TEXT_KEY),
    async write(text, { isCommitted = false } = {}) {
      await storage.set(TEXT_KEY, text);
      await storage.set(STATUS_KEY, JSON.stringify({ writtenAt: clock.getNow(), isCommitted }));
    },
    async remove() {
      await storage.remove(STATUS_KEY);
      await storage.remove(TEXT_KEY);
    },
  };
}
