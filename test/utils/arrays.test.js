import { createRange, findById, groupBy, sortBy, sumBy, updateById } from '../../src/utils/arrays';

const records = Object.freeze([
  { id: 'a', size: 10 },
  { id: 'b', size: 9 },
  { id: 'c', size: 10 },
]);
const [first, second, third] = records;
const getSize = (record) => record.size;

test.each([
  [29, records],
  [0, []],
])('sumBy gives %i', (expectedSum, items) => {
  expect(sumBy(items, getSize)).toBe(expectedSum);
});

test('groupBy keeps the order of keys and of items', () => {
  expect([...groupBy(records, getSize)]).toEqual([
    [10, [first, third]],
    [9, [second]],
  ]);
});

test('sortBy compares numbers by value and keeps the order of equal keys', () => {
  expect(sortBy(records, getSize)).toEqual([second, first, third]);
});

test('createRange counts up from start', () => {
  expect(createRange(-1, 3)).toEqual([-1, 0, 1]);
});

test.each([
  ['b', second],
  ['unknown', undefined],
])('findById looks up %s', (id, expectedRecord) => {
  expect(findById(records, id)).toBe(expectedRecord);
});

test('updateById merges fields into a copy of one record', () => {
  expect(updateById(records, 'b', { size: 1 })).toEqual([first, { id: 'b', size: 1 }, third]);
  expect(second.size).toBe(9);
});
