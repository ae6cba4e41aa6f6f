import { offsetPeriod } from '../../../../src/domain/dates';
import { parseBackup, serializeBackup } from '../../../../src/domain/document/backup';
import { createRange } from '../../../../src/utils/arrays';
import {
  buildAppData,
  createSavedHarness,
  FIRST_PAGE_KEY,
  restoreAppData,
  ROOT_KEY,
  truncateValue,
} from './support';

const storedAppData = buildAppData(1481);

async function recoverAfter(damageStorage, appData = storedAppData) {
  const { storage, repository } = await createSavedHarness(appData);
  damageStorage(storage);
  return repository.recoverAppData();
}

function removePages10To19({ values }) {
  createRange(10, 10).forEach((pageIndex) =>
    values.delete(`${ROOT_KEY}/treatments/${pageIndex}/a`),
  );
}

test('a page that is cut by 20 characters costs one treatment', async () => {
  const { appData, damage } = await recoverAfter((storage) =>
    truncateValue(storage, FIRST_PAGE_KEY, 20),
  );

  expect(appData).toMatchObject({
    ...storedAppData,
    treatments: storedAppData.treatments.toSpliced(199, 1),
  });
  expect(damage.lostCounts).toEqual({ treatments: 1 });
});

test('a missing page costs its 200 treatments', async () => {
  const { appData, damage } = await recoverAfter(({ values }) => values.delete(FIRST_PAGE_KEY));

  expect(appData.treatments).toHaveLength(1281);
  expect(damage.lostCounts).toEqual({ treatments: 200 });
});

test('a missing page of payouts costs no treatment', async () => {
  const payouts = createRange(0, 201).map((index) => ({
    id: `payout-${index}`,
    workplaceId: storedAppData.meta.activeWorkplaceId,
    period: offsetPeriod('2025-01-01', index),
    receivedYen: 1000,
  }));

  const { appData, damage } = await recoverAfter(
    ({ values }) => values.delete(`${ROOT_KEY}/payouts/0/a`),
    { ...storedAppData, payouts },
  );

  expect(appData.treatments).toHaveLength(1481);
  expect(damage.lostCounts).toEqual({ payouts: 200 });
});

test('the pages beyond a gap of ten are recovered', async () => {
  const { appData } = await recoverAfter(removePages10To19, buildAppData(15000));

  expect(appData.treatments).toHaveLength(13000);
});

test('the pages beyond a gap of ten are found without pageSlots', async () => {
  const { appData } = await recoverAfter((storage) => {
    removePages10To19(storage);
    truncateValue(storage, ROOT_KEY, 20);
  }, buildAppData(5000));

  expect(appData.treatments).toHaveLength(3000);
});

test('a root that is cut within its treatments says that more may be missing', async () => {
  const { appData, damage } = await recoverAfter(({ values }) =>
    values.set(ROOT_KEY, values.get(ROOT_KEY).split('treatment-1480')[0]),
  );

  expect(appData.treatments).toHaveLength(1480);
  expect(damage.truncatedNames).toContain('treatments');
});

test('without a root, no rate is invented for the pages', async () => {
  const { appData, damage } = await recoverAfter(({ values }) => values.delete(ROOT_KEY));

  expect(appData).toBeNull();
  expect(damage.lostCounts).toEqual({ treatments: 1400 });
});

test('without a root, an earlier copy supplies the rates for the pages', async () => {
  const { storage, repository } = await createSavedHarness(buildAppData(1, 'old'));
  await restoreAppData(repository, storedAppData, buildAppData(1, 'old'));
  storage.values.delete(ROOT_KEY);

  expect((await repository.recoverAppData()).appData).toMatchObject({
    payTerms: storedAppData.payTerms,
    treatments: storedAppData.treatments.slice(0, 1400),
  });
});

test('wherever the root is cut, the result is null or a valid backup', async () => {
  const { storage, repository } = await createSavedHarness(buildAppData(210));
  while (storage.values.get(ROOT_KEY) !== '') {
    truncateValue(storage, ROOT_KEY, 397);
    const { appData } = await repository.recoverAppData();

    expect(() => appData && parseBackup(serializeBackup(appData))).not.toThrow();
  }
});

test('writes nothing', async () => {
  const { storage, repository } = await createSavedHarness(storedAppData);
  storage.values.delete(FIRST_PAGE_KEY);
  const expectedValues = new Map(storage.values);

  await repository.recoverAppData();

  expect(storage.values).toEqual(expectedValues);
});
