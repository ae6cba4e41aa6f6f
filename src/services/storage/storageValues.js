/** Android writes a row over 2 MB without an error, and then cannot read it. */
const MAX_VALUE_BYTES = 1_900_000;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** Returns value as JSON text. Throws RangeError when its UTF-8 size exceeds MAX_VALUE_BYTES. */
export function serializeValue(value) {
  const text = JSON.stringify(value);
  // Text of the usual length fits whatever its characters are, so it is not encoded.
  if (text.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_VALUE_BYTES) {
    const byteCount = new TextEncoder().encode(text).length;
    if (byteCount > MAX_VALUE_BYTES) {
      throw new RangeError(`value must be at most ${MAX_VALUE_BYTES} bytes, received ${byteCount}`);
    }
  }
  return text;
}

/** Reads key and never rejects. text is null when the key is absent or the read has failed. */
export async function probeKey(storage, key) {
  try {
    return { key, text: (await storage.get(key)) ?? null, hasFailed: false };
  } catch {
    return { key, text: null, hasFailed: true };
  }
}
