import { useTheme } from '../../hooks/useTheme';
import { describeCoveredDay } from '../../presenters/payout/formatPayout';
import Card from '../common/Card';
import Ledger from '../common/Ledger';
import Section from '../common/Section';
import PayoutButtons from '../payout/PayoutButtons';
import PayoutNotice from '../payout/PayoutNotice';

/** The cash and the payout check of one daily-paid `day`. `settlement` is from buildSettlement. */
export default function SettlementCard({ day, settlement }) {
  const { tw } = useTheme();
  const { lines, payoutCheck, coveringMonthCheck } = settlement;
  return (
    <Section title="Settle up">
      <Card style={tw`gap-2 pt-1`}>
        <Ledger lines={lines} />
        {payoutCheck && <PayoutNotice payoutCheck={payoutCheck} />}
        {coveringMonthCheck && (
          <PayoutNotice payoutCheck={coveringMonthCheck} describeCheck={describeCoveredDay} />
        )}
        <PayoutButtons
          scope={{ period: day.date, workplaceId: day.workplaceId }}
          isPayoutDue={!coveringMonthCheck}
        />
      </Card>
    </Section>
  );
}
