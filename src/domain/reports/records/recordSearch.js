// Sorting and normalising happen once, in the index, so that a keystroke only filters and sums.
import { listMonthsWithRecords } from '../../document/datedRecords';
import { ENTRY_TYPES, listMonthDependencies, listMonthEntries } from './recordEntries';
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

/** Ignores the sign. A `term` with `isPrefix` matches the leading digits of `amountYen`. */
export function isAmountMatch(term, amountYen) {
  if (!term.isPrefix) return term.amountYen === amountYen || term.amountYen === -amountYen;
  return `${Math.abs(amountYen)}`.startsWith(term.amountYen);
}

/**
 * Returns `buildSearchIndex(appData, filter)`, which lists `{ month, entries }`, newest first, and adds
 * the normalised `getText(entry)` to each entry as `searchText`. `filter` is as for listMonthEntries,
 * with an optional `period`: a year or a month. For the same `filter`, it rebuilds only edited months.
 */
export function createSearchIndexBuilder(getText) {
  const monthCache = new Map();
  // Most texts repeat, and on a phone each normalisation is a call into the platform.
  const normalizedTexts = new Map();

  function addSearchText(entry) {
    const text = getText(entry);
    if (!normalizedTexts.has(text)) normalizedTexts.set(text, normalizeSearchText(text));
    entry.searchText = normalizedTexts.get(text);
  }

  function getMonthEntries(appData, month, filter) {
    const dependencies = [filter, ...listMonthDependencies(appData, month)];
    const cached = monthCache.get(month);
    if (cached?.dependencies.every((value, index) => value === dependencies[index])) {
      return cached.entries;
    }
    const entries = listMonthEntries(appData, month, filter);
    entries.forEach(addSearchText);
    monthCache.set(month, { dependencies, entries });
    return entries;
  }

  return function buildSearchIndex(appData, filter) {
    return listMonthsWithRecords(appData)
      .filter((month) => !filter.period || month.startsWith(filter.period))
      .map((month) => ({ month, entries: getMonthEntries(appData, month, filter) }));
  };
}

function filterEntries(entries, term) {
  return entries.filter(
    ({ searchText, amountYen, grossYen }) =>
      searchText.includes(term.word) ||
      (term.amountYen !== null &&
        (isAmountMatch(term, amountYen) || isAmountMatch(term, grossYen))),
  );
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

function matchTerms(searchIndex, terms) {
  const months = searchIndex
    .map(({ month, entries }) => ({ month, entries: terms.reduce(filterEntries, entries) }))
    .filter(({ entries }) => entries.length > 0);
  return { months, totals: sumEntriesByType(months), terms };
}

/**
 * Returns the entries that match every term: `months` is `{ month, entries }` for each month that has
 * one, and `totals` is `{ type, count, amountYen }` for each type that has one.
 *
 * Amounts match in full, so that "Standard 90" does not also find ¥9,000. If nothing matches, they are
 * taken as half typed, so that 88 finds ¥8,800. The result's `terms` then have `isPrefix`.
 */
export function searchRecords(searchIndex, terms) {
  const result = matchTerms(searchIndex, terms);
  if (result.months.length > 0 || terms.every((term) => term.amountYen === null)) return result;
  const prefixTerms = terms.map((term) => ({ ...term, isPrefix: term.amountYen !== null }));
  return matchTerms(searchIndex, prefixTerms);
}
