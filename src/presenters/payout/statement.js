import { sortByCreation } from '../../domain/document/datedRecords';
import { listPayPeriodDays } from '../../domain/pay/payPeriods';
import { calculatePayPeriodTotals } from '../../domain/pay/totals';
import { checkPayout } from '../../domain/reports/payout/payoutCheck';
import { findById } from '../../utils/arrays';
import { buildDaysLedger, hasAmount } from '../ledger';
import { describePayPeriod } from './describePayPeriod';
import { listPayoutLines } from './payoutLines';

/** Returns the statement of one workplace's pay period, which the screen and the PDF both show. */
export function buildStatement(appData, scope) {
  const days = listPayPeriodDays(appData, scope);
  const totals = calculatePayPeriodTotals(appData, scope);
  const { earningLines, supplementLines, deductionLines } = buildDaysLedger(appData, days, totals);
  const incomeLine = { label: 'Total', amountYen: totals.incomeYen, role: 'subtotal' };
  const sections = [
    { title: 'Earnings', lines: [...earningLines, ...supplementLines, incomeLine] },
    { title: 'Deducted by the salon', lines: deductionLines.filter(hasAmount) },
    { title: 'Payout', lines: listPayoutLines(appData, scope) },
  ];
  return {
    workplaceName: findById(appData.workplaces, scope.workplaceId).name,
    month: scope.period,
    payPeriodText: describePayPeriod(appData, scope),
    totals,
    payoutCheck: checkPayout(appData, scope),
    payItems: days.flatMap((day) => sortByCreation(day.payItems)),
    sections: sections.filter((section) => section.lines.length > 0),
  };
}
