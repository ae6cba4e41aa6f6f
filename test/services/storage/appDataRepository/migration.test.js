import { migrateAppData } from '../../../../src/domain/document/migrations';
import { createRange } from '../../../../src/utils/arrays';
import backup from '../../../fixtures/v1-backup.json';
import { createSavedHarness, loadAfterRestart } from './support';

jest.mock('../../../../src/domain/document/migrations', () => {
  const migrations = jest.requireActual('../../../../src/domain/document/migrations');
  return { ...migrations, migrateAppData: jest.fn(migrations.migrateAppData) };
});

function repeatRecord([record]) {
  return createRange(0, 450).map((index) => ({ ...record, id: `${record.id}-${index}` }));
}

const version1AppData = {
  ...backup,
  treatments: repeatRecord(backup.treatments),
  attendances: repeatRecord(backup.attendances),
};

/** Loads paged schemaVersion 1 data and saves it. Resolves to what a restart then loads. */
async function migrateAndRestart() {
  const { storage, repository } = await createSavedHarness(version1AppData);
  const { appData } = await repository.loadAppData();
  await repository.saveAppData(appData);
  return (await loadAfterRestart(storage)).appData;
}

test('the migration chain reaches the records in pages', async () => {
  const { meta, attendances } = await migrateAndRestart();

  expect(meta.schemaVersion).toBe(2);
  expect(attendances.filter((attendance) => !('payTermsId' in attendance))).toHaveLength(450);
});

test('a migration that changes records in place is saved whole', async () => {
  migrateAppData.mockImplementationOnce((appData) => {
    appData.treatments.forEach((treatment) => Object.assign(treatment, { note: 'migrated' }));
    return { ...appData, meta: { ...appData.meta, schemaVersion: 2 } };
  });

  const { treatments } = await migrateAndRestart();

  expect(treatments.filter(({ note }) => note === 'migrated')).toHaveLength(450);
});
