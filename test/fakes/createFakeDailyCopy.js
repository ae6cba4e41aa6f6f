export function createFakeDailyCopy(clock) {
  let copy = null;
  return {
    getWrittenAt: async () => copy?.writtenAt ?? null,
    isCommitted: async () => copy?.isCommitted ?? false,
    read: async () => copy?.text ?? null,
    async write(text, { isCommitted = false } = {}) {
      copy = { text, isCommitted, writtenAt: clock.getNow() };
    },
    async remove() {
      copy = null;
    },
  };
}
