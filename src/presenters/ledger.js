// A ledger line is `{ label, detail, amountYen, role }`. A deduction's amount is negative. `role` is
// 'item', 'part' (of the item above it), 'reference' (not in the sum), 'subtotal' or 'total'.
import { listDays } from '../domain/pay/days';
import { sumDays } from '../domain/pay/totals';
import { findCommonWithholdingPct } from '../domain/pay/withholding';
import { listEarnings } from '../domain/reports/earnings';
import { formatInteger } from '../utils/formatText';
import { EARNING_LABELS, TOTAL_LABELS } from './labels';

const BASIC_EARNING_KINDS = ['course', 'option', 'nominationFee'];
const DAY_RULE_NAMES = ['guaranteeYen', 'allowanceYen', 'salonFeeYen'];
const DEDUCTION_NAMES = ['withholdingYen', 'salonFeeYen', 'expensesYen'];

export function createTotalLine(totals, name, role = 'item') {
  const amountYen = DEDUCTION_NAMES.includes(name) ? 0 - totals[name] : totals[name];
  return { label: TOTAL_LABELS[name], amountYen, role };
}

export function hasAmount(line) {
  return line.amountYen !== 0;
}

/** Returns a line for each per-day rule that has an amount in `totals`. */
export function listDayRuleLines(totals) {
  return DAY_RULE_NAMES.map((name) => createTotalLine(totals, name)).filter(hasAmount);
}

/** Returns the totals of `scope` with the lines that explain them. A rule that is off has no line. */
export function buildLedger(appData, scope) {
  const days = listDays(appData, scope);
  const totals = sumDays(appData, days);
  const earnings = listEarnings(appData, scope);
  const withholdingPct = findCommonWithholdingPct(
    appData,
    days.filter((day) => day.payTerms),
  );

  const earningLines = earnings.map(({ kind, count, amountYen }) => ({
    label: EARNING_LABELS[kind],
    detail: formatInteger(count),
    amountYen,
    role: 'item',
  }));
  const dayRuleLines = listDayRuleLines(totals);
  const withholdingLine = {
    ...createTotalLine(totals, 'withholdingYen'),
    detail: withholdingPct ? `${withholdingPct}%` : undefined,
  };

  return {
    totals,
    earningLines,
    supplementLines: dayRuleLines.filter((line) => line.amountYen > 0),
    deductionLines: [withholdingLine, ...dayRuleLines.filter((line) => line.amountYen < 0)],
    hasTreatmentRules: earnings.some(({ kind }) => !BASIC_EARNING_KINDS.includes(kind)),
    hasDayRules: dayRuleLines.length > 0,
  };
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
