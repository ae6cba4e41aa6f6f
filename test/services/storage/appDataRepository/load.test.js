import {
  buildAppData,
  createHarness,
  createSavedHarness,
  FIRST_PAGE_KEY,
  loadAfterRestart,
  patchRoot,
  ROOT_KEY,
} from './support';

const appData = buildAppData(450);

test('reports empty storage', async () => {
  expect(await createHarness().repository.loadAppData()).toEqual({
    status: 'empty',
    appData: null,
  });
});

test.each([0, 199, 200, 201, 400, 15600])(
  'loads %d treatments as they were saved',
  async (treatmentCount) => {
    const savedAppData = buildAppData(treatmentCount);
    const { storage } = await createSavedHarness(savedAppData);

    expect(await loadAfterRestart(storage)).toEqual({ status: 'loaded', appData: savedAppData });
  },
);

test.each(['expenses', 'attendances', 'payouts'])('loads %s from pages', async (collectionName) => {
  const records = Array.from({ length: 201 }, (_, index) => ({ id: `record-${index}` }));
  const { storage } = await createSavedHarness({ ...appData, [collectionName]: records });

  expect(storage.values.has(`${ROOT_KEY}/${collectionName}/0/a`)).toBe(true);
  expect((await loadAfterRestart(storage)).appData[collectionName]).toEqual(records);
});

describe.each([
  ['reads fail', (storage) => storage.setReadFailure(true)],
  ['the root is truncated', ({ values }) => values.set(ROOT_KEY, '{"meta":')],
  ['the root is an empty string', ({ values }) => values.set(ROOT_KEY, '')],
  ['the root is null', ({ values }) => values.set(ROOT_KEY, 'null')],
  ['the root is missing', ({ values }) => values.delete(ROOT_KEY)],
  ['a page is truncated', ({ values }) => values.set(FIRST_PAGE_KEY, '[{"id":')],
  ['a page has too few records', ({ values }) => values.set(FIRST_PAGE_KEY, '[{}]')],
  ['a page is missing', ({ values }) => values.delete(FIRST_PAGE_KEY)],
  ['pageSlots is malformed', (storage) => patchRoot(storage, { pageSlots: { treatments: 2 } })],
  ['there is no workplace', (storage) => patchRoot(storage, { workplaces: [] })],
  ['a collection is missing', (storage) => patchRoot(storage, { courses: undefined })],
  ['a paged collection is not an array', (storage) => patchRoot(storage, { treatments: {} })],
  ['a record is not an object', (storage) => patchRoot(storage, { treatments: [null] })],
])('when %s', (_, damageStorage) => {
  test('reports unreadable', async () => {
    const { storage } = await createSavedHarness(appData);
    damageStorage(storage);

    expect(await loadAfterRestart(storage)).toEqual({ status: 'unreadable', appData: null });
  });

  test('rejects a save and leaves the stored values unchanged', async () => {
    const { storage, repository } = await createSavedHarness(appData);
    damageStorage(storage);
    const expectedValues = new Map(storage.values);
    await repository.loadAppData();

    await expect(repository.saveAppData(appData)).rejects.toThrow('unreadable');
    expect(storage.values).toEqual(expectedValues);
  });
});

describe('when schemaVersion is newer', () => {
  const entries = [[ROOT_KEY, '{"meta":{"schemaVersion":999},"pageSlots":"another format"}']];

  test('reports unsupportedSchemaVersion', async () => {
    expect(await createHarness(entries).repository.loadAppData()).toEqual({
      status: 'unsupportedSchemaVersion',
      appData: null,
    });
  });

  test('rejects a save even without a prior load', async () => {
    const { storage, repository } = createHarness(entries);

    await expect(repository.saveAppData(appData)).rejects.toThrow('unsupportedSchemaVersion');
    expect([...storage.values]).toEqual(entries);
  });
});

test('allows saves once a repeated load succeeds', async () => {
  const { storage, repository } = await createSavedHarness(appData);
  storage.setReadFailure(true);
  await repository.loadAppData();
  storage.setReadFailure(false);

  await repository.loadAppData();
  await repository.saveAppData(buildAppData(1));

  expect((await loadAfterRestart(storage)).appData).toEqual(buildAppData(1));
});
