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
  let isReadFailing = false;
  let isWriteFailing = false;

  function assertWritable(key) {
    if (isWriteFailing) {
      throw new Error(`Simulated write failure for key ${key}`);
    }
  }

  return {
    values,

    async get(key) {
      if (isReadFailing) {
        throw new Error(`Simulated read failure for key ${key}`);
      }
      const value = values.get(key) ?? null;
      if (value !== null && !isReadable(value)) {
        throw new Error(`Value of key ${key} exceeds ${MAX_READABLE_BYTES} bytes`);
      }
      return value;
    },

    async set(key, value) {
      assertWritable(key);
      values.set(key, value);
    },

    async remove(key) {
      assertWritable(key);
      values.delete(key);
    },

    setReadFailure(isFailing) {
      isReadFailing = isFailing;
    },

    /** Applies to set and remove. */
    setWriteFailure(isFailing) {
      isWriteFailing = isFailing;
    },
  };
}
