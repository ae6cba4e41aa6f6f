/** Keeps each error in reportedErrors and sends nothing. */
export function createRecordingErrorReporter() {
  const reportedErrors = [];
  return {
    reportedErrors,
    async reportError(error) {
      reportedErrors.push(error);
    },
  };
}
