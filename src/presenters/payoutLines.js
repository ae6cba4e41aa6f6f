// Ledger lines for the payout check of a day or a month at one workplace.
import { getPeriodUnit } from '../domain/dates';
import { calculateTotals } from '../domain/pay/totals';
import { calculateCashSettlement, checkPayout } from '../domain/reports/payoutCheck';
import { formatCheckedDays } from './formatPayout';
import { createTotalLine } from './ledger';

export function listPayoutLines(appData, scope) {
  const dueLine = createTotalLine(calculateTotals(appData, scope), 'expectedPayoutYen');
  const payoutCheck = checkPayout(appData, scope);
  if (!payoutCheck) return [dueLine];

  const { basis, expectedYen, receivedYen, differenceYen, changedSincePayoutYen } = payoutCheck;
  const isSumOfDays = basis === 'days' && getPeriodUnit(scope.period) === 'month';
  const hasChanged = changedSincePayoutYen !== 0;
  return [
    dueLine,
    hasChanged && { label: 'Changed since payout', amountYen: changedSincePayoutYen, role: 'part' },
    (isSumOfDays || hasChanged) && {
      label: 'Due when paid',
      detail: isSumOfDays ? formatCheckedDays(payoutCheck) : undefined,
      amountYen: expectedYen,
      role: 'item',
    },
    { label: 'Received', amountYen: receivedYen, role: 'item' },
    { label: 'Difference', amountYen: differenceYen, role: 'subtotal' },
  ].filter(Boolean);
}

/** Subtracts the smaller of the cash and the pay from the larger, so the result is never negative. */
export function listCashLines(appData, scope) {
  const { cashSalesYen, cashSettlementYen } = calculateCashSettlement(appData, scope);
  const cashLine = { label: 'Cash from customers', amountYen: cashSalesYen, role: 'item' };
  const payYen = cashSalesYen - cashSettlementYen;
  const payLine = {
    label: payYen < 0 ? 'Fees beyond your pay' : 'Your pay',
    amountYen: payYen,
    role: 'item',
  };
  const isOwedBySalon = cashSettlementYen < 0;
  const [largerLine, smallerLine] = isOwedBySalon ? [payLine, cashLine] : [cashLine, payLine];
  return [
    largerLine,
    { ...smallerLine, amountYen: 0 - smallerLine.amountYen },
    {
      label: isOwedBySalon ? 'The salon owes you' : 'Hand to the salon',
      amountYen: Math.abs(cashSettlementYen),
      role: 'total',
    },
  ];
}
