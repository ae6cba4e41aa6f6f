const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** Returns true when `text` takes more than `maxByteCount` bytes in UTF-8. */
export function exceedsByteCount(text, maxByteCount) {
  // Text of the usual length fits whatever its characters are, so it is not encoded.
  return (
    text.length * MAX_UTF8_BYTES_PER_CODE_UNIT > maxByteCount &&
    new TextEncoder().encode(text).length > maxByteCount
  );
}
