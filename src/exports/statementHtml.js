import { buildStatementDays } from '../domain/reports/statementDays';
import { describePayoutCheck } from '../presenters/formatPayout';
import { buildStatement } from '../presenters/statement';
import { formatMonthWithYear } from '../utils/formatDate';
import { formatYen } from '../utils/formatYen';
import { renderCaption, renderHeadline, renderLedgerSection } from './pdf/receiptParts';
import { renderDayTable } from './pdf/renderDayTable';
import { renderDocument } from './pdf/renderDocument';

const NOTICE = 'Made with Tedori from the therapist’s own records. It is not issued by the salon.';

function createSummarySheet({ workplaceName, totals, payoutCheck, sections }) {
  const description = payoutCheck && describePayoutCheck(payoutCheck, formatYen);
  const headlineHtml = renderHeadline({
    label: `Due from ${workplaceName}`,
    amountYen: totals.expectedPayoutYen,
    badge: description && { text: description.text, isWarning: description.status !== 'match' },
  });
  const bodyHtml = headlineHtml + sections.map(renderLedgerSection).join('');
  return { title: 'Pay statement', bodyHtml };
}

function createDaySheet(statement, statementDays) {
  const tableHtml = renderDayTable(statement, statementDays);
  return { title: 'By day', bodyHtml: renderCaption(statement.workplaceName) + tableHtml };
}

/** Returns the pay statement of one workplace and month as HTML for an A4 PDF. */
export function buildStatementHtml(appData, { period, workplaceId }) {
  const statement = buildStatement(appData, { period, workplaceId });
  const statementDays = buildStatementDays(appData, { period, workplaceId });
  const sheets = [createSummarySheet(statement)];
  if (statementDays.days.length > 0) sheets.push(createDaySheet(statement, statementDays));
  return renderDocument({ periodLabel: formatMonthWithYear(period), notice: NOTICE, sheets });
}
