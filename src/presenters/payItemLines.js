import { formatAbbreviatedDate } from '../utils/formatDate';
import { joinCaption } from '../utils/formatText';
import { PAY_ITEM_KIND_LABELS } from './labels';

/** Returns a pay item as a ledger line. A salon charge is negative. */
export function createPayItemLine({ kind, date, amountYen, memo }) {
  return {
    label: PAY_ITEM_KIND_LABELS[kind],
    detail: joinCaption(formatAbbreviatedDate(date), memo),
    amountYen: kind === 'salonCharge' ? -amountYen : amountYen,
    role: 'item',
  };
}
