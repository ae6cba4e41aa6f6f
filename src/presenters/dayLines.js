// The figures of Day detail. `day` is a result of getDay.
import { sumDays, SUPPLEMENT_NAMES } from '../domain/pay/totals';
import { sumBy } from '../utils/arrays';
import { buildDaysLedger, createTotalLine, hasAmount } from './ledger';

const COST_NAMES = ['withholdingYen', 'dayFeeYen', 'salonChargeYen', 'expensesYen'];

/** Returns at most one line for the totals in `names`. A sole amount keeps its own label. */
function mergeTotals(totals, names, label) {
  const lines = names.map((name) => createTotalLine(totals, name)).filter(hasAmount);
  return lines.length > 1 ? [{ label, amountYen: sumBy(lines, (line) => line.amountYen) }] : lines;
}

/** Returns two groups of `{ label, amountYen }`: sales and commission, then what changes take-home. */
export function listDaySummaryGroups(totals) {
  const treatmentLines = [
    { label: 'Sales', amountYen: totals.salesYen },
    createTotalLine(totals, 'commissionYen'),
  ];
  const otherLines = [
    ...mergeTotals(totals, SUPPLEMENT_NAMES, 'Extra pay'),
    ...mergeTotals(totals, COST_NAMES, 'Costs'),
  ];
  return [treatmentLines, otherLines];
}

/** Returns the ledger lines that explain every yen of the day's take-home. */
export function listDayLedgerLines(appData, day) {
  const totals = sumDays(appData, [day]);
  const { earningLines, supplementLines, deductionLines } = buildDaysLedger(appData, [day], totals);
  return [
    createTotalLine(totals, 'salesYen', 'reference'),
    ...earningLines,
    ...supplementLines,
    ...[...deductionLines, createTotalLine(totals, 'expensesYen')].filter(hasAmount),
    createTotalLine(totals, 'takeHomeYen', 'total'),
  ];
}
