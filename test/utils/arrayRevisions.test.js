import { getSharedPrefixLength, registerRevision } from '../../src/utils/arrayRevisions';

function replaceItem(array, index) {
  const nextArray = array.with(index, 'changed');
  registerRevision(nextArray, array, index);
  return nextArray;
}

test('the shared prefix ends at the earliest change since the ancestor', () => {
  const ancestor = ['a', 'b', 'c', 'd'];

  expect(getSharedPrefixLength(replaceItem(replaceItem(ancestor, 1), 3), ancestor)).toBe(1);
});

test('changes from before the ancestor do not shorten the prefix', () => {
  const ancestor = replaceItem(['a', 'b', 'c', 'd'], 0);

  expect(getSharedPrefixLength(replaceItem(ancestor, 3), ancestor)).toBe(3);
});

test('nothing is known to be shared with a descendant, as after an undo', () => {
  const array = ['a', 'b'];

  expect(getSharedPrefixLength(array, replaceItem(array, 1))).toBe(0);
});

test('nothing is known to be shared between two branches', () => {
  const ancestor = ['a', 'b', 'c'];

  expect(getSharedPrefixLength(replaceItem(ancestor, 2), replaceItem(ancestor, 0))).toBe(0);
});
