import { formatAbbreviatedDate } from '../utils/formatDate';
import { joinCaption } from '../utils/formatText';
import { PAY_ITEM_KIND_LABELS } from './labels';

export function getPayItemLabel({ kind, isMonthTotal }) {
  return isMonthTotal ? 'Pay before Tedori' : PAY_ITEM_KIND_LABELS[kind];
}

/** Returns a pay item as a ledger line. A salon charge is negative. */
export function createPayItemLine(payItem) {
  const { kind, date, amountYen, memo } = payItem;
  return {
    label: getPayItemLabel(payItem),
    detail: joinCaption(formatAbbreviatedDate(date), memo),
    amountYen: kind === 'salonCharge' ? -amountYen : amountYen,
    role: 'item',
  };
}
