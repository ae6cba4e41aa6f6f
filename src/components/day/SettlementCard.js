import { useTheme } from '../../hooks/useTheme';
import Card from '../common/Card';
import Ledger from '../common/Ledger';
import Section from '../common/Section';
import PayoutButtons from '../payout/PayoutButtons';
import PayoutNotice from '../payout/PayoutNotice';

/** The cash and the payout check of one daily-paid `day`. `settlement` is from buildSettlement. */
export default function SettlementCard({ day, settlement: { lines, payoutCheck } }) {
  const { tw } = useTheme();
  return (
    <Section title="Settle up">
      <Card style={tw`gap-2 pt-1`}>
        <Ledger lines={lines} />
        {payoutCheck && <PayoutNotice payoutCheck={payoutCheck} />}
        <PayoutButtons scope={{ period: day.date, workplaceId: day.workplaceId }} />
      </Card>
    </Section>
  );
}
