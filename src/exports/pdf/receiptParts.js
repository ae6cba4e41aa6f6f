import { formatYen } from '../../utils/formatYen';
import { renderText } from './renderText';

export function renderNote(note) {
  return `<p class="note">${renderText(note)}</p>`;
}

export function renderCaption(caption) {
  return `<p class="caption">${renderText(caption)}</p>`;
}

/** Returns a table cell. A negative `value` has the colour of a deduction. */
export function renderNumberCell(value, formatValue) {
  return `<td${value < 0 ? ' class="negative"' : ''}>${formatValue(value)}</td>`;
}

function renderBadge({ text, isWarning }) {
  return `<p class="badge${isWarning ? ' warning' : ''}">${renderText(text)}</p>`;
}

/** Returns the card with a document's main amount. `note` and `badge`, `{ text, isWarning }`, are optional. */
export function renderHeadline({ label, amountYen, note, badge }) {
  return `
<div class="headline">
  ${renderCaption(label)}
  <p class="amount">${formatYen(amountYen)}</p>
  ${badge ? renderBadge(badge) : ''}
  ${note ? renderNote(note) : ''}
</div>`;
}

function renderLedgerLine({ label, detail, amountYen, role }) {
  const detailHtml = detail ? ` <span class="detail">${renderText(detail)}</span>` : '';
  return `
<tr class="${role}">
  <th scope="row">${renderText(label)}${detailHtml}</th>
  ${renderNumberCell(amountYen, formatYen)}
</tr>`;
}

/** Returns a titled list of the ledger lines that src/presenters/ledger.js describes. */
export function renderLedgerSection({ title, lines, note }) {
  return `
<section>
  <h2>${renderText(title)}</h2>
  <table class="ledger">${lines.map(renderLedgerLine).join('')}</table>
  ${note ? renderNote(note) : ''}
</section>`;
}
