import {
  buildAppData,
  createHarness,
  createSavedHarness,
  editTreatment,
  failAfterRootWrite,
  failCalls,
  FIRST_PAGE_KEY,
  listKeys,
  loadAfterRestart,
  readEarlierCopies,
  REPLACED_AT,
  restoreAppData,
  ROOT_KEY,
  truncateValue,
} from './support';

const oldAppData = buildAppData(450, 'old');
const newAppData = buildAppData(450, 'new');

describe('after a restore and a restart', () => {
  let storage;
  let repository;

  beforeEach(async () => {
    const harness = await createSavedHarness(oldAppData);
    await restoreAppData(harness.repository, newAppData, oldAppData);
    ({ storage, repository } = createHarness(harness.storage.values));
  });

  test('the copy is listed with its time and counts', async () => {
    expect(await repository.listEarlierCopies()).toMatchObject([
      { replacedAt: REPLACED_AT, isDamaged: false, summary: { treatmentCount: 450 } },
    ]);
  });

  test('listing reads no page', async () => {
    const getSpy = jest.spyOn(storage, 'get');

    await repository.listEarlierCopies();

    expect(getSpy).not.toHaveBeenCalledWith(expect.stringContaining('treatments'));
  });

  test('a save leaves the copy unchanged', async () => {
    await repository.saveAppData(editTreatment(newAppData, 0));

    expect(await readEarlierCopies(repository)).toEqual([oldAppData]);
  });

  test('a copy whose age cannot be read is not pruned', async () => {
    storage.setReadFailure(true);
    await repository.pruneEarlierCopies(new Date('2030-01-01'));
    storage.setReadFailure(false);

    expect(await readEarlierCopies(repository)).toEqual([oldAppData]);
  });

  test('removing the copy removes each of its keys', async () => {
    await repository.removeEarlierCopy('tedori/replacedAppData/a');

    expect(listKeys(storage).filter((key) => !key.startsWith(ROOT_KEY))).toEqual([]);
  });
});

test('keeps damaged data as it is stored', async () => {
  const { storage, repository } = await createSavedHarness(oldAppData);
  truncateValue(storage, FIRST_PAGE_KEY, 20);
  const damagedText = storage.values.get(FIRST_PAGE_KEY);
  await repository.loadAppData();

  await restoreAppData(repository, newAppData);

  expect(storage.values.get('tedori/replacedAppData/a/treatments/0/a')).toBe(damagedText);
});

test.each([ROOT_KEY, FIRST_PAGE_KEY])(
  'changes nothing when %s cannot be read for the copy',
  async (failingKey) => {
    const { storage, repository, setInterceptor } = await createSavedHarness(oldAppData);
    const expectedValues = new Map(storage.values);
    setInterceptor(failCalls(({ method, key }) => method === 'get' && key === failingKey));
    await repository.loadAppData();

    await expect(restoreAppData(repository, newAppData)).rejects.toThrow('a read failed');

    expect(storage.values).toEqual(expectedValues);
  },
);

test('keeps the copy when a failed root write cannot be rolled back', async () => {
  const { repository, setInterceptor } = await createSavedHarness(oldAppData);
  setInterceptor(failAfterRootWrite);

  await expect(restoreAppData(repository, newAppData, oldAppData)).rejects.toThrow();

  expect(await readEarlierCopies(repository)).toEqual([oldAppData]);
});

describe.each([1.5, 2.3])('in storage capped at %d times the data', (capacityRatio) => {
  test('a failed restore frees what it wrote', async () => {
    const { storage, repository } = await createSavedHarness(oldAppData);
    const expectedValues = new Map(storage.values);
    storage.setCapacity(JSON.stringify(oldAppData).length * capacityRatio);

    await expect(restoreAppData(repository, newAppData, oldAppData)).rejects.toThrow();

    expect(storage.values).toEqual(expectedValues);
  });
});

test('a restore without a copy fits in 2.3 times the data', async () => {
  const { storage, repository } = await createSavedHarness(oldAppData);
  storage.setCapacity(JSON.stringify(oldAppData).length * 2.3);

  await repository.replaceAppData(newAppData);

  expect((await loadAfterRestart(storage)).appData).toEqual(newAppData);
});
