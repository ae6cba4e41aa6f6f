/** Caches `compute(input)` for as long as `input`, an immutable object, is referenced. */
export function memoizeByIdentity(compute) {
  const cache = new WeakMap();
  return (input) => {
    if (!cache.has(input)) cache.set(input, compute(input));
    return cache.get(input);
  };
}
