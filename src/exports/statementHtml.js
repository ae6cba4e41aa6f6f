import { buildStatementDays } from '../domain/reports/payout/statementDays';
import { describePayoutCheck } from '../presenters/payout/formatPayout';
import { buildStatement } from '../presenters/payout/statement';
import { buildDayTable, buildPayoutTable } from '../presenters/payout/statementTables';
import { formatMonthWithYear } from '../utils/formatDate';
import { formatYen } from '../utils/formatYen';
import { renderCaption, renderHeadline, renderLedgerSection, renderNote } from './pdf/receiptParts';
import { renderDocument } from './pdf/renderDocument';
import { renderNumberTable } from './pdf/renderNumberTable';

const NOTICE = 'Made with Tedori from the therapist’s own records. It is not issued by the salon.';

function createSummarySheet({ workplaceName, payPeriodText, totals, payoutCheck, sections }) {
  const description = payoutCheck && describePayoutCheck(payoutCheck, formatYen);
  const headlineHtml = renderHeadline({
    label: `Due from ${workplaceName}`,
    amountYen: totals.expectedPayoutYen,
    note: payPeriodText,
    badge: description && { text: description.text, isWarning: description.status !== 'match' },
  });
  const bodyHtml = headlineHtml + sections.map(renderLedgerSection).join('');
  return { title: 'Pay statement', bodyHtml };
}

function createTableSheet(title, { workplaceName }, table) {
  const bodyHtml = renderCaption(workplaceName) + renderNumberTable(table) + renderNote(table.note);
  return { title, bodyHtml };
}

/**
 * Returns the pay statement of one workplace and month as HTML for an A4 PDF. It is made for the
 * salon, so it has no note, memo or expense.
 */
export function buildStatementHtml(appData, { period, workplaceId }) {
  const statement = buildStatement(appData, { period, workplaceId });
  const statementDays = buildStatementDays(appData, { period, workplaceId });
  const sheets = [createSummarySheet(statement)];
  if (statementDays.days.length > 0) {
    sheets.push(createTableSheet('By day', statement, buildDayTable(statement, statementDays)));
  }
  if (statement.payoutCheck?.dayChecks.length > 0) {
    sheets.push(createTableSheet('Payouts', statement, buildPayoutTable(statement)));
  }
  return renderDocument({ periodLabel: formatMonthWithYear(period), notice: NOTICE, sheets });
}
