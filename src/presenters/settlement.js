// Settling one daily-paid day. Its lines are ledger lines, and each label gives the money's direction.
import {
  calculateCashSettlement,
  checkPayout,
  isPayoutPeriod,
} from '../domain/reports/payoutCheck';
import { PAYOUT_LABELS } from './payoutLines';

const PAY_LABEL = 'Your pay';
const OPEN_LABELS = {
  kept: 'You keep',
  toSalon: 'Hand to the salon',
  fromSalon: 'The salon owes you',
};
const SETTLED_LABELS = {
  kept: 'You kept',
  toSalon: 'Handed to the salon',
  fromSalon: 'The salon paid you',
};

function createLine(label, amountYen, role = 'item') {
  return { label, amountYen, role };
}

/** Subtracts the smaller of the cash and the pay from the larger, so no amount is negative. */
function describeCash({ cashSalesYen, payYen }, labels) {
  const cashLine = createLine('Cash from customers', cashSalesYen);
  if (payYen > cashSalesYen) {
    const headline = createLine(labels.fromSalon, payYen - cashSalesYen, 'total');
    return { headline, lines: [createLine(PAY_LABEL, payYen), cashLine, headline] };
  }
  const payLine = createLine(payYen < 0 ? 'Fees beyond your pay' : labels.kept, Math.abs(payYen));
  const headline = createLine(labels.toSalon, cashSalesYen - payYen, 'total');
  return { headline, lines: [cashLine, payLine, headline] };
}

function describeMismatch({ expectedYen, receivedYen, differenceYen }) {
  const label = differenceYen < 0 ? 'Underpaid' : 'Overpaid';
  return {
    headline: createLine(label, Math.abs(differenceYen)),
    lines: [createLine(PAY_LABEL, expectedYen), createLine(PAYOUT_LABELS.received, receivedYen)],
  };
}

/**
 * Returns `{ headline, lines, payoutCheck }` for the day in `scope`, or null when it is neither paid
 * daily nor has a payout. `headline` is the cash to settle, the cash that was settled, or the difference.
 */
export function buildSettlement(appData, scope) {
  const payoutCheck = checkPayout(appData, scope);
  if (!payoutCheck && !isPayoutPeriod(appData, scope)) return null;
  if (payoutCheck?.differenceYen) return { ...describeMismatch(payoutCheck), payoutCheck };

  const { cashSalesYen, cashSettlementYen } = calculateCashSettlement(appData, scope);
  const payYen = payoutCheck ? payoutCheck.receivedYen : cashSalesYen - cashSettlementYen;
  const labels = payoutCheck ? SETTLED_LABELS : OPEN_LABELS;
  return { ...describeCash({ cashSalesYen, payYen }, labels), payoutCheck };
}

/** Says how much cash keeping `receivedYen` leaves for the salon, or returns null if it leaves none. */
export function describeRemainingCash(appData, { receivedYen, ...scope }, formatYen) {
  const { cashSalesYen } = calculateCashSettlement(appData, scope);
  if (receivedYen < 0 || receivedYen >= cashSalesYen) return null;
  const remainingText = formatYen(cashSalesYen - receivedYen);
  return `That leaves ${remainingText} of the customers’ ${formatYen(cashSalesYen)} for the salon.`;
}
