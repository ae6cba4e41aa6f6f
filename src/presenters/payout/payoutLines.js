// Ledger lines for the payout check of a day or a month at one workplace.
import { calculatePayoutBalance, checkPayout } from '../../domain/reports/payout/payoutCheck';
import { TOTAL_LABELS } from '../labels';
import { hasAmount } from '../ledger';
import { formatCheckedDays } from './formatPayout';

export const PAYOUT_LABELS = {
  received: 'Received',
  difference: 'Difference',
  addedByTiers: 'Added by steps',
  uncheckedDays: 'Other days',
  monthPayout: 'Paid for the month',
};

function createDueLine(dueYen, role) {
  return { label: TOTAL_LABELS.expectedPayoutYen, amountYen: dueYen, role };
}

/** Explains the difference of a month that has payouts by day, unless those days are all of it. */
function listDifferenceParts(payoutCheck) {
  const { dayChecks, dayDifferenceYen, addedByTiersYen, uncheckedDueYen, monthPayout } =
    payoutCheck;
  if (dayChecks.length === 0 || (addedByTiersYen === 0 && !monthPayout)) return [];
  return [
    { label: 'Checked days', amountYen: dayDifferenceYen },
    { label: PAYOUT_LABELS.addedByTiers, amountYen: 0 - addedByTiersYen },
    { label: PAYOUT_LABELS.uncheckedDays, amountYen: 0 - uncheckedDueYen },
    { label: PAYOUT_LABELS.monthPayout, amountYen: monthPayout?.receivedYen ?? 0 },
  ]
    .filter(hasAmount)
    .map((line) => ({ ...line, role: 'part' }));
}

/** `scope` is a month. */
export function listPayoutLines(appData, scope) {
  const { dueYen } = calculatePayoutBalance(appData, scope);
  const payoutCheck = checkPayout(appData, scope);
  if (!payoutCheck) return [createDueLine(dueYen, 'item')];

  const { expectedYen, receivedYen, differenceYen } = payoutCheck;
  const checkedDaysLine = {
    label: 'Due for checked days',
    detail: formatCheckedDays(payoutCheck),
    amountYen: expectedYen,
    role: 'item',
  };
  return [
    ...(expectedYen === dueYen
      ? [createDueLine(dueYen, 'item')]
      : [createDueLine(dueYen, 'reference'), checkedDaysLine]),
    { label: PAYOUT_LABELS.received, amountYen: receivedYen, role: 'item' },
    { label: PAYOUT_LABELS.difference, amountYen: differenceYen, role: 'subtotal' },
    ...listDifferenceParts(payoutCheck),
  ];
}

/** Returns what a payout is compared with, for a result of calculatePayoutBalance. */
export function listBalanceLines({ dueYen, receivedByDayYen, balanceYen }) {
  if (receivedByDayYen === 0) return [createDueLine(dueYen, 'total')];
  return [
    createDueLine(dueYen, 'item'),
    { label: 'Received by day', amountYen: 0 - receivedByDayYen, role: 'item' },
    { label: 'Still due', amountYen: balanceYen, role: 'total' },
  ];
}
