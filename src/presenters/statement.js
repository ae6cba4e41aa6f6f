import { checkPayout } from '../domain/reports/payoutCheck';
import { findById } from '../utils/arrays';
import { buildLedger, hasAmount } from './ledger';
import { listPayoutLines } from './payoutLines';

/** Returns the pay statement of one workplace and month, which the screen and the PDF both show. */
export function buildStatement(appData, scope) {
  const { totals, earningLines, supplementLines, deductionLines } = buildLedger(appData, scope);
  const payoutCheck = checkPayout(appData, scope);
  const incomeLine = { label: 'Total', amountYen: totals.incomeYen, role: 'subtotal' };
  const sections = [
    { title: 'Earnings', lines: [...earningLines, ...supplementLines, incomeLine] },
    { title: 'Deducted by the salon', lines: deductionLines.filter(hasAmount) },
    { title: 'Payout', lines: listPayoutLines(appData, scope) },
  ];
  return {
    workplaceName: findById(appData.workplaces, scope.workplaceId).name,
    totals,
    payoutCheck,
    sections: sections.filter((section) => section.lines.length > 0),
  };
}
