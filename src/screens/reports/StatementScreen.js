import PayoutButtons from '../../components/payout/PayoutButtons';
import PayoutNotice from '../../components/payout/PayoutNotice';
import ReceiptLayout from '../../components/receipt/ReceiptLayout';
import { buildStatementHtml } from '../../exports/statementHtml';
import { useAppData } from '../../hooks/useAppStore';
import { buildStatement } from '../../presenters/statement';
import { formatMonthWithYear } from '../../utils/formatDate';

/** Takes `{ workplaceId, period }` for a month. */
export default function StatementScreen({ route: { params: scope } }) {
  const appData = useAppData();
  const { workplaceName, totals, payoutCheck, sections } = buildStatement(appData, scope);
  return (
    <ReceiptLayout
      title="Pay statement"
      subtitle={formatMonthWithYear(scope.period)}
      headline={{ label: `Due from ${workplaceName}`, amountYen: totals.expectedPayoutYen }}
      notice={payoutCheck && <PayoutNotice payoutCheck={payoutCheck} />}
      sections={sections}
      pdfFile={{
        fileName: `tedori-statement-${scope.period}.pdf`,
        createHtml: () => buildStatementHtml(appData, scope),
      }}
    >
      <PayoutButtons scope={scope} />
    </ReceiptLayout>
  );
}
