import { formatMonthName } from '../../utils/formatDate';
import Ledger from '../common/Ledger';

/** Shows a result of compareTakeHome. */
export default function TakeHomeComparison({
  comparison: { period, beforeYen, afterYen },
  afterLabel,
}) {
  const lines = [
    { label: `${formatMonthName(period)} take-home`, amountYen: beforeYen, role: 'item' },
    { label: afterLabel, amountYen: afterYen, role: 'total' },
  ];
  return <Ledger lines={lines} />;
}
