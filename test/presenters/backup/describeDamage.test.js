import { COLLECTION_NAMES } from '../../../src/domain/document/collections';
import { describeDamage } from '../../../src/presenters/backup/describeDamage';
import { RECORD_LABELS } from '../../../src/presenters/backup/describeIssue';

function describeWith(fields) {
  const damage = {
    lostCounts: {},
    rebuiltCounts: {},
    duplicateCount: 0,
    truncatedNames: [],
    ...fields,
  };
  return describeDamage({ appData: { treatments: Array(1281) }, damage });
}

test('every collection has a label', () => {
  expect(Object.keys(RECORD_LABELS).sort()).toEqual([...COLLECTION_NAMES].sort());
});

test.each([
  [{}, '1,281 treatments can be recovered.'],
  [{ lostCounts: { treatments: 2 } }, '1,281 treatments can be recovered. 2 cannot.'],
  [{ lostCounts: { treatments: 200 } }, '1,281 treatments can be recovered. About 200 cannot.'],
])('the message for %j is "%s"', (fields, expectedMessage) => {
  expect(describeWith(fields)).toEqual({ message: expectedMessage, details: [] });
});

test.each([
  [{ lostCounts: { expenses: 1, payouts: 200 } }, 'Cannot be recovered', '1 expense, 200 payouts'],
  [
    { truncatedNames: ['expenses', 'payouts', 'recurrences', 'goals'] },
    'May be missing',
    'An unknown number of expenses, payouts, settings',
  ],
  [
    { rebuiltCounts: { courses: 1 } },
    'Rebuilt from other records',
    '1 course. Check your rates and menu afterwards.',
  ],
  [
    { unpricedTreatments: { count: 130, firstDate: '2026-09-01', lastDate: '2026-09-30' } },
    'Left out because the rates are lost',
    '130 treatments from 1 Sep 2026 to 30 Sep 2026. Other rates would give the wrong pay.',
  ],
  [
    { unpricedTreatments: { count: 1, firstDate: '2026-09-01', lastDate: '2026-09-01' } },
    'Left out because the rates are lost',
    '1 treatment on 1 Sep 2026. Other rates would give the wrong pay.',
  ],
  [{ duplicateCount: 1 }, 'Stored twice', '1 record, now counted once'],
])('lists %j under "%s"', (fields, title, caption) => {
  expect(describeWith(fields).details).toEqual([{ title, caption }]);
});
