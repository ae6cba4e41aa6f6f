import { findPayout } from '../../domain/edits/payouts';
import { isPayoutPeriod } from '../../domain/reports/payoutCheck';
import { useAppData } from '../../hooks/useAppStore';
import { listTakeHomeLines } from '../../presenters/ledger';
import { listCashLines } from '../../presenters/payoutLines';
import LedgerCard from '../common/LedgerCard';
import Section from '../common/Section';
import PayoutSection from '../payout/PayoutSection';

/** What salon rules add to Day detail. With every rule off it shows nothing. */
export default function DayPaySections({ scope, ledger }) {
  const appData = useAppData();
  const isDailyPaid = isPayoutPeriod(appData, scope);
  return (
    <>
      {isDailyPaid && (
        <Section title="Cash">
          <LedgerCard lines={listCashLines(appData, scope)} />
        </Section>
      )}
      {(isDailyPaid || findPayout(appData, scope)) && <PayoutSection scope={scope} />}
      {(ledger.hasTreatmentRules || ledger.hasDayRules) && (
        <Section title="How it adds up">
          <LedgerCard lines={listTakeHomeLines(ledger)} />
        </Section>
      )}
    </>
  );
}
