const READ_TIMEOUT_MS = 5000;

/**
 * Returns storage with a `get` that rejects once no read has been answered for READ_TIMEOUT_MS. A slow
 * phone that works through many pages keeps answering. A write has no timeout: it could still take
 * effect after a later one.
 */
export function addReadTimeout(storage) {
  const pendingRejects = new Set();
  let timeoutId;

  function rejectPendingReads() {
    const error = new Error(`storage.get gave no answer within ${READ_TIMEOUT_MS} ms`);
    pendingRejects.forEach((reject) => reject(error));
    pendingRejects.clear();
  }

  function restartTimeout() {
    clearTimeout(timeoutId);
    if (pendingRejects.size > 0) timeoutId = setTimeout(rejectPendingReads, READ_TIMEOUT_MS);
  }

  function get(key) {
    return new Promise((resolve, reject) => {
      pendingRejects.add(reject);
      if (pendingRejects.size === 1) restartTimeout();
      storage
        .get(key)
        .finally(() => {
          pendingRejects.delete(reject);
          restartTimeout();
        })
        .then(resolve, reject);
    });
  }

  return { get, set: (key, text) => storage.set(key, text), remove: (key) => storage.remove(key) };
}
