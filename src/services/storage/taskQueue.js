// The queue must not retain a result, which may be a whole document.
function discardResult() {}

/** Runs asynchronous tasks one at a time, in order. A rejection reaches only that task's caller. */
export function createTaskQueue() {
  let tail = Promise.resolve();
  // The last entry in the queue, if enqueueLatestTask added it and it has not started.
  let replaceableEntry = null;

  function enqueueTask(task) {
    replaceableEntry = null;
    const promise = tail.then(task);
    tail = promise.then(discardResult, discardResult);
    return promise;
  }

  /** Like enqueueTask, but of consecutive waiting tasks only the last runs, and all get its result. */
  function enqueueLatestTask(task) {
    if (replaceableEntry) {
      replaceableEntry.task = task;
      return replaceableEntry.promise;
    }
    const entry = { task };
    entry.promise = enqueueTask(() => {
      if (replaceableEntry === entry) {
        replaceableEntry = null;
      }
      return entry.task();
    });
    replaceableEntry = entry;
    return entry.promise;
  }

  return { enqueueTask, enqueueLatestTask };
}
