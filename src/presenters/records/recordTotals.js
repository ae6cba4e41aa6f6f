import { sumBy } from '../../utils/arrays';
import { formatQuantity, joinCaption } from '../../utils/formatText';
import { formatKindFilter } from './recordFilters';

const ENTRY_TYPE_NOUNS = {
  treatment: 'treatment',
  supplement: 'pay adjustment',
  otherIncome: 'other pay item',
  expense: 'expense',
  dayFee: 'salon fee',
  salonCharge: 'salon charge',
  payout: 'payout',
  shift: 'shift',
};

function formatTypeCount({ type, count }) {
  return formatQuantity(count, ENTRY_TYPE_NOUNS[type]);
}

export function formatRecordCount(totals) {
  const recordCount = sumBy(totals, (total) => total.count);
  return formatQuantity(recordCount, 'record');
}

function createCombinedFigure(totals, filter) {
  return {
    label: joinCaption(formatKindFilter(filter), formatRecordCount(totals)),
    amountYen: sumBy(totals, (total) => total.amountYen),
  };
}

/** Omits shifts, which have no amount, and payouts beside other amounts, which would repeat the pay. */
function selectFigureTotals(totals) {
  const amountTotals = totals.filter(({ type }) => type !== 'shift');
  return amountTotals.filter(({ type }) => type !== 'payout' || amountTotals.length === 1);
}

/**
 * Words the `totals` of searchRecords. `figures` are `{ label, amountYen }`, and `note` counts the
 * records that are in none of them. A filter by kind or category has one figure.
 */
export function describeRecordTotals(totals, filter) {
  if ((filter.kind || filter.category) && totals.length > 1) {
    return { figures: [createCombinedFigure(totals, filter)], note: '' };
  }

  const figureTotals = selectFigureTotals(totals);
  const otherCounts = totals
    .filter((total) => !figureTotals.includes(total))
    .map(formatTypeCount)
    .join(' and ');
  return {
    figures: figureTotals.map((total) => ({
      label: formatTypeCount(total),
      amountYen: total.amountYen,
    })),
    note: otherCounts && figureTotals.length > 0 ? `Also ${otherCounts}` : otherCounts,
  };
}
