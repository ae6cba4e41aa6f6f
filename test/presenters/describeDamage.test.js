import { COLLECTION_NAMES } from '../../src/domain/document/collections';
import { describeDamage } from '../../src/presenters/describeDamage';
import { RECORD_LABELS } from '../../src/presenters/describeIssue';

function describeWith(fields) {
  const damage = {
    lostCounts: {},
    rebuiltCounts: {},
    duplicateCount: 0,
    estimatedNames: [],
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
  [
    { lostCounts: { treatments: 200 }, estimatedNames: ['treatments'] },
    '1,281 treatments can be recovered. About 200 cannot.',
  ],
])('the message for %j is "%s"', (fields, expectedMessage) => {
  expect(describeWith(fields)).toEqual({ message: expectedMessage, details: [] });
});

test.each([
  [{ lostCounts: { expenses: 1, payouts: 200 } }, 'Cannot be recovered', '1 expense, 200 payouts'],
  [
    { truncatedNames: ['expenses', 'payouts'] },
    'May be missing',
    'An unknown number of expenses, payouts',
  ],
  [
    { rebuiltCounts: { courses: 1 } },
    'Rebuilt from other records',
    '1 course. Check your rates and menu afterwards.',
  ],
  [{ duplicateCount: 1 }, 'Stored twice', '1 record, now counted once'],
])('lists %j under "%s"', (fields, title, caption) => {
  expect(describeWith(fields).details).toEqual([{ title, caption }]);
});
