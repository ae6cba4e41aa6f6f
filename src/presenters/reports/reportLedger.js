import { SUPPLEMENT_NAMES } from '../../domain/pay/totals';
import { listEarnings } from '../../domain/reports/earnings';
import { SUPPLEMENTS_LABEL } from '../labels';
import {
  createEarningLine,
  createSumLine,
  createTotalLine,
  createWithholdingLine,
  listLinesWithAmount,
  SALON_FEE_NAMES,
} from '../ledger';

function listEarningParts(appData, days) {
  return listEarnings(appData, days)
    .map(createEarningLine)
    .map((line) => ({ ...line, detail: `(${line.detail})`, role: 'part' }));
}

/**
 * Returns the ledger of a result of buildReport. Its Commission line toggles the detail: the parts of
 * commission, and a line for each kind of extra pay and of charge in place of their sums.
 */
export function listReportLines(appData, { days, totals }, { isOpen, onToggle, onPressExpenses }) {
  const supplementLines = listLinesWithAmount(totals, SUPPLEMENT_NAMES);
  const hasDetail = totals.treatmentCount > 0 || supplementLines.length > 1;
  const sumWhileClosed = (label, lines) =>
    isOpen || lines.length < 2 ? lines : [createSumLine(label, lines)];

  return [
    createTotalLine(totals, 'salesYen', 'reference'),
    {
      ...createTotalLine(totals, 'commissionYen'),
      ...(hasDetail && { isOpen, onPress: onToggle }),
    },
    ...(isOpen ? listEarningParts(appData, days) : []),
    ...sumWhileClosed(SUPPLEMENTS_LABEL, supplementLines),
    createWithholdingLine(appData, days, totals),
    ...sumWhileClosed('Salon fee and charges', listLinesWithAmount(totals, SALON_FEE_NAMES)),
    {
      ...createTotalLine(totals, 'expensesYen'),
      ...(totals.expensesYen > 0 && { onPress: onPressExpenses }),
    },
    createTotalLine(totals, 'takeHomeYen', 'total'),
  ];
}
