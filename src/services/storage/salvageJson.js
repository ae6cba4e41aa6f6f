// Reads the intact parts of JSON text that JSON.parse rejects. It completes and guesses nothing: an
// object is returned only if its own text parses.
import { parseValue } from './storageValues';

// A brace, or a string. A quote inside a string is escaped, so `{"key":` always starts an object. No
// string may span one, which resynchronizes the scan after damage has unbalanced the quotes.
const TOKEN_PATTERN = /[{}]|"[^"\\{]*(?:(?:\\.|\{(?!\s*"\w+"\s*:))[^"\\{]*)*"/g;

/** Returns each object in text that is intact, at any depth, in the order in which they end. */
function listIntactObjects(text) {
  const objects = [];
  const startIndexes = [];
  for (const { 0: token, index } of text.matchAll(TOKEN_PATTERN)) {
    if (token === '{') {
      startIndexes.push(index);
    } else if (token === '}' && startIndexes.length > 0) {
      objects.push(parseValue(text.slice(startIndexes.pop(), index + 1)));
    }
  }
  return objects.filter(Boolean);
}

/** Returns the array that text starts with or, if it is damaged, its intact objects that have an id. */
export function salvageArray(text) {
  const value = parseValue(text.slice(0, text.lastIndexOf(']') + 1));
  if (Array.isArray(value)) return { records: value, isValidJson: true };
  return {
    records: listIntactObjects(text).filter((object) => 'id' in object),
    isValidJson: false,
  };
}

/** Returns a Map from each of fieldNames that occurs in text to the text from its value to the next. */
function splitFields(text, fieldNames) {
  const [, ...parts] = text.split(new RegExp(`"(${fieldNames.join('|')})"\\s*:\\s*(?=[[{])`));
  const textsByName = new Map();
  for (let index = 0; index < parts.length; index += 2) {
    textsByName.set(parts[index], parts[index + 1]);
  }
  return textsByName;
}

/**
 * Reads malformed text that held an object of `meta` and the arrays arrayNames. Returns `content`, and
 * the `truncatedNames` of the arrays that may have lost records.
 */
export function salvageObject(text, arrayNames) {
  const textsByName = splitFields(text, ['meta', ...arrayNames]);
  const content = { meta: listIntactObjects(textsByName.get('meta') ?? '')[0] };
  const truncatedNames = [];
  for (const name of arrayNames) {
    const { records, isValidJson } = salvageArray(textsByName.get(name) ?? '');
    content[name] = records;
    if (!isValidJson) truncatedNames.push(name);
  }
  return { content, truncatedNames };
}
