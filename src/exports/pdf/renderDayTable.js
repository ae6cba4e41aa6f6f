import { TOTAL_LABELS } from '../../presenters/labels';
import { createTotalLine } from '../../presenters/ledger';
import { formatDayOfMonth } from '../../utils/formatDate';
import { formatYen } from '../../utils/formatYen';
import { renderNote } from './receiptParts';
import { renderNumberTable } from './renderNumberTable';

// `getValue` reads `{ totals, payoutCheck }`, which a day and the month's statement both have.
const COUNT_COLUMN = { heading: 'Treatments', getValue: ({ totals }) => totals.treatmentCount };
const PAYOUT_COLUMNS = [
  { heading: 'Received', getValue: ({ payoutCheck }) => payoutCheck?.receivedYen ?? null },
  { heading: 'Difference', getValue: ({ payoutCheck }) => payoutCheck?.differenceYen ?? null },
];

const RULE_TOTAL_NAMES = ['guaranteeYen', 'allowanceYen', 'withholdingYen', 'salonFeeYen'];

function createTotalColumn(name) {
  return {
    heading: TOTAL_LABELS[name],
    getValue: ({ totals }) => createTotalLine(totals, name).amountYen,
  };
}

/** A rule that changes nothing in the month has no column. */
function listColumns(monthTotals, hasDayPayouts) {
  const ruleNames = RULE_TOTAL_NAMES.filter((name) => monthTotals[name] !== 0);
  return [
    COUNT_COLUMN,
    ...['salesYen', 'commissionYen', ...ruleNames].map(createTotalColumn),
    { ...createTotalColumn('expectedPayoutYen'), heading: 'Due' },
    ...(hasDayPayouts ? PAYOUT_COLUMNS : []),
  ];
}

function listNotes(roundingYen, hasDayPayouts) {
  return [
    'Amounts are in yen.',
    hasDayPayouts && 'Difference compares each payout with what was due when it was paid.',
    roundingYen !== 0 &&
      `Each day’s tax is rounded down on its own, so the days add up to ${formatYen(roundingYen)} more than is due. The month’s total is the one that counts.`,
  ].filter(Boolean);
}

/** Returns the table by day for the results of buildStatement and buildStatementDays. */
export function renderDayTable(statement, { days, roundingYen }) {
  const hasDayPayouts = days.some((day) => day.payoutCheck);
  const columns = listColumns(statement.totals, hasDayPayouts);
  const listValues = (figures) => columns.map((column) => column.getValue(figures));

  const tableHtml = renderNumberTable({
    headings: ['Date', ...columns.map((column) => column.heading)],
    rows: days.map((day) => ({ label: formatDayOfMonth(day.date), values: listValues(day) })),
    totalRow: { label: 'Total', values: listValues(statement) },
  });
  return tableHtml + renderNote(listNotes(roundingYen, hasDayPayouts).join(' '));
}
