/** The size of Android's CursorWindow: a larger row can be written but not read. */
const MAX_READABLE_BYTES = 2 * 1024 * 1024;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

function isReadable(value) {
  // Short values are not encoded, so that benchmarks do not measure this fake.
  return (
    value.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= MAX_READABLE_BYTES ||
    new TextEncoder().encode(value).length <= MAX_READABLE_BYTES
  );
}

/** An in-memory { get, set, remove }. initialEntries is a Map or an array of [key, value]. */
export function createMemoryStorage(initialEntries = []) {
  const values = new Map(initialEntries);
  const cachedValues = new Map();
  let isReadFailing = false;
  let writeFailure = null;
  let maxLength = Infinity;

  function isWriteFailing(key) {
    return writeFailure !== null && (writeFailure.key ?? key) === key;
  }

  function exceedsCapacity(key, value) {
    if (maxLength === Infinity) return false;
    const nextValues = [...new Map(values).set(key, value).values()];
    return nextValues.reduce((length, text) => length + text.length, 0) > maxLength;
  }

  return {
    values,

    async get(key) {
      if (isReadFailing) {
        throw new Error(`Simulated read failure for key ${key}`);
      }
      const value = cachedValues.get(key) ?? values.get(key) ?? null;
      if (value !== null && !isReadable(value)) {
        throw new Error(`Value of key ${key} exceeds ${MAX_READABLE_BYTES} bytes`);
      }
      return value;
    },

    async set(key, value) {
      if (isWriteFailing(key) || exceedsCapacity(key, value)) {
        if (writeFailure?.isCached) cachedValues.set(key, value);
        throw new Error(`Simulated write failure for key ${key}`);
      }
      cachedValues.delete(key);
      values.set(key, value);
    },

    async remove(key) {
      if (isWriteFailing(key)) throw new Error(`Simulated write failure for key ${key}`);
      cachedValues.delete(key);
      values.delete(key);
    },

    setReadFailure(isFailing) {
      isReadFailing = isFailing;
    },

    /**
     * Applies to set and remove, of `key` alone if it is given. With `isCached`, reads return the value of a
     * failed set until clearCache, as they do in iOS's AsyncStorage until the process ends.
     */
    setWriteFailure(isFailing, { key, isCached = false } = {}) {
      writeFailure = isFailing ? { key, isCached } : null;
    },

    clearCache: () => cachedValues.clear(),

    /** Makes a set fail when the values would exceed `length` characters in all. */
    setCapacity(length) {
      maxLength = length;
    },
  };
}
