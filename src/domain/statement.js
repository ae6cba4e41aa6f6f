import { findById } from '../utils/arrays';
import { formatCheckedDays } from '../utils/formatPayout';
import { buildLedger, createTotalLine, hasAmount } from './ledger';
import { checkPayout } from './payouts';

/** Returns the ledger lines that compare a month's expectedPayoutYen with what was received. */
export function listMonthPayoutLines(totals, payoutCheck) {
  const dueLine = createTotalLine(totals, 'expectedPayoutYen');
  if (!payoutCheck) return [dueLine];

  const { basis, expectedYen, receivedYen, differenceYen, changedSincePayoutYen } = payoutCheck;
  return [
    dueLine,
    basis === 'days' && {
      label: 'Due when paid',
      detail: formatCheckedDays(payoutCheck),
      amountYen: expectedYen,
      role: 'item',
    },
    { label: 'Received', amountYen: receivedYen, role: 'item' },
    { label: 'Difference', amountYen: differenceYen, role: 'subtotal' },
    changedSincePayoutYen !== 0 && {
      label: 'Changed since payout',
      amountYen: changedSincePayoutYen,
      role: 'item',
    },
  ].filter(Boolean);
}

/** Returns the pay statement of one workplace and month, which the screen and the PDF both show. */
export function buildStatement(appData, scope) {
  const { totals, earningLines, supplementLines, deductionLines } = buildLedger(appData, scope);
  const payoutCheck = checkPayout(appData, scope);
  const incomeLine = { label: 'Total', amountYen: totals.incomeYen, role: 'subtotal' };
  const sections = [
    { title: 'Earnings', lines: [...earningLines, ...supplementLines, incomeLine] },
    { title: 'Deducted by the salon', lines: deductionLines.filter(hasAmount) },
    { title: 'Payout', lines: listMonthPayoutLines(totals, payoutCheck) },
  ];
  return {
    workplaceName: findById(appData.workplaces, scope.workplaceId).name,
    totals,
    payoutCheck,
    sections: sections.filter((section) => section.lines.length > 0),
  };
}
