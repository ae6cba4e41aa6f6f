import Caption from '../../components/common/Caption';
import PayoutButtons from '../../components/payout/PayoutButtons';
import PayoutNotice from '../../components/payout/PayoutNotice';
import StatementPayItems from '../../components/payout/StatementPayItems';
import ReceiptLayout from '../../components/receipt/ReceiptLayout';
import { isPayoutPeriod } from '../../domain/pay/payPeriods';
import { buildFileName } from '../../exports/fileName';
import { buildStatementHtml } from '../../exports/statementHtml';
import { useAppData } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { buildStatement } from '../../presenters/payout/statement';
import { formatMonthWithYear } from '../../utils/formatDate';

/** Takes `{ workplaceId, period }` for a month. */
export default function StatementScreen({ route: { params: scope } }) {
  const { tw } = useTheme();
  const appData = useAppData();
  const statement = buildStatement(appData, scope);
  const { workplaceName, payPeriodText, totals, payoutCheck } = statement;

  const notice = (
    <>
      {payPeriodText && <Caption style={tw`text-center`}>{payPeriodText}</Caption>}
      {payoutCheck && <PayoutNotice payoutCheck={payoutCheck} />}
    </>
  );

  return (
    <ReceiptLayout
      title="Pay statement"
      subtitle={formatMonthWithYear(scope.period)}
      headline={{ label: `Due from ${workplaceName}`, amountYen: totals.expectedPayoutYen }}
      notice={notice}
      sections={statement.sections}
      pdfFile={{
        fileName: buildFileName(appData, scope, { subject: 'statement', extension: 'pdf' }),
        createHtml: () => buildStatementHtml(appData, scope),
      }}
    >
      <PayoutButtons scope={scope} isPayoutDue={isPayoutPeriod(appData, scope)} />
      <StatementPayItems scope={scope} payItems={statement.payItems} />
    </ReceiptLayout>
  );
}
