// A ledger line is `{ label, detail, amountYen, role }`. A deduction's amount is negative. `role` is
// 'item', 'part' (of the item above it), 'reference' (not in the sum), 'subtotal' or 'total'.
import { listDays } from '../domain/pay/days';
import { sumDays, SUPPLEMENT_NAMES } from '../domain/pay/totals';
import { findCommonWithholdingPct } from '../domain/pay/withholding';
import { listEarnings } from '../domain/reports/earnings';
import { formatInteger } from '../utils/formatText';
import { EARNING_LABELS, TOTAL_LABELS } from './labels';

const BASIC_EARNING_KINDS = ['course', 'option', 'nominationFee'];
export const SALON_FEE_NAMES = ['dayFeeYen', 'salonChargeYen'];
const DEDUCTION_NAMES = ['withholdingYen', 'salonFeeYen', ...SALON_FEE_NAMES, 'expensesYen'];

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

/** Returns a line for each amount in `totals` that the salon adds to commission or charges. */
export function listDayRuleLines(totals) {
  return listLinesWithAmount(totals, [...SUPPLEMENT_NAMES, ...SALON_FEE_NAMES]);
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
    hasTreatmentRules: earnings.some(({ kind }) => !BASIC_EARNING_KINDS.includes(kind)),
    hasDayRules: listDayRuleLines(totals).length > 0,
  };
}

export function buildLedger(appData, scope) {
  const days = listDays(appData, scope);
  return buildDaysLedger(appData, days, sumDays(appData, days));
}

/** Returns the lines from gross sales down to take-home. */
export function listTakeHomeLines(ledger) {
  const { totals, hasTreatmentRules, hasDayRules } = ledger;
  return [
    createTotalLine(totals, 'salesYen', 'reference'),
    createTotalLine(totals, 'commissionYen'),
    ...(hasTreatmentRules ? ledger.earningLines.map((line) => ({ ...line, role: 'part' })) : []),
    ...ledger.supplementLines,
    ...ledger.deductionLines,
    ...(hasDayRules ? [createTotalLine(totals, 'expectedPayoutYen', 'subtotal')] : []),
    createTotalLine(totals, 'expensesYen'),
    createTotalLine(totals, 'takeHomeYen', 'total'),
  ];
}
