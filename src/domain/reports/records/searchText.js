const KATAKANA_PATTERN = /[ァ-ヶ]/g;
const KATAKANA_OFFSET = 'ァ'.charCodeAt(0) - 'ぁ'.charCodeAt(0);

// A character with the marks that normalisation joins to it: half-width ｼ and ﾞ become ジ.
const CHARACTER_PATTERN = /.[\p{M}ﾞﾟ]*/gsu;

function toHiragana(katakana) {
  return String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_OFFSET);
}

/** Removes the differences that a search ignores: case, width, and hiragana against katakana. */
export function normalizeSearchText(text) {
  return text.normalize('NFKC').toLowerCase().replace(KATAKANA_PATTERN, toHiragana);
}

export function splitCharacters(text) {
  return text.match(CHARACTER_PATTERN) ?? [];
}

/** Returns true when an occurrence of `word` overlaps `text.slice(startIndex, endIndex)`. */
function hasOverlappingMatch(text, word, { startIndex, endIndex }) {
  const matchIndex = text.indexOf(word, startIndex - word.length + 1);
  return matchIndex !== -1 && matchIndex < endIndex;
}

/**
 * Splits `text` into `{ text, isMatch }` segments at each occurrence of `words`, which are normalised.
 * Normalisation changes lengths, so matches are mapped back one character at a time.
 */
export function splitByMatches(text, words) {
  const normalizedText = normalizeSearchText(text);
  const matchedWords = words.filter((word) => normalizedText.includes(word));
  if (matchedWords.length === 0) return [{ text, isMatch: false }];

  const segments = [];
  let startIndex = 0;
  for (const character of splitCharacters(text)) {
    const range = { startIndex, endIndex: startIndex + normalizeSearchText(character).length };
    const isMatch = matchedWords.some((word) => hasOverlappingMatch(normalizedText, word, range));
    if (segments.at(-1)?.isMatch !== isMatch) segments.push({ text: '', isMatch });
    segments.at(-1).text += character;
    startIndex = range.endIndex;
  }
  return segments;
}
