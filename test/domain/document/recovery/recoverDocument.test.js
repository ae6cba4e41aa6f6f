import * as fc from 'fast-check';

import { parseBackup, serializeBackup } from '../../../../src/domain/document/backup';
import { COLLECTION_NAMES } from '../../../../src/domain/document/collections';
import { migrateAppData } from '../../../../src/domain/document/migrations';
import { recoverDocument } from '../../../../src/domain/document/recovery/recoverDocument';
import { calculateTotals } from '../../../../src/domain/pay/totals';
import { describeDamage } from '../../../../src/presenters/backup/describeDamage';
import { appendRecords, buildAppData, changePaySettings } from '../../../builders';
import datedRatesBackup from '../../../fixtures/backup-dated-rates.json';
import version1Backup from '../../../fixtures/v1-backup.json';

// September pays 50% and a ¥1,000 allowance. From 1 October it is 60% and ¥2,000.
const septemberAppData = buildAppData({
  workplace: { dailyAllowanceYen: 1000 },
  options: [{}],
  treatments: [{ date: '2026-09-10', optionNames: ['Hot stone'] }],
  attendances: [{ date: '2026-09-11' }],
  expenses: [{ date: '2026-09-10' }],
});
const intactAppData = appendRecords(
  changePaySettings(septemberAppData, { rateFreePct: 60, dailyAllowanceYen: 2000 }),
  { treatments: [{ date: '2026-10-10' }] },
);
const [septemberTreatment, octoberTreatment] = intactAppData.treatments;
const INTACT_TAKE_HOME_YEN = 14500;

/** Returns the document with `fields` merged into one record, by default the collection's last. */
function damageRecord(collectionName, fields, id = intactAppData[collectionName].at(-1).id) {
  const records = intactAppData[collectionName].map((record) =>
    record.id === id ? { ...record, ...fields } : record,
  );
  return { content: { ...intactAppData, [collectionName]: records } };
}

function getTakeHome(appData) {
  return calculateTotals(appData, { period: '2026', workplaceId: null }).takeHomeYen;
}

test('returns an intact document unchanged', () => {
  const { appData, damage } = recoverDocument({ content: intactAppData });

  expect({ appData, damage }).toEqual({ appData: intactAppData, damage: null });
  expect(getTakeHome(appData)).toBe(INTACT_TAKE_HOME_YEN);
});

test.each([{ startTime: '25:00' }, { payTermsId: 'unknown' }, { workplaceId: 'unknown' }])(
  'leaves out and counts a treatment with %j',
  (fields) => {
    const { appData, damage } = recoverDocument(damageRecord('treatments', fields));

    expect(appData).toEqual({ ...intactAppData, treatments: [septemberTreatment] });
    expect(damage.lostCounts).toEqual({ treatments: 1 });
  },
);

test('counts a record that is stored twice once, and not as lost', () => {
  const treatments = [...intactAppData.treatments, septemberTreatment];
  const { appData, damage } = recoverDocument({ content: { ...intactAppData, treatments } });

  expect(appData).toEqual(intactAppData);
  expect([damage.duplicateCount, damage.lostCounts]).toEqual([1, {}]);
});

test('keeps the valid records of a collection that has no workplace', () => {
  const goal = { id: 'goal-1', startMonth: '2026-10', takeHomeYen: 300000 };
  const goals = [goal, { ...goal, id: 'goal-2', startMonth: '2026-13' }];

  expect(recoverDocument({ content: { ...intactAppData, goals } }).appData.goals).toEqual([goal]);
});

test.each([
  ['a course from its treatments', 'courses', { priceYen: -1 }, undefined],
  ['an option from its treatments', 'options', { sharePct: 101 }, undefined],
  ['a workplace from its terms', 'workplaces', { rateFreePct: 'sixty' }, undefined],
  [
    'the current terms from the workplace',
    'payTerms',
    { tiers: null },
    octoberTreatment.payTermsId,
  ],
  ['a history entry from its treatments', 'payTermsHistory', { startDate: 'October' }, undefined],
])('rebuilds %s, and changes no figure', (_, collectionName, fields, id) => {
  const { appData, damage } = recoverDocument(damageRecord(collectionName, fields, id));

  expect(getTakeHome(appData)).toBe(INTACT_TAKE_HOME_YEN);
  expect(Object.keys(damage.rebuiltCounts)).toEqual([collectionName]);
});

