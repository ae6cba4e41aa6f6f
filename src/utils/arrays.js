/** Totals call this for each treatment. Without a JIT, an indexed loop beats reduce and for...of. */
export function sumBy(items, getValue) {
  let sum = 0;
  for (let index = 0; index < items.length; index += 1) sum += getValue(items[index]);
  return sum;
}

/** Like flatMap, which takes about ten times as long under node --jitless. */
export function concatBy(items, getArray) {
  return [].concat(...items.map(getArray));
}

/** Returns a Map from each key to the items that have it, in their original order. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

/** Returns a copy in stable ascending order of a number or string key. */
export function sortBy(items, getKey) {
  return [...items].sort((first, second) => {
    const firstKey = getKey(first);
    const secondKey = getKey(second);
    if (firstKey === secondKey) return 0;
    return firstKey < secondKey ? -1 : 1;
  });
}

/** Returns the integers from `start`, `count` in all. */
export function createRange(start, count) {
  return Array.from({ length: count }, (_, index) => start + index);
}

/** Searches from the end, where the most recent records are. */
export function findById(records, id) {
  return records.findLast((record) => record.id === id);
}

/** Returns a copy of `records` in which the record with `id` has `fields` merged in. */
export function updateById(records, id, fields) {
  return records.map((record) => (record.id === id ? { ...record, ...fields } : record));
}
