import { sumBy } from '../../utils/arrays';
import { formatYenDigits } from '../../utils/formatYen';
import { renderNumberCell } from './receiptParts';
import { renderText } from './renderText';
import { CONTENT_WIDTH_POINTS } from './stylesheet';

const MAX_FONT_SIZE_POINTS = 10;

// Allows for Android's serif font, which is wider than Times.
const CHARACTER_WIDTH_EM = 0.56;
const CELL_PADDING_EM = 0.7;

function formatValue(value) {
  return value === null ? '–' : formatYenDigits(value);
}

function getMaxLength(texts) {
  return Math.max(...texts.map((text) => text.length));
}

/** Numbers never wrap, and CSS cannot shrink text to fit, so the size follows from their lengths. */
function calculateFontSize(headings, rows) {
  const textRows = rows.map(({ label, values }) => [label, ...values.map(formatValue)]);
  const columns = headings.map((heading, index) => [
    ...heading.split(' '),
    ...textRows.map((texts) => texts[index]),
  ]);
  const widthEm = sumBy(
    columns,
    (texts) => getMaxLength(texts) * CHARACTER_WIDTH_EM + CELL_PADDING_EM,
  );
  return Math.min(MAX_FONT_SIZE_POINTS, CONTENT_WIDTH_POINTS / widthEm);
}

function renderRow({ label, values }) {
  const cells = values.map((value) => renderNumberCell(value, formatValue));
  return `<tr><th scope="row">${renderText(label)}</th>${cells.join('')}</tr>`;
}

/**
 * Returns a table that fits the page's width. A row is `{ label, values }`, where a value is an
 * integer or null; `headings` covers the label column too.
 */
export function renderNumberTable({ headings, rows, totalRow }) {
  const fontSizePoints = calculateFontSize(headings, [...rows, totalRow]);
  const headingCells = headings.map((heading) => `<th scope="col">${renderText(heading)}</th>`);
  return `
<table class="grid" style="font-size: ${fontSizePoints.toFixed(1)}pt">
  <thead><tr>${headingCells.join('')}</tr></thead>
  <tbody>${rows.map(renderRow).join('\n')}</tbody>
  <tfoot class="subtotal">${renderRow(totalRow)}</tfoot>
</table>`;
}
