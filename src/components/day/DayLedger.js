import { useAppData } from '../../hooks/useAppStore';
import { listDayLedgerLines } from '../../presenters/day/dayLines';
import Ledger from '../common/Ledger';

/** A component of its own, so that its lines are not calculated while its Disclosure is closed. */
export default function DayLedger({ day }) {
  return <Ledger lines={listDayLedgerLines(useAppData(), day)} />;
}
