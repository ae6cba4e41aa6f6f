import { isAmountMatch } from '../../domain/reports/records/recordSearch';
import {
  normalizeSearchText,
  splitByMatches,
  splitCharacters,
} from '../../domain/reports/records/searchText';
import { joinCaption } from '../../utils/formatText';
import { EXPENSE_CATEGORY_DETAILS } from '../expenseCategories';
import { TOTAL_LABELS } from '../labels';
import { getPayItemLabel } from '../payItemLines';

/** The characters that an excerpt keeps on each side of a match. */
const CONTEXT_LENGTH = 10;

function describeDayRule({ totalName }) {
  return { title: TOTAL_LABELS[totalName], details: [] };
}

function describePayItem(payItem) {
  return { title: getPayItemLabel(payItem), details: [payItem.memo] };
}

/** For each entry type, returns the words of a record. A row shows them, and a search finds them. */
const RECORD_DESCRIBERS = {
  treatment: ({ courseNameSnap, note, optionSnap }) => ({
    title: courseNameSnap,
    details: [note, ...optionSnap.map((option) => option.name)],
  }),
  supplement: describeDayRule,
  otherIncome: describePayItem,
  expense: ({ category, memo, payee }) => ({
    title: EXPENSE_CATEGORY_DETAILS[category].label,
    details: [memo, payee],
  }),
  dayFee: describeDayRule,
  salonCharge: describePayItem,
  payout: ({ receivedYen }) => ({
    title: 'Payout',
    details: [receivedYen < 0 ? 'Paid to the salon' : 'Received'],
  }),
  shift: ({ startTime, endTime }) => ({
    title: 'Shift',
    details: [startTime ? `${startTime}–${endTime}` : 'Worked'],
  }),
};

export function getEntrySearchText({ type, record }) {
  const { title, details } = RECORD_DESCRIBERS[type](record);
  return `${title} ${details.join(' ')}`;
}

function shortenText(text, { headLength, tailLength }) {
  const characters = splitCharacters(text);
  if (characters.length <= 2 * CONTEXT_LENGTH) return text;
  const head = characters.slice(0, headLength);
  const tail = characters.slice(characters.length - tailLength);
  return [...head, '…', ...tail].join('');
}

/** Shortens a long `text` around the first match of each of `words`, so that those are in view. */
function createExcerpt(text, words) {
  const segments = splitByMatches(text, words);
  const firstMatchIndexes = words.map((word) =>
    segments.findIndex((segment) => normalizeSearchText(segment.text).includes(word)),
  );
  const endIndex = Math.max(-1, ...firstMatchIndexes) + 1;
  if (endIndex === 0) return text;

  const parts = segments.slice(0, endIndex).map((segment, index) => {
    const lengths = { headLength: index === 0 ? 0 : CONTEXT_LENGTH, tailLength: CONTEXT_LENGTH };
    return segment.isMatch ? segment.text : shortenText(segment.text, lengths);
  });
  const remainingText = segments
    .slice(endIndex)
    .map((segment) => segment.text)
    .join('');
  return parts.join('') + shortenText(remainingText, { headLength: CONTEXT_LENGTH, tailLength: 0 });
}

/** A treatment's sales appear only when they are the reason that it was found. */
function formatGross({ type, record, amountYen, grossYen }, { isGrossMatch, formatYen }) {
  if (grossYen === Math.abs(amountYen)) return null;
  if (type === 'expense') return `${record.businessUsePct}% of ${formatYen(grossYen)}`;
  return isGrossMatch ? `Sales ${formatYen(grossYen)}` : null;
}

/** Returns the text of an entry's row, whole and as segments that mark the matches of `terms`. */
export function describeEntry(entry, { terms, formatYen }) {
  const { title, details } = RECORD_DESCRIBERS[entry.type](entry.record);
  const words = terms.map((term) => term.word);
  const isGrossMatch = terms.some((term) => isAmountMatch(term, entry.grossYen));
  const grossText = formatGross(entry, { isGrossMatch, formatYen });
  const caption = joinCaption(grossText, ...details).replace(/\s+/g, ' ');
  const captionWords = isGrossMatch ? [...words, formatYen(entry.grossYen)] : words;
  return {
    title,
    caption,
    titleSegments: splitByMatches(title, words),
    captionSegments: splitByMatches(createExcerpt(caption, captionWords), captionWords),
    isAmountMatch: terms.some((term) => isAmountMatch(term, entry.amountYen)),
  };
}
