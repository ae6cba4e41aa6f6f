import { createErrorReporter } from '../../src/services/errorReporter';

const ENDPOINT_URL = 'https://reports.invalid/tedori';
const { reportError } = createErrorReporter({ endpointUrl: ENDPOINT_URL, appVersion: '1.2.3' });

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(globalThis, 'fetch').mockResolvedValue({ ok: true });
});

afterEach(() => jest.restoreAllMocks());

test('posts the versions with the redacted message and stack', async () => {
  const error = new TypeError("Cannot read property 'Salon Hinoki' of undefined");
  error.stack = `TypeError: ${error.message}\n    at save (address at index.android.bundle:1:42)`;

  await reportError(error);

  const [url, { method, body }] = fetch.mock.lastCall;
  expect([method, url]).toEqual(['POST', ENDPOINT_URL]);
  expect(JSON.parse(body)).toEqual({
    appVersion: '1.2.3',
    schemaVersion: 2,
    message: 'TypeError: Cannot read property … of undefined',
    stack: 'at save (index.android.bundle:1:42)',
  });
});

test('makes no request when endpointUrl is unset', async () => {
  await createErrorReporter({ appVersion: '1.2.3' }).reportError(new Error('failure'));

  expect(fetch).not.toHaveBeenCalled();
});

test.each([
  ['offline', () => Promise.reject(new TypeError('Network request failed'))],
  ['refused', () => Promise.resolve({ ok: false, status: 503 })],
])('drops the report without a retry when %s', async (_condition, fetchImplementation) => {
  fetch.mockImplementation(fetchImplementation);

  await reportError(new Error('failure'));
  await jest.runAllTimersAsync();

  expect(fetch).toHaveBeenCalledTimes(1);
});

test('aborts a slow request after 5 seconds', () => {
  fetch.mockReturnValue(new Promise(() => {}));
  reportError(new Error('failure'));
  const [, { signal }] = fetch.mock.lastCall;

  jest.advanceTimersByTime(4999);
  expect(signal.aborted).toBe(false);

  jest.advanceTimersByTime(1);
  expect(signal.aborted).toBe(true);
});
