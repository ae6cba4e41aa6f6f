import { lightColors as colors } from '../../theme/colors';

export const A4_SIZE_POINTS = { width: 595, height: 842 };
export const PAGE_MARGIN_POINTS = 40;
const SHEET_PADDING_POINTS = 22;

export const CONTENT_WIDTH_POINTS =
  A4_SIZE_POINTS.width - 2 * (PAGE_MARGIN_POINTS + SHEET_PADDING_POINTS);

// Only system fonts are named: the print web view cannot load the app's bundled ones.
export const STYLESHEET = `
@page { size: A4; margin: ${PAGE_MARGIN_POINTS}pt; }
@media screen { body { max-width: ${A4_SIZE_POINTS.width}pt; margin: 0 auto; padding: 12pt; } }
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  color: ${colors.text};
  font: 11pt/1.25 'Times New Roman', 'Hiragino Mincho ProN', 'Noto Serif CJK JP', serif;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
  -webkit-text-size-adjust: 100%;
}
h1 { font-size: 20pt; }
h2, .caption { font-size: 9.5pt; font-weight: normal; letter-spacing: 0.1em; text-transform: uppercase; }
h2 { padding-bottom: 4pt; border-bottom: 1pt solid ${colors.gold}; color: ${colors.warning}; }
header { display: flex; align-items: baseline; justify-content: space-between; margin-bottom: 10pt; }
header p { color: ${colors.warning}; font-size: 14pt; }
section { margin-top: 14pt; }
footer { margin-top: 14pt; color: ${colors.muted}; font-size: 9pt; text-align: center; text-wrap: balance; }
table { width: 100%; border-collapse: collapse; }
tr { border-bottom: 0.5pt solid ${colors.statementRule}; }
th, td { padding: 2.25pt 0; font-weight: inherit; vertical-align: baseline; }
th { text-align: left; }
td { padding-left: 12pt; text-align: right; white-space: nowrap; }
.sheet, section, tr { break-inside: avoid; }
footer { break-before: avoid; }
.sheet {
  padding: 18pt ${SHEET_PADDING_POINTS}pt;
  border-top: 3pt solid ${colors.gold};
  border-bottom: 1pt solid ${colors.gold};
  background: ${colors.statementPage};
  -webkit-box-decoration-break: clone;
  box-decoration-break: clone;
}
.sheet + .sheet { margin-top: 16pt; }
.headline {
  padding: 10pt 14pt;
  border: 0.75pt solid ${colors.statementRule};
  border-radius: 10pt;
  background: ${colors.surface};
  text-align: center;
}
.headline .amount { color: ${colors.accent}; font-size: 32pt; }
.badge { display: inline-block; padding: 2pt 10pt; border-radius: 10pt; font-weight: bold; color: ${colors.accent}; }
.badge.warning { background: ${colors.warningFill}; color: ${colors.warning}; }
.caption, .detail, .note { color: ${colors.muted}; }
.detail { margin-left: 4pt; font-size: 9.5pt; }
.note { margin-top: 6pt; font-size: 9pt; }
.ledger th, .caption { overflow-wrap: anywhere; }
.negative { color: ${colors.warning}; }
.part { color: ${colors.muted}; }
.part th { padding-left: 12pt; }
.subtotal { font-weight: bold; }
.columns { display: flex; justify-content: space-between; break-inside: avoid; }
.columns section { width: 47.5%; }
.grid { margin-top: 4pt; }
.grid th, .grid td { padding: 2pt 0 2pt 0.7em; text-align: right; }
.grid th:first-child { padding-left: 0; text-align: left; white-space: nowrap; }
.grid thead tr, .grid tbody tr:last-child { border-bottom: 1pt solid ${colors.gold}; }
.grid thead th { color: ${colors.warning}; vertical-align: bottom; }
.grid tfoot, .book tfoot { display: table-row-group; }
.book { table-layout: fixed; font-size: 8pt; }
.book th, .book td { padding: 1.5pt 5pt 1.5pt 0; text-align: left; white-space: normal; overflow-wrap: anywhere; }
.book td:first-child { white-space: nowrap; }
.book th { color: ${colors.warning}; }
.book th:nth-child(1), .book th:nth-child(3) { width: 50pt; }
.book th:nth-child(2) { width: 26pt; }
.book th:nth-child(4) { width: 92pt; }
.book tr > :nth-last-child(-n + 2) { width: 52pt; padding-right: 0; text-align: right; }
.book thead tr, .book tbody tr:last-child { border-bottom: 1pt solid ${colors.gold}; }
.book tfoot { break-before: avoid; break-inside: avoid; }
.book tfoot tr:first-child { font-weight: bold; }
`;
