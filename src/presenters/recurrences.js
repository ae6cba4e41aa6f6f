import { PAY_ITEM_KIND_ICONS } from '../constants/icons';
import { DEFAULT_BUSINESS_USE_PCT } from '../domain/pay/businessUse';
import { getNextOccurrenceDate } from '../domain/reports/dueOccurrences';
import { formatDateWithYear, formatDayAndMonth } from '../utils/formatDate';
import { formatInteger, formatQuantity, joinCaption } from '../utils/formatText';
import { EXPENSE_CATEGORY_DETAILS } from './expenseCategories';
import { PAY_ITEM_KIND_LABELS } from './labels';

export const RECURRENCE_LABEL = 'Every month';

/** Returns `{ title, icon, tone, caption, signedAmountYen }` for a recurrence's entry or an occurrence. */
export function describeEntry(entry, formatYen) {
  const { category, kind, amountYen, withholdingYen, businessUsePct } = entry;
  const isIncome = kind === 'otherIncome';
  return {
    title: kind ? PAY_ITEM_KIND_LABELS[kind] : EXPENSE_CATEGORY_DETAILS[category].label,
    icon: kind ? PAY_ITEM_KIND_ICONS[kind] : EXPENSE_CATEGORY_DETAILS[category].icon,
    tone: isIncome ? 'accent' : 'warning',
    caption: joinCaption(
      entry.payee || entry.memo,
      businessUsePct < DEFAULT_BUSINESS_USE_PCT && `${businessUsePct}% for work`,
      withholdingYen > 0 && `${formatYen(withholdingYen)} withheld`,
    ),
    signedAmountYen: isIncome ? amountYen : -amountYen,
  };
}

export function formatNextOccurrence(recurrence) {
  return `Next on ${formatDateWithYear(getNextOccurrenceDate(recurrence))}`;
}

export function formatDuplicateWarning({ duplicateDate }) {
  return `Will be skipped: the same as one on ${formatDayAndMonth(duplicateDate)}`;
}

/** Returns the `{ caption, buttonLabel, resultMessage }` for a result of findDueOccurrences. */
export function describeDueOccurrences({ occurrences, dueCount }) {
  const skippedCount = occurrences.filter((occurrence) => occurrence.duplicateDate).length;
  const addedCount = occurrences.length - skippedCount;
  const countText =
    dueCount > occurrences.length
      ? `The first ${occurrences.length} of ${formatInteger(dueCount)} due.`
      : `${dueCount} due.`;
  return {
    caption: `${countText} Tap one to correct it, skip it or stop.`,
    buttonLabel:
      addedCount > 0
        ? `Add ${formatQuantity(addedCount, 'record')}`
        : `Skip ${formatQuantity(skippedCount, 'duplicate')}`,
    resultMessage: joinCaption(
      addedCount > 0 && `${formatQuantity(addedCount, 'record')} added`,
      skippedCount > 0 && `${formatQuantity(skippedCount, 'duplicate')} skipped`,
    ),
  };
}
