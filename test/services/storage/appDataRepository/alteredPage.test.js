import {
  buildAppData,
  createSavedHarness,
  editTreatment,
  FIRST_PAGE_KEY,
  loadAfterRestart,
  patchRoot,
} from './support';

const storedAppData = buildAppData(450);

const cutDigit = (text) => text.replace(/("commissionYen":\d+)\d/, '$1');
const mergeRecords = (text) => text.replace(/"commissionYen".*?"commissionYen"/, '"commissionYen"');

async function createAlteredHarness(alterText) {
  const harness = await createSavedHarness(storedAppData);
  const { values } = harness.storage;
  values.set(FIRST_PAGE_KEY, alterText(values.get(FIRST_PAGE_KEY)));
  return harness;
}

describe.each([
  ['shortens an amount', cutDigit],
  ['merges two treatments', mergeRecords],
])('after a cut that %s and leaves every record valid', (_, alterText) => {
  test('a load reports unreadable', async () => {
    const { storage } = await createAlteredHarness(alterText);

    expect((await loadAfterRestart(storage)).status).toBe('unreadable');
  });

  test('recovery leaves out and counts that page', async () => {
    const { repository } = await createAlteredHarness(alterText);

    const { appData, damage } = await repository.recoverAppData();

    expect(appData.treatments).toEqual(storedAppData.treatments.slice(200));
    expect(damage.lostCounts).toEqual({ treatments: 200 });
  });
});

test('recovery keeps the records of that page that another document holds unchanged', async () => {
  const { repository } = await createAlteredHarness(cutDigit);

  const { appData } = await repository.recoverAppData({ otherDocuments: [storedAppData] });

  expect(appData.treatments).toEqual(storedAppData.treatments.slice(1));
});

test.each(['payTermsId', 'courseId'])(
  'an altered %s costs only its treatment',
  async (fieldName) => {
    const { repository } = await createAlteredHarness((text) =>
      text.replace(`"${fieldName}":"`, '$&unknown-'),
    );

    const { appData } = await repository.recoverAppData();

    expect(appData.treatments).toEqual(storedAppData.treatments.slice(1));
  },
);

test('without pageLengths, recovery detects merged records by their count', async () => {
  const { storage, repository } = await createAlteredHarness(mergeRecords);
  patchRoot(storage, { pageLengths: undefined });

  expect((await repository.recoverAppData()).damage.lostCounts).toEqual({ treatments: 200 });
});

test('a save keeps the length of a page that it does not write', async () => {
  const { storage, repository } = await createSavedHarness(storedAppData);
  await repository.saveAppData(editTreatment((await repository.loadAppData()).appData, 449));

  storage.values.set(FIRST_PAGE_KEY, cutDigit(storage.values.get(FIRST_PAGE_KEY)));

  expect((await loadAfterRestart(storage)).status).toBe('unreadable');
});
