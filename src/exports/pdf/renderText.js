import escapeHtml from 'escape-html';

const KANA_OR_KANJI_PATTERN = /[\u3040-\u9fff]/;

/** Escapes `text`. Japanese is marked as such, or an English page may get Chinese forms of kanji. */
export function renderText(text) {
  const html = escapeHtml(text);
  return KANA_OR_KANJI_PATTERN.test(text) ? `<span lang="ja">${html}</span>` : html;
}
