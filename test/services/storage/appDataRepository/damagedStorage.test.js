import {
  buildAppData,
  createSavedHarness,
  failCalls,
  FIRST_PAGE_KEY,
  listKeys,
  loadAfterRestart,
  ROOT_KEY,
} from './support';

const oldAppData = buildAppData(650, 'old');
const newAppData = buildAppData(250, 'new');
const failRootWrite = failCalls(({ method, key }) => method === 'set' && key === ROOT_KEY);

describe.each([
  ['a corrupt root', (values) => values.set(ROOT_KEY, 'corrupt')],
  ['a missing root', (values) => values.delete(ROOT_KEY)],
  ['a root too large to read', (values) => values.set(ROOT_KEY, 'x'.repeat(2200000))],
  ['a missing page', (values) => values.delete(FIRST_PAGE_KEY)],
])('after a load of %s', (_, damageValues) => {
  async function createDamagedHarness() {
    const harness = await createSavedHarness(oldAppData);
    damageValues(harness.storage.values);
    await harness.repository.loadAppData();
    return harness;
  }

  test('replaceAppData rewrites even the records that were saved before', async () => {
    const { storage, repository } = await createDamagedHarness();

    await repository.replaceAppData(oldAppData);

    expect((await loadAfterRestart(storage)).appData).toEqual(oldAppData);
  });

  test('replaceAppData removes the pages of the damaged document', async () => {
    const { storage, repository } = await createDamagedHarness();

    await repository.replaceAppData(newAppData);

    expect(listKeys(storage)).toEqual([ROOT_KEY, `${ROOT_KEY}/treatments/0/b`]);
  });

  test('a failed replaceAppData overwrites none of the damaged values', async () => {
    const { storage, repository, setInterceptor } = await createDamagedHarness();
    const expectedValues = Object.fromEntries(storage.values);
    setInterceptor(failRootWrite);

    await expect(repository.replaceAppData(newAppData)).rejects.toThrow();

    expect(Object.fromEntries(storage.values)).toMatchObject(expectedValues);
  });

  test('a failed replaceAppData can be retried', async () => {
    const { storage, repository, setInterceptor } = await createDamagedHarness();
    setInterceptor(failRootWrite);
    await expect(repository.replaceAppData(newAppData)).rejects.toThrow();
    setInterceptor(null);

    await repository.replaceAppData(newAppData);

    expect((await loadAfterRestart(storage)).appData).toEqual(newAppData);
  });

  test('resetAppData removes every key but the preferences', async () => {
    const { storage, repository } = await createDamagedHarness();
    storage.values.set('tedori/preferences', '{}');

    await repository.resetAppData();

    expect(listKeys(storage)).toEqual(['tedori/preferences']);
  });

  test.each([
    ['replaceAppData', (repository) => repository.replaceAppData(buildAppData(1))],
    ['resetAppData', (repository) => repository.resetAppData()],
  ])('%s allows saves again', async (_name, recoverRepository) => {
    const { storage, repository } = await createDamagedHarness();
    await recoverRepository(repository);

    await repository.saveAppData(newAppData);

    expect((await loadAfterRestart(storage)).appData).toEqual(newAppData);
  });
});

describe('dumpStoredValues', () => {
  test('returns a corrupt root and both slots of the pages beyond a gap', async () => {
    const { storage, repository } = await createSavedHarness(oldAppData);
    storage.values.set(ROOT_KEY, 'corrupt');
    storage.values.delete(FIRST_PAGE_KEY);
    storage.values.set(`${ROOT_KEY}/treatments/2/b`, '[{"id":');
    storage.values.set(`${ROOT_KEY}/treatments/12/a`, '[]');

    expect(await repository.dumpStoredValues()).toEqual(Object.fromEntries(storage.values));
  });

  test('returns the 65 pages that remain after pages 10 to 19 of 75 are lost', async () => {
    const { storage, repository } = await createSavedHarness(buildAppData(15000));
    for (let pageIndex = 10; pageIndex < 20; pageIndex += 1) {
      storage.values.delete(`${ROOT_KEY}/treatments/${pageIndex}/a`);
    }

    expect(Object.keys(await repository.dumpStoredValues())).toHaveLength(1 + 65);
  });

  test('skips the keys whose reads fail', async () => {
    const { repository, setInterceptor } = await createSavedHarness(oldAppData);
    setInterceptor(failCalls(({ key }) => key === ROOT_KEY || key === FIRST_PAGE_KEY));

    expect(Object.keys(await repository.dumpStoredValues())).toEqual([
      `${ROOT_KEY}/treatments/1/a`,
      `${ROOT_KEY}/treatments/2/a`,
    ]);
  });

  test('returns no value when every read fails', async () => {
    const { storage, repository } = await createSavedHarness(oldAppData);
    storage.setReadFailure(true);

    expect(await repository.dumpStoredValues()).toEqual({});
  });
});
