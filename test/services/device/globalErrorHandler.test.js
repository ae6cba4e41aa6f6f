import { installGlobalErrorHandler } from '../../../src/services/device/globalErrorHandler';

const error = new Error('uncaught');

function installHandler() {
  const previousHandler = jest.fn();
  const reportError = jest.fn(() => new Promise(() => {}));
  ErrorUtils.setGlobalHandler(previousHandler);
  installGlobalErrorHandler({ reportError });
  return { previousHandler, reportError };
}

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.HermesInternal = { enablePromiseRejectionTracker: jest.fn() };
});

afterEach(() => jest.restoreAllMocks());

test('reports an uncaught error', () => {
  const { reportError } = installHandler();

  ErrorUtils.reportError(error);

  expect(reportError).toHaveBeenCalledWith(error);
});

test('passes a non-fatal error to the previous handler immediately', () => {
  const { previousHandler } = installHandler();

  ErrorUtils.reportError(error);

  expect(previousHandler).toHaveBeenCalledWith(error, false);
});

test('gives the report of a fatal error one second before the previous handler runs', async () => {
  const { previousHandler } = installHandler();

  ErrorUtils.reportFatalError(error);
  await jest.advanceTimersByTimeAsync(999);
  expect(previousHandler).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(previousHandler).toHaveBeenCalledWith(error, true);
});

test('reports an unhandled rejection in a release build', () => {
  jest.replaceProperty(globalThis, '__DEV__', false);
  const { reportError } = installHandler();

  const [tracker] = globalThis.HermesInternal.enablePromiseRejectionTracker.mock.lastCall;
  tracker.onUnhandled(1, error);

  expect(reportError).toHaveBeenCalledWith(error);
});

test("keeps React Native's rejection tracker in development", () => {
  installHandler();

  expect(globalThis.HermesInternal.enablePromiseRejectionTracker).not.toHaveBeenCalled();
});
