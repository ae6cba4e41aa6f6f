// A ledger line is `{ label, detail, amountYen, role }`. A deduction's amount is negative. `role` is
// 'item', 'part' (of the item above it), 'compact' (an item in a footer), 'reference' (not in the
// sum), 'subtotal' or 'total'.
import { SUPPLEMENT_NAMES } from '../domain/pay/totals';
import { findCommonWithholdingPct } from '../domain/pay/withholding';
import { listEarnings } from '../domain/reports/earnings';
import { sumBy } from '../utils/arrays';
import { formatInteger } from '../utils/formatText';
import { EARNING_LABELS, TOTAL_LABELS } from './labels';

export const SALON_FEE_NAMES = ['dayFeeYen', 'salonChargeYen'];
const DEDUCTION_NAMES = ['withholdingYen', ...SALON_FEE_NAMES, 'expensesYen'];

export function createTotalLine(totals, name, role = 'item') {
  const amountYen = DEDUCTION_NAMES.includes(name) ? 0 - totals[name] : totals[name];
  return { label: TOTAL_LABELS[name], amountYen, role };
}

export function hasAmount(line) {
  return line.amountYen !== 0;
}

export function listLinesWithAmount(totals, names) {
  return names.map((name) => createTotalLine(totals, name)).filter(hasAmount);
}

export function createSumLine(label, lines) {
  return { label, amountYen: sumBy(lines, (line) => line.amountYen), role: 'item' };
}

/** Replaces two or more `lines` with one that opens them. */
export function collapseLines(label, lines) {
  if (lines.length < 2) return lines;
  return [{ ...createSumLine(label, lines), listParts: () => lines }];
}

/** Takes an entry of listEarnings. */
export function createEarningLine({ kind, count, amountYen }) {
  return { label: EARNING_LABELS[kind], detail: formatInteger(count), amountYen, role: 'item' };
}

export function createWithholdingLine(appData, days, totals) {
  const withholdingPct = findCommonWithholdingPct(appData, days);
  return {
    ...createTotalLine(totals, 'withholdingYen'),
    detail: withholdingPct ? `${withholdingPct}%` : undefined,
  };
}

/** Returns the `totals` of `days` with the lines that explain them. A rule that is off has no line. */
export function buildDaysLedger(appData, days, totals) {
  const earnings = listEarnings(appData, days);
  const withholdingLine = createWithholdingLine(appData, days, totals);
  return {
    totals,
    earningLines: earnings.map(createEarningLine),
    supplementLines: listLinesWithAmount(totals, SUPPLEMENT_NAMES),
    deductionLines: [withholdingLine, ...listLinesWithAmount(totals, SALON_FEE_NAMES)],
  };
}
