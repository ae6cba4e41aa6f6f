/** Returns an object with the keys of `object`, and `getValue(value, key)` for each. */
export function mapValues(object, getValue) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, getValue(value, key)]),
  );
}

/** Returns the entries of `object` for which `isKept(value, key)` is true. */
export function pickBy(object, isKept) {
  return Object.fromEntries(Object.entries(object).filter(([key, value]) => isKept(value, key)));
}

/** Returns those of `keys` that `object` has, in the order of `keys`. */
export function pickKeys(object, keys) {
  return Object.fromEntries(keys.filter((key) => key in object).map((key) => [key, object[key]]));
}
