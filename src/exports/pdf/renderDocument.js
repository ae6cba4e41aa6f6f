import escapeHtml from 'escape-html';

import { renderText } from './renderText';
import { STYLESHEET } from './stylesheet';

function renderSheet({ title, bodyHtml }, { periodLabel, notice }) {
  return `
<article class="sheet">
  <header><h1>${renderText(title)}</h1><p>${renderText(periodLabel)}</p></header>
  ${bodyHtml}
  <footer>${renderText(notice)}</footer>
</article>`;
}

/**
 * Returns a self-contained A4 document. Each of `sheets` is `{ title, bodyHtml }`, ends with `notice`,
 * and moves to a new page when it does not fit on the current one.
 */
export function renderDocument({ language = 'en', periodLabel, notice, sheets }) {
  return `<!DOCTYPE html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(`${sheets[0].title}, ${periodLabel}`)}</title>
<style>${STYLESHEET}</style>
</head>
<body>${sheets.map((sheet) => renderSheet(sheet, { periodLabel, notice })).join('')}
</body>
</html>`;
}
