import Papa from 'papaparse';

// Spreadsheets run a cell that starts with one of these. Japanese Excel takes the full-width forms
// too, and CP932 turns U+2212 into one. Papa's default pattern misses a cell with a line break.
const FORMULA_PREFIX_PATTERN = /^[=+\-@\t\r＝＋－＠\u2212]/;

/** Returns `text` as the CSV functions write it, for a cell whose final length matters. */
export function escapeFormula(text) {
  return FORMULA_PREFIX_PATTERN.test(text) ? `'${text}` : text;
}

/** Returns a BOM, a header and `rows`, joined by CRLF. A row is keyed by `columns`, and may omit any. */
export function formatCsv(columns, rows) {
  const text = Papa.unparse(
    { fields: columns, data: rows },
    { escapeFormulae: FORMULA_PREFIX_PATTERN },
  );
  return Papa.BYTE_ORDER_MARK + text;
}

/** Returns one `row`, as for formatCsv, as a line that ends in CRLF. */
export function formatCsvLine(columns, row) {
  const options = { columns, header: false, escapeFormulae: FORMULA_PREFIX_PATTERN };
  return `${Papa.unparse([row], options)}\r\n`;
}
