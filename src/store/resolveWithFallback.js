/** Resolves to the value of `promise`. If that rejects, reports the error and resolves to `fallbackValue`. */
export async function resolveWithFallback({ errorReporter }, promise, fallbackValue) {
  try {
    return await promise;
  } catch (error) {
    errorReporter.reportError(error);
    return fallbackValue;
  }
}
