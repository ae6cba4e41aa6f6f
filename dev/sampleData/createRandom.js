import { sumBy } from '../../src/utils/arrays';

const UINT32_RANGE = 2 ** 32;

/** Returns pseudo-random functions that repeat for an equal `seed`, unlike Math.random. */
export function createRandom(seed) {
  let state = seed;

  /** The Mulberry32 generator. */
  function getUint32() {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return (bits ^ (bits >>> 14)) >>> 0;
  }

  /** Both bounds are inclusive. */
  function getInteger(min, max) {
    return min + (getUint32() % (max - min + 1));
  }

  function getBoolean(probability) {
    return getUint32() < probability * UINT32_RANGE;
  }

  function pickItem(items) {
    return items[getInteger(0, items.length - 1)];
  }

  /** Returns an index of `weights`, which are integers, in proportion to its weight. */
  function pickIndex(weights) {
    let remainingWeight = getInteger(1, sumBy(weights, Number));
    return weights.findIndex((weight) => {
      remainingWeight -= weight;
      return remainingWeight <= 0;
    });
  }

  /** Returns an id in the format of a UUID, so that records have their real size. */
  function createId() {
    const getHexDigits = () => getUint32().toString(16).padStart(8, '0');
    const digits = getHexDigits() + getHexDigits() + getHexDigits() + getHexDigits();
    return digits.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  }

  return { getInteger, getBoolean, pickItem, pickIndex, createId };
}
