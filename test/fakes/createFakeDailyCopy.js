export function createFakeDailyCopy(clock) {
  let copy = null;
  return {
    getWrittenAt: async () => copy?.writtenAt ?? null,
    read: async () => copy?.text ?? null,
    async write(text) {
      copy = { text, writtenAt: clock.getNow() };
    },
    async remove() {
      copy = null;
    },
  };
}
