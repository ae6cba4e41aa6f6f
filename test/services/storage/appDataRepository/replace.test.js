import {
  buildAppData,
  createHarness,
  createSavedHarness,
  editTreatment,
  failAfterRootWrite,
  listKeys,
  REPLACED_AT,
  ROOT_KEY,
} from './support';

const oldAppData = buildAppData(450, 'old');
const newAppData = buildAppData(50, 'new');
const LAST_RETAINED_TIME = new Date('2027-01-16T12:00:00.000Z');
const FIRST_EXPIRED_TIME = new Date('2027-01-16T12:00:00.001Z');

/** Returns a restarted, loaded repository in which newAppData has replaced oldAppData. */
async function createRestoredHarness() {
  const { storage, repository } = await createSavedHarness(oldAppData);
  await repository.replaceAppData(newAppData, {
    replacedAppData: oldAppData,
    replacedAt: REPLACED_AT,
  });
  const harness = createHarness(storage.values);
  await harness.repository.loadAppData();
  return harness;
}

function undoRestore(repository) {
  return repository.replaceAppData(oldAppData, {
    replacedAppData: newAppData,
    replacedAt: REPLACED_AT,
  });
}

test('has no replaced data before a restore', async () => {
  const { repository } = await createSavedHarness(oldAppData);

  expect(await repository.getReplacedAt(LAST_RETAINED_TIME)).toBeNull();
  expect(await repository.loadReplacedAppData()).toBeNull();
});

test('keeps the replaced data through a later save and a restart', async () => {
  const { storage, repository } = await createRestoredHarness();

  await repository.saveAppData(editTreatment(newAppData, 0));

  expect(await createHarness(storage.values).repository.loadReplacedAppData()).toEqual(oldAppData);
});

test('reports the time of the restore for 7 days', async () => {
  const { repository } = await createRestoredHarness();

  expect(await repository.getReplacedAt(LAST_RETAINED_TIME)).toBe(REPLACED_AT);
});

test('reads no page to report the time of the restore', async () => {
  const { storage, repository } = await createRestoredHarness();
  const getSpy = jest.spyOn(storage, 'get');

  await repository.getReplacedAt(LAST_RETAINED_TIME);

  expect(getSpy).not.toHaveBeenCalledWith(expect.stringContaining('treatments'));
});

test('removes the replaced data once it is over 7 days old', async () => {
  const { storage, repository } = await createRestoredHarness();

  expect(await repository.getReplacedAt(FIRST_EXPIRED_TIME)).toBeNull();
  expect(listKeys(storage)).toEqual([ROOT_KEY]);
});

test('keeps expired data while the main document is unreadable', async () => {
  const { storage, repository } = await createRestoredHarness();
  storage.values.set(ROOT_KEY, 'corrupt');
  const expectedValues = new Map(storage.values);
  await repository.loadAppData();

  await repository.getReplacedAt(FIRST_EXPIRED_TIME);

  expect(storage.values).toEqual(expectedValues);
});

test('keeps replaced data whose age could not be read', async () => {
  const { storage, repository } = await createRestoredHarness();
  storage.setReadFailure(true);
  await repository.getReplacedAt(LAST_RETAINED_TIME);
  storage.setReadFailure(false);

  expect(await repository.loadReplacedAppData()).toEqual(oldAppData);
});

test('removes the copy that an undo has restored', async () => {
  const { storage, repository } = await createRestoredHarness();

  await undoRestore(repository);

  expect(listKeys(storage).filter((key) => key.includes('replacedAppData'))).toEqual([
    'tedori/replacedAppData/b',
  ]);
});

test('keeps the replaced data when a save follows an undo that reported failure but committed', async () => {
  const { storage, repository, setInterceptor } = await createRestoredHarness();
  setInterceptor(failAfterRootWrite);
  await expect(undoRestore(repository)).rejects.toThrow();
  setInterceptor(null);

  await repository.saveAppData(editTreatment(newAppData, 0));

  expect(await createHarness(storage.values).repository.loadReplacedAppData()).toEqual(oldAppData);
});
