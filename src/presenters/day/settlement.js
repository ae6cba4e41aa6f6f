// Settling one daily-paid day. Its lines are ledger lines, and each label gives the money's direction.
import { findPayout } from '../../domain/edits/payouts';
import { isPayoutPeriod } from '../../domain/pay/payPeriods';
import { findCoveringMonthCheck, listDayMismatches } from '../../domain/reports/payout/monthPayout';
import { calculateCashSettlement, checkPayout } from '../../domain/reports/payout/payoutCheck';
import { PAYOUT_LABELS } from '../payout/payoutLines';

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

/** Lists the larger of the cash and the pay first, so no amount is negative. */
function describeCash({ cashSalesYen, payYen, cashSettlementYen }, labels) {
  const cashLine = createLine('Cash from customers', cashSalesYen);
  if (cashSettlementYen < 0) {
    const headline = createLine(labels.fromSalon, -cashSettlementYen, 'total');
    return { headline, lines: [createLine(PAY_LABEL, payYen), cashLine, headline] };
  }
  const payLine = createLine(payYen < 0 ? 'Fees beyond your pay' : labels.kept, Math.abs(payYen));
  const headline = createLine(labels.toSalon, cashSettlementYen, 'total');
  return { headline, lines: [cashLine, payLine, headline] };
}

function describeMismatch(payoutCheck) {
  const { expectedYen, receivedYen, differenceYen, isOffsetByMonth } = payoutCheck;
  const label = differenceYen < 0 ? 'Underpaid' : 'Overpaid';
  return {
    headline: isOffsetByMonth ? null : createLine(label, Math.abs(differenceYen)),
    lines: [createLine(PAY_LABEL, expectedYen), createLine(PAYOUT_LABELS.received, receivedYen)],
    payoutCheck,
  };
}

function describeCheckedDay(appData, scope) {
  const [mismatch] = listDayMismatches(appData, scope);
  if (mismatch) return describeMismatch(mismatch);
  const payoutCheck = checkPayout(appData, scope);
  const cash = calculateCashSettlement(appData, scope, payoutCheck.receivedYen);
  return { ...describeCash(cash, SETTLED_LABELS), payoutCheck };
}

function describeUncheckedDay(appData, scope) {
  const cash = calculateCashSettlement(appData, scope);
  const coveringMonthCheck = findCoveringMonthCheck(appData, scope);
  if (!coveringMonthCheck) return describeCash(cash, OPEN_LABELS);
  return { headline: null, lines: [createLine(PAY_LABEL, cash.payYen)], coveringMonthCheck };
}

/**
 * Returns `{ headline, lines }` for the day in `scope`, with its `payoutCheck` or `coveringMonthCheck` if
 * it has one, or null when it is neither paid daily nor has a payout. `headline` is the cash to settle,
 * the cash that was settled or the difference, and null when the month's payout leaves nothing to settle.
 */
export function buildSettlement(appData, scope) {
  if (findPayout(appData, scope)) return describeCheckedDay(appData, scope);
  return isPayoutPeriod(appData, scope) ? describeUncheckedDay(appData, scope) : null;
}

/** Says how much cash keeping `receivedYen` leaves for the salon, or returns null if it leaves none. */
export function describeRemainingCash(appData, { receivedYen, ...scope }, formatYen) {
  const { cashSalesYen, cashSettlementYen } = calculateCashSettlement(appData, scope, receivedYen);
  if (receivedYen < 0 || cashSettlementYen <= 0) return null;
  return `That leaves ${formatYen(cashSettlementYen)} of the customers’ ${formatYen(cashSalesYen)} for the salon.`;
}
