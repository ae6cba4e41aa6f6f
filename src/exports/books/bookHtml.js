import { getMonth } from '../../domain/dates';
import { calculateTaxFigures } from '../../domain/reports/tax/taxFigures';
import { EXPENSE_CATEGORY_DETAILS } from '../../presenters/expenseCategories';
import { listBookLines } from '../../presenters/tax/bookLines';
import { groupBy } from '../../utils/arrays';
import { formatYenDigits } from '../../utils/formatYen';
import { renderDocument } from '../pdf/renderDocument';
import { renderNumberTable } from '../pdf/renderNumberTable';
import { renderText } from '../pdf/renderText';
import { BOOK_COLUMNS, createBookRow } from './bookCsv';

const NOTICE =
  '金額の単位は円です。源泉徴収された収入は、差引後の額と源泉所得税に分けて記載しています。本人の記録をもとに Tedori で作成しました。';
const WITHHOLDING_LABEL = 'うち源泉所得税';

/** '2026-01' → '1月'. */
function formatMonth(month) {
  return `${Number(month.slice(-2))}月`;
}

function renderMonthTotals(figures) {
  const listValues = ({ incomeYen, withholdingYen, accountsYen, netIncomeYen }) => [
    incomeYen,
    withholdingYen,
    accountsYen,
    netIncomeYen,
  ];
  return renderNumberTable({
    headings: ['月', '収入', WITHHOLDING_LABEL, '経費', '差引金額'],
    rows: figures.months.map((month) => ({
      label: formatMonth(month.period),
      values: listValues(month),
    })),
    totalRow: { label: '合計', values: listValues(figures) },
  });
}

function renderAccountTotals({ accounts, accountsYen }) {
  return renderNumberTable({
    headings: ['勘定科目', '経費'],
    rows: accounts.map(({ category, amountYen }) => ({
      label: EXPENSE_CATEGORY_DETAILS[category].account,
      values: [amountYen],
    })),
    totalRow: { label: '合計', values: [accountsYen] },
  });
}

function createYearSheet(figures) {
  const bodyHtml = `${renderMonthTotals(figures)}<section>${renderAccountTotals(figures)}</section>`;
  return { title: '収支帳簿', bodyHtml };
}

function renderCell(value) {
  return `<td>${typeof value === 'number' ? formatYenDigits(value) : renderText(value ?? '')}</td>`;
}

/** Each of `rows` is keyed by BOOK_COLUMNS. */
function renderRows(rows) {
  return rows
    .map((row) => `<tr>${BOOK_COLUMNS.map((column) => renderCell(row[column])).join('')}</tr>`)
    .join('\n');
}

function createMonthSheet({ period, incomeYen, withholdingYen, accountsYen }, lines) {
  const title = formatMonth(period);
  const totalRows = [
    { 摘要: `${title} 合計`, 収入: incomeYen, 経費: accountsYen },
    { 摘要: WITHHOLDING_LABEL, 収入: withholdingYen },
  ];
  const bodyHtml = `
<table class="book">
  <thead><tr>${BOOK_COLUMNS.map((column) => `<th scope="col">${column}</th>`).join('')}</tr></thead>
  <tbody>${renderRows(lines.map(createBookRow))}</tbody>
  <tfoot>${renderRows(totalRows)}</tfoot>
</table>`;
  return { title, bodyHtml };
}

/** Returns the book of `year` as HTML for an A4 PDF: the year's totals, then each month with entries. */
export function buildBookHtml(appData, year) {
  const figures = calculateTaxFigures(appData, year);
  const lines = listBookLines(appData, { year, format: 'book' });
  const linesByMonth = groupBy(lines, (line) => getMonth(line.date));
  const monthSheets = figures.months
    .filter((month) => linesByMonth.has(month.period))
    .map((month) => createMonthSheet(month, linesByMonth.get(month.period)));
  return renderDocument({
    language: 'ja',
    periodLabel: `${year}年分`,
    notice: NOTICE,
    sheets: [createYearSheet(figures), ...monthSheets],
  });
}
