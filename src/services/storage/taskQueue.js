// The queue must not retain a result, which may be a whole document.
function discardResult() {}

/** Runs asynchronous tasks one at a time, in order. A rejection reaches only that task's caller. */
export function createTaskQueue() {
  let tail = Promise.resolve();
  // The last entry in the queue, if enqueueLatest added it and it has not started.
  let replaceableEntry = null;

  function enqueue(task) {
    replaceableEntry = null;
    const promise = tail.then(task);
    tail = promise.then(discardResult, discardResult);
    return promise;
  }

  /** Like enqueue, but of consecutive waiting tasks only the last runs, and all get its result. */
  function enqueueLatest(task) {
    if (replaceableEntry) {
      replaceableEntry.task = task;
      return replaceableEntry.promise;
    }
    const entry = { task };
    entry.promise = enqueue(() => {
      if (replaceableEntry === entry) {
        replaceableEntry = null;
      }
      return entry.task();
    });
    replaceableEntry = entry;
    return entry.promise;
  }

  return { enqueue, enqueueLatest };
}
