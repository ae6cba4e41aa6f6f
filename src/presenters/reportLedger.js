// A report's short ledger. A line's `listParts` computes its detail only when that is opened.
import { SUPPLEMENT_NAMES } from '../domain/pay/totals';
import { listEarnings } from '../domain/reports/earnings';
import {
  collapseLines,
  createEarningLine,
  createTotalLine,
  createWithholdingLine,
  listLinesWithAmount,
  SALON_FEE_NAMES,
} from './ledger';

function listCommissionParts(appData, days) {
  return listEarnings(appData, days)
    .map(createEarningLine)
    .map((line) => ({ ...line, detail: `(${line.detail})` }));
}

/** Returns the lines of a result of buildReport. `onPressExpenses` becomes that line's `onPress`. */
export function listReportLines(appData, { days, totals }, onPressExpenses) {
  return [
    createTotalLine(totals, 'salesYen', 'reference'),
    {
      ...createTotalLine(totals, 'commissionYen'),
      ...(totals.treatmentCount > 0 && { listParts: () => listCommissionParts(appData, days) }),
    },
    ...collapseLines('Extra pay', listLinesWithAmount(totals, SUPPLEMENT_NAMES)),
    createWithholdingLine(appData, days, totals),
    ...collapseLines('Salon fee and charges', listLinesWithAmount(totals, SALON_FEE_NAMES)),
    {
      ...createTotalLine(totals, 'expensesYen'),
      ...(totals.expensesYen > 0 && { onPress: onPressExpenses }),
    },
    createTotalLine(totals, 'takeHomeYen', 'total'),
  ];
}
