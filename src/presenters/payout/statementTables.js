// The statement's tables, as `{ headings, rows, totalRow, note }`. A row is `{ label, values }`, and
// null is an empty cell. Every row adds up across, and every column adds up to `totalRow`.
import { getMonth } from '../../domain/dates';
import { SUPPLEMENT_NAMES } from '../../domain/pay/totals';
import { formatAbbreviatedDate, formatDayOfMonth } from '../../utils/formatDate';
import { TOTAL_LABELS } from '../labels';
import { createTotalLine, SALON_FEE_NAMES } from '../ledger';
import { PAYOUT_LABELS } from './payoutLines';

const RULE_NAMES = [...SUPPLEMENT_NAMES, 'withholdingYen', ...SALON_FEE_NAMES];
const COLUMN_HEADINGS = { ...TOTAL_LABELS, treatmentCount: 'Treatments', expectedPayoutYen: 'Due' };

/** Dates name their month only when some of `dates` lie outside the statement's `month`. */
function getDateFormatter(month, dates) {
  const hasOtherMonth = dates.some((date) => getMonth(date) !== month);
  return hasOtherMonth ? formatAbbreviatedDate : formatDayOfMonth;
}

function joinNotes(...notes) {
  return ['Amounts are in yen.', ...notes].filter(Boolean).join(' ');
}

/** Takes the results of buildStatement and buildStatementDays. An unused rule has no column. */
export function buildDayTable(statement, { days, withholdingRemainderYen }) {
  const remainderTotals = {
    withholdingYen: withholdingRemainderYen,
    expectedPayoutYen: -withholdingRemainderYen,
  };
  const hasRemainder = withholdingRemainderYen !== 0;
  const formatDate = getDateFormatter(
    statement.month,
    days.map((day) => day.date),
  );
  const entries = [
    ...days.map(({ date, totals }) => ({ label: formatDate(date), totals })),
    ...(hasRemainder ? [{ label: 'Tax rounding', totals: remainderTotals }] : []),
  ];
  const ruleNames = RULE_NAMES.filter((name) => entries.some(({ totals }) => totals[name]));
  const names = ['treatmentCount', 'salesYen', 'commissionYen', ...ruleNames, 'expectedPayoutYen'];
  const createRow = ({ label, totals }) => ({
    label,
    values: names.map((name) => (name in totals ? createTotalLine(totals, name).amountYen : null)),
  });

  return {
    headings: ['Date', ...names.map((name) => COLUMN_HEADINGS[name])],
    rows: entries.map(createRow),
    totalRow: createRow({ label: 'Total', totals: statement.totals }),
    note: joinNotes(
      hasRemainder &&
        'Each day’s tax is shown rounded down, but the payment’s is rounded down only once. Tax rounding is the difference.',
    ),
  };
}

function createPayoutRow(label, { dueYen = null, receivedYen = null }) {
  return { label, values: [dueYen, receivedYen, (receivedYen ?? 0) - (dueYen ?? 0)] };
}

/** Takes the statement of a month that has payouts by day. */
export function buildPayoutTable({ month, payoutCheck }) {
  const { expectedYen, receivedYen, dayChecks, addedByTiersYen, uncheckedDueYen } = payoutCheck;
  const { monthPayout, uncheckedDates } = payoutCheck;
  const checkedDates = dayChecks.map((check) => check.date);
  const formatDate = getDateFormatter(month, [...checkedDates, ...uncheckedDates]);
  const dayRows = dayChecks.map((check) =>
    createPayoutRow(formatDate(check.date), {
      dueYen: check.expectedYen - check.addedByTiersYen,
      receivedYen: check.receivedYen,
    }),
  );
  const monthRows = [
    addedByTiersYen !== 0 &&
      createPayoutRow(PAYOUT_LABELS.addedByTiers, { dueYen: addedByTiersYen }),
    uncheckedDueYen !== 0 &&
      createPayoutRow(PAYOUT_LABELS.uncheckedDays, { dueYen: uncheckedDueYen }),
    monthPayout && createPayoutRow(PAYOUT_LABELS.monthPayout, monthPayout),
  ].filter(Boolean);

  return {
    headings: ['Date', 'Due', PAYOUT_LABELS.received, PAYOUT_LABELS.difference],
    rows: [...dayRows, ...monthRows],
    totalRow: createPayoutRow('Total', { dueYen: expectedYen, receivedYen }),
    note: joinNotes(
      'A negative total difference is still owed by the salon.',
      addedByTiersYen !== 0 &&
        'A day that was paid in full at a lower step shows what was due at that step, and the rest is added by steps.',
      uncheckedDates.length > 0 &&
        `No daily payout is recorded for ${uncheckedDates.map(formatDate).join('; ')}.`,
    ),
  };
}
