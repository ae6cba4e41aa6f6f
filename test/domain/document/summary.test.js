import { createEmptyAppData } from '../../../src/domain/document/appData';
import { findNewerRecords, summarizeAppData } from '../../../src/domain/document/summary';
import basicBackup from '../../fixtures/backup-basic.json';

describe('summarizeAppData', () => {
  test('counts workplaces, treatments and expenses', () => {
    expect(summarizeAppData(basicBackup)).toMatchObject({
      workplaceCount: 2,
      treatmentCount: 30,
      expenseCount: 6,
    });
  });

  test.each(['treatments', 'expenses', 'attendances'])(
    'finds the last date in unsorted %s',
    (collectionName) => {
      const appData = {
        ...basicBackup,
        [collectionName]: [{ date: '2030-05-02' }, { date: '2030-05-01' }],
      };

      expect(summarizeAppData(appData).lastRecordDate).toBe('2030-05-02');
    },
  );

  test('has a null lastRecordDate without records', () => {
    expect(summarizeAppData(createEmptyAppData()).lastRecordDate).toBeNull();
  });

  test('ignores the dates of damaged records', () => {
    const treatments = [{ date: '2026-10-01' }, { date: '2026-13-45' }, { date: 7 }, null];

    expect(summarizeAppData({ treatments }).lastRecordDate).toBe('2026-10-01');
  });
});

describe('findNewerRecords', () => {
  const treatment = { id: 'treatment-1', updatedAt: '2026-10-02T00:00:00.000Z' };
  const editedTreatment = { ...treatment, updatedAt: '2026-10-03T00:00:00.000Z' };

  test('finds a record that the other document lacks', () => {
    expect(findNewerRecords({ treatments: [treatment] }, {})).toEqual({ treatments: [treatment] });
  });

  test('finds a later version of a record', () => {
    expect(
      findNewerRecords({ treatments: [editedTreatment] }, { treatments: [treatment] }),
    ).toEqual({
      treatments: [editedTreatment],
    });
  });

  test('ignores an earlier version of a record', () => {
    expect(
      findNewerRecords({ treatments: [treatment] }, { treatments: [editedTreatment] }),
    ).toEqual({});
  });
});
