import { buildTaxSummary, TAX_SUMMARY_NOTICE } from '../presenters/tax/taxSummary';
import { renderHeadline, renderLedgerSection } from './pdf/receiptParts';
import { renderDocument } from './pdf/renderDocument';

/** Returns the tax summary of `year` (YYYY), over every workplace, as HTML for an A4 PDF. */
export function buildTaxSummaryHtml(appData, year) {
  const { netIncome, sections } = buildTaxSummary(appData, year);
  const [incomeHtml, expensesHtml, withholdingHtml, monthsHtml] = sections.map(renderLedgerSection);
  // Workplace names need the full width. The other two sections share it, to fit on one page.
  const bodyHtml = `
${renderHeadline(netIncome)}
${incomeHtml}
${withholdingHtml}
<div class="columns">${expensesHtml}${monthsHtml}</div>`;
  return renderDocument({
    periodLabel: year,
    notice: TAX_SUMMARY_NOTICE,
    sheets: [{ title: 'Tax summary', bodyHtml }],
  });
}
