import Encoding from 'encoding-japanese';

// Phone keyboards type these characters. CP932 lacks them, and has one that looks the same.
const CP932_EQUIVALENTS = {
  '\u00a0': ' ', // NO-BREAK SPACE
  '\u00a5': '￥', // YEN SIGN
  '\u00b7': '・', // MIDDLE DOT
  '\u2013': '―', // EN DASH
  '\u2014': '―', // EM DASH
};
const CP932_EQUIVALENT_PATTERN = new RegExp(`[${Object.keys(CP932_EQUIVALENTS).join('')}]`, 'g');

// Pasted text can hold が as か and a combining mark. Only these are composed, because NFC also
// replaces kanji that CP932 has, such as U+FA19.
const DECOMPOSED_KANA_PATTERN = /.[\u3099\u309a]/g;

export function encodeUtf8(text) {
  return new TextEncoder().encode(text);
}

/** A character that CP932 lacks, such as an emoji, becomes '?'. */
export function encodeCp932(text) {
  const mappedText = text
    .replace(DECOMPOSED_KANA_PATTERN, (match) => match.normalize('NFC'))
    .replace(CP932_EQUIVALENT_PATTERN, (match) => CP932_EQUIVALENTS[match]);
  // The library's 'SJIS' includes the NEC and IBM characters that CP932 adds, such as ① and 髙.
  return new Uint8Array(
    Encoding.convert(mappedText, { from: 'UNICODE', to: 'SJIS', type: 'array' }),
  );
}
