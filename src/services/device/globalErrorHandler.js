const FATAL_REPORT_TIMEOUT_MS = 1000;

/** Reports uncaught errors and unhandled rejections. React Native's own handler still runs. */
export function installGlobalErrorHandler(errorReporter) {
  const previousHandler = ErrorUtils.getGlobalHandler();

  ErrorUtils.setGlobalHandler(async (error, isFatal) => {
    const request = errorReporter.reportError(error);
    if (isFatal) {
      // previousHandler ends the process in a release build, which would cancel the request.
      const timeout = new Promise((resolve) => setTimeout(resolve, FATAL_REPORT_TIMEOUT_MS));
      await Promise.race([request, timeout]);
    }
    previousHandler(error, isFatal);
  });

  // Hermes holds one rejection tracker. In development React Native uses it for LogBox.
  if (!__DEV__) {
    globalThis.HermesInternal.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_rejectionId, error) => errorReporter.reportError(error),
    });
  }
}
