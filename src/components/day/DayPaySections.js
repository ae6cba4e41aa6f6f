import { checkPayout, isPayoutPeriod } from '../../domain/reports/payoutCheck';
import { useAppData } from '../../hooks/useAppStore';
import { listTakeHomeLines } from '../../presenters/ledger';
import { listCashLines } from '../../presenters/payoutLines';
import LedgerCard from '../common/LedgerCard';
import Section from '../common/Section';
import PayoutButtons from '../payout/PayoutButtons';
import PayoutNotice from '../payout/PayoutNotice';

/** What salon rules add to Day detail. With every rule off it shows nothing. */
export default function DayPaySections({ scope, ledger }) {
  const appData = useAppData();
  const payoutCheck = checkPayout(appData, scope);
  return (
    <>
      {(isPayoutPeriod(appData, scope) || payoutCheck) && (
        <Section title="Settle up">
          <LedgerCard lines={listCashLines(appData, scope)} />
          {payoutCheck && <PayoutNotice payoutCheck={payoutCheck} />}
          <PayoutButtons scope={scope} />
        </Section>
      )}
      {(ledger.hasTreatmentRules || ledger.hasDayRules) && (
        <Section title="How it adds up">
          <LedgerCard lines={listTakeHomeLines(ledger)} />
        </Section>
      )}
    </>
  );
}
