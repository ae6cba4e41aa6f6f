import {
  buildAppData,
  createHarness,
  failCalls,
  listKeys,
  readEarlierCopies,
  restoreAppData,
} from './support';

const oldAppData = buildAppData(450, 'old');
const newAppData = buildAppData(250, 'new');
const thirdAppData = buildAppData(210, 'third');

const saveOldAppData = (repository) => repository.saveAppData(oldAppData);
const restoreNewAppData = (repository) => restoreAppData(repository, newAppData, oldAppData);

function buildState(appData) {
  return { status: appData ? 'loaded' : 'empty', appData };
}

function readState(values) {
  return createHarness(values).repository.loadAppData();
}

describe.each([
  {
    name: 'the first save',
    prepareStorage: (repository) => repository.loadAppData(),
    runOperation: saveOldAppData,
    oldState: buildState(null),
    newState: buildState(oldAppData),
  },
  {
    name: 'a save',
    prepareStorage: saveOldAppData,
    runOperation: (repository) => repository.saveAppData(newAppData),
    oldState: buildState(oldAppData),
    newState: buildState(newAppData),
  },
  {
    name: 'a restore into empty storage',
    prepareStorage: (repository) => repository.loadAppData(),
    runOperation: (repository) => restoreAppData(repository, oldAppData, null),
    oldState: buildState(null),
    newState: buildState(oldAppData),
  },
  {
    name: 'a restore',
    prepareStorage: saveOldAppData,
    runOperation: restoreNewAppData,
    oldState: buildState(oldAppData),
    newState: buildState(newAppData),
    keptDocuments: [oldAppData],
  },
  {
    name: 'a second restore',
    prepareStorage: restoreNewAppData,
    runOperation: (repository) => restoreAppData(repository, thirdAppData, newAppData),
    oldState: buildState(newAppData),
    newState: buildState(thirdAppData),
    keptDocuments: [newAppData],
  },
  {
    name: 'an undo',
    prepareStorage: restoreNewAppData,
    runOperation: (repository) => restoreAppData(repository, oldAppData, newAppData),
    oldState: buildState(newAppData),
    newState: buildState(oldAppData),
    keptDocuments: [newAppData],
  },
  {
    name: 'a reset',
    prepareStorage: restoreNewAppData,
    runOperation: (repository) => repository.resetAppData(),
    oldState: buildState(newAppData),
    newState: buildState(null),
  },
])('$name', ({ prepareStorage, runOperation, oldState, newState, keptDocuments = [] }) => {
  let initialValues;
  // What is stored after each set and remove. A stop after a get leaves the preceding snapshot.
  const snapshots = [];

  beforeAll(async () => {
    const initialHarness = createHarness();
    await prepareStorage(initialHarness.repository);
    initialValues = initialHarness.storage.values;

    const { storage, repository, setInterceptor } = createHarness(initialValues);
    setInterceptor(async ({ method, proceed }) => {
      const result = await proceed();
      if (method !== 'get') {
        snapshots.push(new Map(storage.values));
      }
      return result;
    });
    await runOperation(repository);
  });

  test('stores the new state when it completes', async () => {
    expect(await readState(snapshots.at(-1))).toEqual(newState);
  });

  test('leaves the old or the new state when stopped after any storage call', async () => {
    for (const values of snapshots) {
      expect([oldState, newState]).toContainEqual(await readState(values));
    }
  });

  test('holds what it replaces, as the document or as a copy, wherever it stops', async () => {
    for (const values of snapshots) {
      const { repository } = createHarness(values);
      const { appData } = await repository.loadAppData();

      expect([appData, ...(await readEarlierCopies(repository))]).toEqual(
        expect.arrayContaining(keptDocuments),
      );
    }
  });

  test('leaves no key that a later process fails to remove, wherever it stops', async () => {
    for (const values of snapshots) {
      const { storage, repository } = createHarness(values);

      await repository.saveAppData(buildAppData(1));
      await repository.pruneEarlierCopies(new Date('2027-02-01T00:00:00.000Z'));

      expect(listKeys(storage)).toEqual(['tedori/appData']);
    }
  });

  test('rejects exactly when it keeps the old state, whichever write fails', async () => {
    for (const failingIndex of snapshots.keys()) {
      const { storage, repository, setInterceptor } = createHarness(initialValues);
      let writeCount = 0;
      setInterceptor(failCalls(({ method }) => method !== 'get' && writeCount++ === failingIndex));

      const expectedState = await runOperation(repository).then(
        () => newState,
        () => oldState,
      );

      expect(await readState(storage.values)).toEqual(expectedState);
    }
  });
});
