/** Wraps `storage` so that it can stop after any call, as a full disk or an ended process does. */
export function createInterruptibleStorage(storage) {
  let remainingCallCount = Infinity;
  let shouldApplyNextFailure = false;

  const wrapMethod = (methodName) => async (key, value) => {
    if (remainingCallCount > 0) {
      remainingCallCount -= 1;
      return storage[methodName](key, value);
    }
    if (shouldApplyNextFailure) {
      shouldApplyNextFailure = false;
      await storage[methodName](key, value);
    }
    throw new Error(`Simulated failure of ${methodName} for key ${key}`);
  };

  return {
    get: wrapMethod('get'),
    set: wrapMethod('set'),
    remove: wrapMethod('remove'),
    isStopped: () => remainingCallCount === 0,

    /** With `isFirstFailureApplied`, the first call that rejects has still taken effect. */
    stopAfterCalls({ callCount, isFirstFailureApplied }) {
      remainingCallCount = callCount;
      shouldApplyNextFailure = isFirstFailureApplied;
    },

    resumeCalls() {
      remainingCallCount = Infinity;
    },
  };
}
