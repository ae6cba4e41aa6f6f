import { createLargeAppData } from '../../../dev/sampleData/createLargeAppData';
import { parseBackup, serializeBackup } from '../../../src/domain/document/backup';
import { listRecordMonths } from '../../../src/domain/document/datedRecords';
import { listCommissionChanges } from '../../../src/domain/pay/monthCommissions';
import { DEFAULT_NOW } from '../../fakes/createFakeClock';

function createHistory(treatmentCount, seed = 1) {
  return createLargeAppData({ treatmentCount, now: DEFAULT_NOW, seed });
}

const appData = createHistory(1560);

test.each([1, 130, 131, 1560])('has exactly %i treatments', (treatmentCount) => {
  expect(createHistory(treatmentCount).treatments).toHaveLength(treatmentCount);
});

test('spreads 1,560 treatments over the year that ends today', () => {
  const { treatments } = appData;
  expect([treatments[0].date, treatments.at(-1).date]).toEqual(['2025-10-24', '2026-10-23']);
});

test('goes back at most ten years', () => {
  expect(createHistory(17000).treatments[0].date).toMatch(/^2016-10/);
});

test('is a valid backup', () => {
  expect(parseBackup(serializeBackup(appData))).toEqual(appData);
});

test('stores the commissions that the pay rules give', () => {
  const changes = listRecordMonths(appData, 'treatments').flatMap((month) =>
    appData.workplaces.flatMap(({ id }) =>
      listCommissionChanges(appData, { period: month, workplaceId: id }),
    ),
  );
  expect(changes).toEqual([]);
});

test('has new rates at both workplaces in each calendar year', () => {
  expect(appData.payTermsHistory).toHaveLength(4);
});

test('has treatments of a realistic size', () => {
  expect(JSON.stringify(appData.treatments).length / 1560).toBeGreaterThan(580);
});

test('repeats for an equal seed', () => {
  expect(createHistory(130, 7)).toEqual(createHistory(130, 7));
});

test('differs for another seed', () => {
  expect(createHistory(130, 7)).not.toEqual(createHistory(130, 8));
});
