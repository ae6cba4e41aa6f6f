import {
  normalizeSearchText,
  splitByMatches,
} from '../../../../src/domain/reports/records/searchText';

/** Returns `text` with each match in brackets. */
function markMatches(text, ...words) {
  return splitByMatches(text, words)
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

describe('normalizeSearchText', () => {
  test.each([
    ['upper case', 'Taxi', 'taxi'],
    ['full-width letters and digits', 'ＯＩＬ５００', 'oil500'],
    ['katakana', 'タオル', 'たおる'],
    ['half-width katakana with dakuten', 'ﾏｯｻｰｼﾞ', 'まっさーじ'],
    ['half-width katakana with handakuten', 'ﾘﾝﾊﾟ', 'りんぱ'],
    ['a combining dakuten', 'シ\u3099ェル', 'じぇる'],
    ['ヴ', 'ヴェーダ', 'ゔぇーだ'],
  ])('normalises %s', (_, text, expected) => {
    expect(normalizeSearchText(text)).toBe(expected);
  });
});

describe('splitByMatches', () => {
  test('returns one segment when no word matches', () => {
    expect(splitByMatches('Taxi home', ['oil'])).toEqual([{ text: 'Taxi home', isMatch: false }]);
  });

  test('marks every occurrence of every word', () => {
    expect(markMatches('Oil, towel, oil', 'oil', 'towel')).toBe('[Oil], [towel], [oil]');
  });

  test('merges overlapping matches', () => {
    expect(markMatches('Standard', 'stan', 'and')).toBe('[Stand]ard');
  });

  test('includes a half-width dakuten in its character', () => {
    expect(markMatches('ﾏｯｻｰｼﾞｵｲﾙ', 'じ')).toBe('ﾏｯｻｰ[ｼﾞ]ｵｲﾙ');
  });

  test.each([
    ['shortens', 'ｼﾞｪﾙﾊﾟｯｸ 2点', 'ｼﾞｪﾙﾊﾟｯｸ [2]点'],
    ['lengthens', '㈱みどり 2点', '㈱みどり [2]点'],
  ])('finds a match after text that normalisation %s', (_, text, expected) => {
    expect(markMatches(text, '2')).toBe(expected);
  });

  test('finds a match after a surrogate pair', () => {
    expect(markMatches('𠮷田さん', '田')).toBe('𠮷[田]さん');
  });
});
