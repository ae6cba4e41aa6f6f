import { BOOKS_FORMATS, buildBooksFile } from '../../../src/exports/books/booksFile';
import { buildAppData } from '../../builders';
import { readBooksRows, readBooksText } from './readBooksFile';

const DESCRIPTION_COLUMN_INDEXES = { book: 4, freee: 11, moneyForward: 18, yayoi: 16 };

function readDescription(memo, format) {
  const [cells] = readBooksRows(buildAppData({ expenses: [{ memo }] }), format);
  return cells[DESCRIPTION_COLUMN_INDEXES[format]];
}

describe('a day with tax withheld and an expense', () => {
  const appData = buildAppData({
    workplace: { name: '檜', withholdingOn: true },
    treatments: [{ note: 'Private' }],
    expenses: [{ category: 'clothing', amountYen: 2990, payee: 'GU', memo: '制服' }],
  });

  function readLines(format) {
    return readBooksText(appData, format).split('\r\n');
  }

  test('in the book', () => {
    expect(readLines('book')).toEqual([
      '\uFEFF日付,区分,勘定科目,取引先,摘要,収入,経費',
      '2026-10-23,収入,売上高,檜,施術報酬,4490,',
      '2026-10-23,収入,売上高,檜,源泉所得税,510,',
      '2026-10-23,経費,衣装費,GU,制服,,2990',
    ]);
  });

  test('for freee', () => {
    expect(readLines('freee')).toEqual([
      '\uFEFF収支区分,管理番号,発生日,決済期日,取引先コード,取引先,勘定科目,税区分,金額,税計算区分,税額,備考,品目,部門,メモタグ（複数指定可、カンマ区切り）,決済日,決済口座,決済金額',
      '収入,,2026/10/23,,,檜,売上高,課税売上10%,4490,内税,,施術報酬,,,,2026/10/23,現金,4490',
      '収入,,2026/10/23,,,檜,売上高,課税売上10%,510,内税,,源泉所得税,,,,2026/10/23,現金,510',
      '支出,,2026/10/23,,,GU,消耗品費,課対仕入10%,2990,内税,,衣装費 制服,,,,2026/10/23,現金,2990',
    ]);
  });

  test('for Money Forward', () => {
    expect(readLines('moneyForward')).toEqual([
      '\uFEFF取引No,取引日,借方勘定科目,借方補助科目,借方部門,借方取引先,借方税区分,借方インボイス,借方金額(円),借方税額,貸方勘定科目,貸方補助科目,貸方部門,貸方取引先,貸方税区分,貸方インボイス,貸方金額(円),貸方税額,摘要,仕訳メモ,タグ,MF仕訳タイプ,決算整理仕訳,作成日時,作成者,最終更新日時,最終更新者',
      '1,2026/10/23,事業主貸,,,,,,4490,,売上高,,,檜,,,4490,,施術報酬,,,,,,,,',
      '2,2026/10/23,事業主貸,,,,,,510,,売上高,,,檜,,,510,,源泉所得税,,,,,,,,',
      '3,2026/10/23,消耗品費,,,GU,,,2990,,事業主借,,,,,,2990,,衣装費 制服,,,,,,,,',
    ]);
  });

  test('for やよい', () => {
    expect(readLines('yayoi')).toEqual([
      '2000,,,2026/10/23,事業主貸,,,対象外,4490,,売上高,,,対象外,4490,,施術報酬 檜,,,0,,,,,no',
      '2000,,,2026/10/23,事業主貸,,,対象外,510,,売上高,,,対象外,510,,源泉所得税 檜,,,0,,,,,no',
      '2000,,,2026/10/23,消耗品費,,,対象外,2990,,事業主借,,,対象外,2990,,衣装費 GU 制服,,,0,,,,,no',
      '',
    ]);
  });
});

describe.each(BOOKS_FORMATS)('in %s', (format) => {
  test('a year without records has no rows', () => {
    expect(readBooksRows(buildAppData(), format)).toEqual([]);
  });

  test.each(['=1+1', '+81', '-5', '@home', '＝1+1'])('the memo %j stays text', (memo) => {
    expect(readDescription(memo, format)).toBe(`'${memo}`);
  });

  test('a payee that starts like a formula stays text', () => {
    const [cells] = readBooksRows(
      buildAppData({ expenses: [{ payee: '=A1', memo: 'Bus' }] }),
      format,
    );
    expect(cells).toContainEqual(expect.stringMatching(/^'=A1/));
  });
});

test.each([
  ['book', 'Oil, "large"\r\n2 bottles'],
  ['freee', 'Oil, "large" 2 bottles'],
  ['moneyForward', 'Oil, ”large” 2 bottles'],
  ['yayoi', 'Oil, "large" 2 bottles'],
])('%s writes a memo with quotes and a line break as %j', (format, expectedText) => {
  expect(readDescription('Oil, "large"\r\n2 bottles', format)).toBe(expectedText);
});

describe('a Money Forward description', () => {
  test('is cut to 200 characters, counting the formula guard', () => {
    expect(readDescription('='.repeat(200), 'moneyForward')).toBe(`'${'='.repeat(199)}`);
  });

  test('is not cut inside a character', () => {
    expect(readDescription(`${'あ'.repeat(199)}🌿`, 'moneyForward')).toBe('あ'.repeat(199));
  });
});

describe('CP932', () => {
  test.each([
    ['髙橋 山﨑 ① ㈱ ｱﾛﾏ 表示', '髙橋 山﨑 ① ㈱ ｱﾛﾏ 表示'],
    ['新宿\u301c渋谷', '新宿\uff5e渋谷'],
    ['割引\u22125', '割引\uff0d5'],
    ['\u00a5500', '\uffe5500'],
    ['A\u2014B\u00b7C', 'A\u2015B\u30fbC'],
    ['カ\u3099ーゼ \ufa19田', 'ガーゼ \ufa19田'],
    ['オイル🌿', 'オイル?'],
  ])('writes %j as %j', (memo, expectedText) => {
    expect(readDescription(memo, 'yayoi')).toBe(expectedText);
  });

  test('does not turn a leading minus sign into a formula prefix', () => {
    expect(readDescription('\u22121+1', 'yayoi')).toBe("'\uff0d1+1");
  });
});

test('an unknown format is refused', () => {
  expect(() => buildBooksFile(buildAppData(), { year: '2026', format: 'xlsx' })).toThrow(
    'format must be one of book, freee, moneyForward, yayoi, received xlsx',
  );
});
