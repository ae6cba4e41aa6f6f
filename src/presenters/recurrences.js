import { PAY_ITEM_KIND_ICONS } from '../constants/icons';
import { isUnrepeated } from '../domain/edits/recurrences';
import { DEFAULT_BUSINESS_USE_PCT } from '../domain/pay/businessUse';
import { getNextOccurrenceDate } from '../domain/reports/calendar/dueOccurrences';
import { formatDateWithYear, formatDayAndMonth, formatLongDate } from '../utils/formatDate';
import { formatInteger, formatQuantity, joinCaption } from '../utils/formatText';
import { EXPENSE_CATEGORY_DETAILS } from './expenseCategories';
import { PAY_ITEM_KIND_LABELS } from './labels';

export const RECURRENCE_LABEL = 'Every month';

function getEntryTitle({ kind, category }) {
  return kind ? PAY_ITEM_KIND_LABELS[kind] : EXPENSE_CATEGORY_DETAILS[category].label;
}

/** Returns `{ title, icon, tone, caption, signedAmountYen }` for a recurrence's entry or an occurrence. */
export function describeRecurringEntry(entry, formatYen) {
  const { category, kind, amountYen, withholdingYen, businessUsePct } = entry;
  const isIncome = kind === 'otherIncome';
  return {
    title: getEntryTitle(entry),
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

export function formatNextOccurrence(recurrence, today) {
  const date = getNextOccurrenceDate(recurrence);
  return `${date < today ? 'Due since' : 'Next on'} ${formatDateWithYear(date)}`;
}

/** Says what saving a record with these form values does to its `recurrence`, which may be undefined. */
export function describeRecurrenceChoice(recurrence, { isRecurring, date }, today) {
  if (!isRecurring) {
    return recurrence
      ? 'Saving stops the repeat. What it added stays.'
      : 'For an amount that repeats.';
  }
  const schedule = recurrence && !isUnrepeated(recurrence) ? recurrence : { startDate: date };
  return `${formatNextOccurrence(schedule, today)}. The calendar asks before it adds one.`;
}

/** Names an expense or a pay item, and what deleting it does to its `recurrence`, if it has one. */
export function describeEntryDeletion(record, recurrence) {
  const recordText = `${getEntryTitle(record)} on ${formatLongDate(record.date)}.`;
  if (!recurrence) return recordText;
  const recurrenceText = isUnrepeated(recurrence)
    ? 'Its monthly repeat stops too.'
    : 'It still repeats every month.';
  return `${recordText} ${recurrenceText}`;
}

export function formatDuplicateWarning({ duplicateDate }) {
  return `Will be skipped: looks like the one on ${formatDayAndMonth(duplicateDate)}`;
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
    caption: `${countText} Tap ${dueCount === 1 ? 'it' : 'one'} to correct, skip or stop it.`,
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
