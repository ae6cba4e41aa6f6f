import { del, get, set } from 'idb-keyval';

// IndexedDB, because ten years of records exceed the 5 MB quota of localStorage.
export const browserStorage = {
  get: async (key) => (await get(key)) ?? null,
  set: (key, value) => set(key, value),
  remove: (key) => del(key),
};
