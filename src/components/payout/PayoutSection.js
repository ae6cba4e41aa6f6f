import { checkPayout } from '../../domain/reports/payoutCheck';
import { useAppData } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { listPayoutLines } from '../../presenters/payoutLines';
import Card from '../common/Card';
import Ledger from '../common/Ledger';
import Section from '../common/Section';
import PayoutButtons from './PayoutButtons';
import PayoutNotice from './PayoutNotice';

export default function PayoutSection({ scope }) {
  const { tw } = useTheme();
  const appData = useAppData();
  const payoutCheck = checkPayout(appData, scope);
  return (
    <Section title="Payout check">
      <Card style={tw`gap-2 pt-1`}>
        <Ledger lines={listPayoutLines(appData, scope)} />
        {payoutCheck && <PayoutNotice payoutCheck={payoutCheck} />}
        <PayoutButtons scope={scope} />
      </Card>
    </Section>
  );
}
