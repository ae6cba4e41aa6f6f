import { setImmediate as flushPromises } from 'node:timers/promises';

import {
  buildAppData,
  createHarness,
  createSavedHarness,
  editTreatment,
  failAfterRootWrite,
  failCalls,
  listKeys,
  loadAfterRestart,
  ROOT_KEY,
} from './support';

const oldAppData = buildAppData(450, 'old');
const newAppData = buildAppData(450, 'new');

test('stores a small document as plain JSON under one key', async () => {
  const appData = buildAppData(199);
  const { storage } = await createSavedHarness(appData);

  expect([...storage.values]).toEqual([[ROOT_KEY, JSON.stringify(appData)]]);
});

test.each([
  [449, [ROOT_KEY]],
  [399, [`${ROOT_KEY}/treatments/1/b`, ROOT_KEY]],
])('after an edit at index %d, writes only %j', async (index, expectedKeys) => {
  const { storage, repository } = await createSavedHarness(oldAppData);
  const { appData } = await repository.loadAppData();
  const setSpy = jest.spyOn(storage, 'set');

  await repository.saveAppData(editTreatment(appData, index));

  expect(setSpy.mock.calls.map(([key]) => key)).toEqual(expectedKeys);
});

test('rejects a value over 1.9 MB in UTF-8 without writing it', async () => {
  const { storage, repository } = createHarness();
  const appData = { ...buildAppData(0), treatments: [{ note: 'あ'.repeat(640000) }] };

  await expect(repository.saveAppData(appData)).rejects.toThrow(RangeError);
  expect(listKeys(storage)).toEqual([]);
});

describe('overlapping saves', () => {
  test('stores the newer state when a slow write is followed by a fast one', async () => {
    const { storage, repository, setInterceptor } = await createSavedHarness(buildAppData(1));
    let finishSlowWrite;
    setInterceptor(
      ({ proceed }) =>
        new Promise((resolve) => {
          finishSlowWrite = () => resolve(proceed());
        }),
    );
    const slowSave = repository.saveAppData(buildAppData(2));
    await flushPromises();
    setInterceptor(null);

    const fastSave = repository.saveAppData(buildAppData(3));
    await flushPromises();
    finishSlowWrite();
    await Promise.all([slowSave, fastSave]);

    expect((await loadAfterRestart(storage)).appData).toEqual(buildAppData(3));
  });

  test('writes only the newest of the waiting states', async () => {
    const { storage, repository } = createHarness();
    const setSpy = jest.spyOn(storage, 'set');

    await Promise.all([1, 2, 3].map((count) => repository.saveAppData(buildAppData(count))));

    expect(setSpy.mock.calls).toEqual([[ROOT_KEY, JSON.stringify(buildAppData(3))]]);
  });

  test('does not move a save ahead of an earlier reset', async () => {
    const { storage, repository } = createHarness();

    await Promise.all([
      repository.saveAppData(oldAppData),
      repository.resetAppData(),
      repository.saveAppData(newAppData),
    ]);

    expect((await loadAfterRestart(storage)).appData).toEqual(newAppData);
  });
});

describe('failed saves', () => {
  test.each(['setWriteFailure', 'setReadFailure'])(
    'commits on a retry after %s',
    async (setFailure) => {
      const { storage, repository } = createHarness();
      storage[setFailure](true);
      await expect(repository.saveAppData(newAppData)).rejects.toThrow();
      storage[setFailure](false);

      await repository.saveAppData(newAppData);

      expect((await loadAfterRestart(storage)).appData).toEqual(newAppData);
    },
  );

  test('preserves the pages of a root write that reported failure but committed', async () => {
    const { storage, repository, setInterceptor } = await createSavedHarness(oldAppData);
    setInterceptor(failAfterRootWrite);
    await expect(repository.saveAppData(newAppData)).rejects.toThrow();

    setInterceptor(failCalls(({ method, key }) => method === 'set' && key === ROOT_KEY));
    await expect(repository.saveAppData(buildAppData(450, 'third'))).rejects.toThrow();

    expect((await loadAfterRestart(storage)).appData).toEqual(newAppData);
  });
});

describe('when reads return a failed root write from a cache', () => {
  let harness;

  beforeEach(async () => {
    harness = await createSavedHarness(oldAppData);
    harness.storage.setWriteFailure(true, { key: ROOT_KEY, isCached: true });
    await expect(harness.repository.saveAppData(editTreatment(oldAppData, 0))).rejects.toThrow();
    await expect(harness.repository.saveAppData(newAppData)).rejects.toThrow();
  });

  test('a restart finds all of the old data', async () => {
    harness.storage.clearCache();

    expect((await loadAfterRestart(harness.storage)).appData).toEqual(oldAppData);
  });

  test('a load does not take the failed write for a commit', async () => {
    expect((await harness.repository.loadAppData()).appData).toEqual(oldAppData);
  });

  test('a later save stores all of the new data', async () => {
    harness.storage.setWriteFailure(false);
    await harness.repository.saveAppData(newAppData);
    harness.storage.clearCache();

    expect((await loadAfterRestart(harness.storage)).appData).toEqual(newAppData);
  });
});

describe('clean-up', () => {
  const failRemovals = failCalls(({ method }) => method === 'remove');

  test('removes the slots that the root no longer lists', async () => {
    const { storage, repository } = await createSavedHarness(oldAppData);

    await repository.saveAppData(buildAppData(250));

    expect(listKeys(storage)).toEqual([ROOT_KEY, `${ROOT_KEY}/treatments/0/b`]);
  });

  test('resolves when a removal fails after the commit', async () => {
    const { storage, repository, setInterceptor } = await createSavedHarness(oldAppData);
    setInterceptor(failRemovals);

    await repository.saveAppData(newAppData);

    expect((await loadAfterRestart(storage)).appData).toEqual(newAppData);
  });

  test('removes orphaned slots on the next save', async () => {
    const { storage, repository, setInterceptor } = await createSavedHarness(buildAppData(5000));
    setInterceptor(failRemovals);
    await repository.saveAppData(buildAppData(1));
    setInterceptor(null);

    await repository.saveAppData(buildAppData(2));

    expect(listKeys(storage)).toEqual([ROOT_KEY]);
  });
});

test('pages a long collection that was stored whole in the root', async () => {
  const { storage, repository } = createHarness([[ROOT_KEY, JSON.stringify(oldAppData)]]);
  const appData = editTreatment((await repository.loadAppData()).appData, 449);

  await repository.saveAppData(appData);

  expect((await loadAfterRestart(storage)).appData).toEqual(appData);
});
