import {
  changeRecords,
  listRecordMonths,
  selectRecords,
  sortByCreation,
} from '../../../src/domain/document/datedRecords';

const october = { id: 'october', workplaceId: 'first', date: '2026-10-01' };
const september = { id: 'september', workplaceId: 'first', date: '2026-09-30' };
const otherWorkplace = { id: 'other', workplaceId: 'second', date: '2026-10-02' };
const appData = { expenses: Object.freeze([october, september, otherWorkplace]) };

describe('selectRecords', () => {
  test.each([
    ['2026', 'first', [september, october]],
    ['2026-10', 'first', [october]],
    ['2026-10', null, [october, otherWorkplace]],
    ['2026-10-02', null, [otherWorkplace]],
    ['2025', null, []],
  ])('selects %s at workplace %s', (period, workplaceId, expectedRecords) => {
    expect(selectRecords(appData, 'expenses', { period, workplaceId })).toEqual(expectedRecords);
  });

  test('treats an absent collection as empty', () => {
    expect(selectRecords(appData, 'payouts', { period: '2026', workplaceId: null })).toEqual([]);
  });
});

describe('listRecordMonths', () => {
  test('lists each month once, oldest first', () => {
    expect(listRecordMonths(appData, 'expenses')).toEqual(['2026-09', '2026-10']);
  });

  test('omits a month whose last record was deleted', () => {
    const nextAppData = changeRecords(appData, 'expenses', [{ before: september }]);
    expect(listRecordMonths(nextAppData, 'expenses')).toEqual(['2026-10']);
  });
});

describe('changeRecords', () => {
  test('moves only the last record to fill the gap of a deletion', () => {
    const { expenses } = changeRecords(appData, 'expenses', [{ before: october }]);
    expect(expenses).toEqual([otherWorkplace, september]);
  });

  test('creates an absent collection', () => {
    expect(changeRecords(appData, 'attendances', [{ after: october }]).attendances).toEqual([
      october,
    ]);
  });

  test('leaves the previous document readable, for undo', () => {
    changeRecords(appData, 'expenses', [{ before: september }]);
    expect(selectRecords(appData, 'expenses', { period: '2026-09', workplaceId: null })).toEqual([
      september,
    ]);
  });

  test('returns the same document when there is no change', () => {
    expect(changeRecords(appData, 'expenses', [])).toBe(appData);
  });

  test('throws when before is not in the collection', () => {
    expect(() => changeRecords(appData, 'expenses', [{ before: { ...october } }])).toThrow(
      RangeError,
    );
  });
});

test('sortByCreation orders by createdAt, then by id', () => {
  const treatments = [
    { id: 'b', createdAt: '2026-10-02T00:00:00.000Z' },
    { id: 'a', createdAt: '2026-10-02T00:00:00.000Z' },
    { id: 'c', createdAt: '2026-10-01T00:00:00.000Z' },
  ];
  expect(sortByCreation(treatments).map(({ id }) => id)).toEqual(['c', 'a', 'b']);
});