test('archives a course that is known only from its treatments', () => {
  const { appData } = recoverDocument({ content: { ...intactAppData, courses: [] } });

  expect(appData.courses).toMatchObject([{ name: 'Standard 60', priceYen: 10000, archived: true }]);
});

describe('when earlier terms are lost', () => {
  const salvage = damageRecord('payTerms', { withholdingPct: null }, septemberTreatment.payTermsId);

  test('leaves out the work that they priced, instead of pricing it by other terms', () => {
    const { appData, damage } = recoverDocument(salvage);

    expect(getTakeHome(appData)).toBe(7000);
    expect(damage.lostCounts).toMatchObject({ payTerms: 1, treatments: 1, attendances: 1 });
  });

  test('reports the count and the dates of their treatments', () => {
    expect(recoverDocument(salvage).damage.unpricedTreatments).toEqual({
      count: 1,
      firstDate: '2026-09-10',
      lastDate: '2026-09-10',
    });
  });

  test('takes them from another document', () => {
    expect(getTakeHome(recoverDocument(salvage, [septemberAppData]).appData)).toBe(
      INTACT_TAKE_HOME_YEN,
    );
  });
});

test('takes no dated record from another document, where it may since have been deleted', () => {
  const salvage = { content: { ...intactAppData, expenses: [] }, truncatedNames: ['expenses'] };

  expect(recoverDocument(salvage, [intactAppData]).appData.expenses).toEqual([]);
});

test('activates a workplace when the active one is unknown', () => {
  const meta = { ...intactAppData.meta, activeWorkplaceId: 'unknown' };
  const { appData, damage } = recoverDocument({ content: { ...intactAppData, meta } });

  expect(appData).toEqual(intactAppData);
  expect(damage).not.toBeNull();
});

test('migrates schemaVersion 1 records that have lost their meta', () => {
  const { appData } = recoverDocument({ content: { ...version1Backup, meta: undefined } });

  expect(appData.payTermsHistory).toEqual(migrateAppData(version1Backup).payTermsHistory);
});

test('recovers nothing of a newer schemaVersion', () => {
  const content = { ...intactAppData, meta: { schemaVersion: 999 } };

  expect(recoverDocument({ content }).appData).toBeNull();
});

test.each([
  [1, version1Backup],
  [2, datedRatesBackup],
])(
  'any damaged fields of schemaVersion %d give a valid backup that accounts for each treatment',
  (_, backup) => {
    const mutationArbitrary = fc.record({
      name: fc.constantFrom(...COLLECTION_NAMES.filter((name) => backup[name]?.length > 0)),
      recordIndex: fc.nat(),
      fieldIndex: fc.nat(),
      value: fc.constantFrom(undefined, null, 'unknown', -1, 7, true, [], {}),
    });
    const property = fc.property(fc.array(mutationArbitrary, { minLength: 1 }), (mutations) => {
      const content = JSON.parse(JSON.stringify(backup));
      for (const { name, recordIndex, fieldIndex, value } of mutations) {
        const record = content[name][recordIndex % content[name].length];
        const fieldNames = Object.keys(record);
        record[fieldNames[fieldIndex % fieldNames.length]] = value;
      }
      const { appData, damage } = recoverDocument({ content });
      // The last workplace may be lost together with its terms.
      fc.pre(appData !== null);

      expect(parseBackup(serializeBackup(appData)).treatments).toHaveLength(
        backup.treatments.length - (damage?.lostCounts.treatments ?? 0),
      );
      expect(JSON.stringify(damage && describeDamage({ appData, damage }))).not.toMatch(
        /undefined|NaN/,
      );
    });

    fc.assert(property, { seed: 20261023, numRuns: 150 });
  },
);
