import {
  createSearchIndexBuilder,
  parseQuery,
  searchRecords,
} from '../../../../src/domain/reports/records/recordSearch';
import { getEntrySearchText } from '../../../../src/presenters/records/recordRows';
import { appendRecords, buildAppData, changePaySettings } from '../../../builders';

// Each record has its own day of the month, which identifies it in a result.
const APP_DATA = buildAppData({
  courses: [{}, { name: 'アロマ 90', minutes: 90, priceYen: 12000 }],
  options: [{}],
  treatments: [
    { date: '2026-10-01', note: '肩こり、強め (右)' },
    { date: '2026-10-02', courseName: 'アロマ 90', note: '肩コリと腰' },
    { date: '2026-10-03', optionNames: ['Hot stone'] },
  ],
  expenses: [
    { date: '2026-09-04', category: 'training', amountYen: 8800, memo: '肩こりケア講習' },
    { date: '2026-08-05', amountYen: 18800, payee: 'ﾀｸｼｰのﾐﾄﾞﾘ' },
    { date: '2026-08-06', category: 'communication', amountYen: 8000, businessUsePct: 40 },
  ],
  payItems: [{ date: '2026-07-07', amountYen: 88000, memo: '皆勤手当' }],
});

const buildSearchIndex = createSearchIndexBuilder(getEntrySearchText);

function runSearch(query, options) {
  return searchRecords(buildSearchIndex(APP_DATA, {}), parseQuery(query, options));
}

function listMatchedDays(query, options) {
  const { months } = runSearch(query, options);
  return months.flatMap(({ entries }) => entries.map((entry) => entry.dayOfMonth));
}

describe('index', () => {
  test.each([
    ['2026', ['2026-10', '2026-09', '2026-08', '2026-07']],
    ['2026-08', ['2026-08']],
    ['2025', []],
  ])('selects the period %s', (period, expectedMonths) => {
    const searchIndex = buildSearchIndex(APP_DATA, { period });

    expect(searchIndex.map(({ month }) => month)).toEqual(expectedMonths);
  });

  test('rebuilds only the month of an edit', () => {
    const filter = {};
    const previousIndex = buildSearchIndex(APP_DATA, filter);
    const editedAppData = appendRecords(APP_DATA, { treatments: [{ date: '2026-09-10' }] });

    const rebuiltMonths = buildSearchIndex(editedAppData, filter).filter(
      ({ entries }, index) => entries !== previousIndex[index].entries,
    );

    expect(rebuiltMonths).toMatchObject([{ month: '2026-09' }]);
  });

  test('follows a day rule that changes no record', () => {
    const filter = { kind: 'income' };
    const appData = buildAppData({ attendances: [{}] });
    buildSearchIndex(appData, filter);

    const searchIndex = buildSearchIndex(
      changePaySettings(appData, { dailyAllowanceYen: 500 }),
      filter,
    );

    expect(searchIndex).toMatchObject([{ entries: [{ amountYen: 500 }] }]);
  });
});

describe('text', () => {
  test.each([
    ['a note', '強め', [1]],
    ['a course', 'あろま', [2]],
    ['an option', 'STONE', [3]],
    ['the memo of an expense', '講習', [4]],
    ['a payee', 'みどり', [5]],
    ['a category', 'phone', [6]],
    ['the memo of a pay item', '皆勤', [7]],
  ])('matches %s', (_, query, expectedDays) => {
    expect(listMatchedDays(query)).toEqual(expectedDays);
  });

  test('matches everything with a blank query', () => {
    expect(listMatchedDays(' \u3000')).toEqual([3, 2, 1, 4, 6, 5, 7]);
  });

  test('requires every word, in any field and order', () => {
    expect(listMatchedDays('肩こり\u3000standard')).toEqual([1]);
  });

  test('does not match one word across two fields', () => {
    expect(listMatchedDays('60肩')).toEqual([]);
  });

  test('treats regular expression syntax as text', () => {
    expect(listMatchedDays('(')).toEqual([1]);
  });
});

describe('amounts', () => {
  test.each([
    '8800',
    '8,800',
    '¥8800',
    '８８００円',
    '￥８，８００',
    '-8800',
    '−¥8,800',
    '¥ 8800',
    '8800 円',
  ])('matches exactly ¥8,800 with %s', (query) => {
    expect(listMatchedDays(query)).toEqual([4]);
  });

  test.each([
    ['the commission of a treatment', '5500', [3]],
    ['the sales of a treatment', '11000', [3]],
    ['the part of an expense used for work', '3200', [6]],
    ['the whole price of an expense', '8000', [6]],
  ])('matches %s', (_, query, expectedDays) => {
    expect(listMatchedDays(query)).toEqual(expectedDays);
  });

  test.each([
    ['88', [4, 7]],
    ['¥8,80', [4, 7]],
    ['講習 8', [4]],
  ])('matches leading digits with %s, which matches nothing in full', (query, expectedDays) => {
    expect(listMatchedDays(query)).toEqual(expectedDays);
  });

  test('also matches a number as text', () => {
    expect(listMatchedDays('60')).toEqual([3, 1]);
  });

  test('ignores a yen sign that has no digits yet', () => {
    expect(listMatchedDays('講習 ¥')).toEqual([4]);
  });

  test.each(['8800', '88'])('matches no amount with %s and areAmountsHidden', (query) => {
    expect(listMatchedDays(query, { areAmountsHidden: true })).toEqual([]);
  });
});

describe('result', () => {
  test('omits a month without a match', () => {
    expect(runSearch('肩こり').months.map(({ month }) => month)).toEqual(['2026-10', '2026-09']);
  });

  test('totals the matches by type', () => {
    expect(runSearch('肩こり').totals).toEqual([
      { type: 'treatment', count: 2, amountYen: 11000 },
      { type: 'expense', count: 1, amountYen: -8800 },
    ]);
  });
});
