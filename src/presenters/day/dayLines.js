// The figures of Day detail. `day` is a result of getDay.
import { sumDays, SUPPLEMENT_NAMES } from '../../domain/pay/totals';
import { SUPPLEMENTS_LABEL } from '../labels';
import {
  buildDaysLedger,
  collapseLines,
  createTotalLine,
  hasAmount,
  listLinesWithAmount,
  SALON_FEE_NAMES,
} from '../ledger';

const COST_NAMES = ['withholdingYen', ...SALON_FEE_NAMES, 'expensesYen'];

/** Returns two groups of `{ label, amountYen }`: sales and commission, then what changes take-home. */
export function listDaySummaryGroups(totals) {
  const treatmentLines = [
    { label: 'Sales', amountYen: totals.salesYen },
    createTotalLine(totals, 'commissionYen'),
  ];
  const otherLines = [
    ...collapseLines(SUPPLEMENTS_LABEL, listLinesWithAmount(totals, SUPPLEMENT_NAMES)),
    ...collapseLines('Costs', listLinesWithAmount(totals, COST_NAMES)),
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
