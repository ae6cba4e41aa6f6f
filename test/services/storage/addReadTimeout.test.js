import { addReadTimeout } from '../../../src/services/storage/addReadTimeout';

/** Starts a read for each of `delaysMs` at once. Resolves to whether each was fulfilled or rejected. */
async function readWithDelays(delaysMs) {
  const storage = addReadTimeout({
    get: (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)),
  });
  const resultsPromise = Promise.allSettled(delaysMs.map((delayMs) => storage.get(delayMs)));
  await jest.runAllTimersAsync();
  return (await resultsPromise).map(({ status }) => status);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('rejects a read after five seconds without any answer', async () => {
  expect(await readWithDelays([100, 5200])).toEqual(['fulfilled', 'rejected']);
});

test('waits while other reads are being answered', async () => {
  expect(await readWithDelays([4000, 8000, 12000])).toEqual([
    'fulfilled',
    'fulfilled',
    'fulfilled',
  ]);
});
