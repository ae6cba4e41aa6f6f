// Sorting and normalising happen once, in buildSearchIndex, so that a keystroke only filters and sums.
import { ENTRY_TYPES, listEntriesByMonth } from './recordEntries';
import { normalizeSearchText } from './searchText';

// Matches a normalised word such as 8800, 8,800, ¥8800, 8800円 or −¥8,800.
const AMOUNT_PATTERN = /^[-−]?¥?([1-9][\d,]*)円?$/;

/** A yen sign that is typed apart from its digits, or before them, is not a word of its own. */
function splitWords(query) {
  return normalizeSearchText(query)
    .replace(/(\d)\s+円/g, '$1円')
    .split(/\s+/)
    .filter((word) => word !== '' && word !== '¥');
}

function parseAmount(word) {
  const digits = word.match(AMOUNT_PATTERN)?.[1];
  return digits ? Number(digits.replaceAll(',', '')) : null;
}

/**
 * Returns a term, `{ word, amountYen }`, for each word of `query`. `amountYen` is null unless the word
 * reads as an amount. With `areAmountsHidden` it is always null, because a match would reveal it.
 */
export function parseQuery(query, { areAmountsHidden = false } = {}) {
  return splitWords(query).map((word) => ({
    word,
    amountYen: areAmountsHidden ? null : parseAmount(word),
  }));
}

/** An amount matches only in full, whatever its sign. Otherwise "Standard 90" would find ¥9,000. */
export function isAmountMatch(term, amountYen) {
  return term.amountYen === amountYen || term.amountYen === -amountYen;
}

/** `filter` is as for listEntriesByMonth. `getText(entry)` returns the text that finds an entry. */
export function buildSearchIndex(appData, filter, getText) {
  // Most texts repeat, and on a phone each normalisation is a call into the platform.
  const normalizedTexts = new Map();
  function getNormalizedText(entry) {
    const text = getText(entry);
    if (!normalizedTexts.has(text)) normalizedTexts.set(text, normalizeSearchText(text));
    return normalizedTexts.get(text);
  }

  return listEntriesByMonth(appData, filter).map(({ month, entries }) => ({
    month,
    entries,
    texts: entries.map(getNormalizedText),
  }));
}

function isTermMatch(term, entry, text) {
  if (text.includes(term.word)) return true;
  if (term.amountYen === null) return false;
  return isAmountMatch(term, entry.amountYen) || isAmountMatch(term, entry.grossYen);
}

function sumEntriesByType(months) {
  const totals = ENTRY_TYPES.map((type) => ({ type, count: 0, amountYen: 0 }));
  const totalsByType = Object.fromEntries(totals.map((total) => [total.type, total]));
  for (const { entries } of months) {
    for (const { type, amountYen } of entries) {
      const total = totalsByType[type];
      total.count += 1;
      total.amountYen += amountYen;
    }
  }
  return totals.filter((total) => total.count > 0);
}

/**
 * Returns the entries that match every one of `terms`: `months` is `{ month, entries }` for each month
 * that has one, and `totals` is `{ type, count, amountYen }` for each type that has one.
 */
export function searchRecords(searchIndex, terms) {
  const months = searchIndex
    .map(({ month, entries, texts }) => ({
      month,
      entries: entries.filter((entry, index) =>
        terms.every((term) => isTermMatch(term, entry, texts[index])),
      ),
    }))
    .filter(({ entries }) => entries.length > 0);
  return { months, totals: sumEntriesByType(months) };
}
