import { exceedsByteCount } from '../../utils/exceedsByteCount';

/** Android writes a row over 2 MB without an error, and then cannot read it. */
const MAX_VALUE_BYTES = 1_900_000;

/** Returns value as JSON text. Throws RangeError when its UTF-8 size exceeds MAX_VALUE_BYTES. */
export function serializeValue(value) {
  const text = JSON.stringify(value);
  if (exceedsByteCount(text, MAX_VALUE_BYTES)) {
    throw new RangeError(`value must serialize to at most ${MAX_VALUE_BYTES} bytes`);
  }
  return text;
}

/** Returns the JSON value in text, or null when text is null or malformed. */
export function parseValue(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Awaits the result of storage.get. text is null when the key is absent or the read has failed. */
export async function settleRead(readPromise) {
  try {
    return { text: (await readPromise) ?? null, hasFailed: false };
  } catch {
    return { text: null, hasFailed: true };
  }
}

/** For the rejection of a clean-up that a later operation repeats. */
export function ignoreError() {}
