import { salvageArray, salvageObject } from '../../../src/services/storage/salvageJson';

const RECORDS = [
  { id: 'a', note: 'ends in },{' },
  { id: 'b', optionSnap: [{ name: 'Oil' }, { name: '}' }], note: '\\' },
  { id: 'c', note: '{"id":"typed by the user"}' },
];
const TEXT = JSON.stringify(RECORDS);

test('salvageArray returns an intact array', () => {
  expect(salvageArray(TEXT)).toEqual({ records: RECORDS, isValidJson: true });
});

test('salvageArray takes no text of a note for a record', () => {
  expect(salvageArray(TEXT.slice(0, -1))).toEqual({ records: RECORDS, isValidJson: false });
});

test('salvageArray keeps the neighbours of a record, wherever it is cut', () => {
  const recordText = JSON.stringify(RECORDS[1]);
  for (let length = 1; length < recordText.length; length += 1) {
    for (const remainder of [recordText.slice(0, length), recordText.slice(length)]) {
      expect(salvageArray(TEXT.replace(recordText, remainder)).records).toEqual([
        RECORDS[0],
        RECORDS[2],
      ]);
    }
  }
});

test('salvageObject reads indented text, and names the arrays that are cut or absent', () => {
  const text = JSON.stringify(
    { meta: { schemaVersion: 2 }, first: RECORDS, second: RECORDS },
    null,
    2,
  );

  expect(salvageObject(text.slice(0, -20), ['first', 'second', 'third'])).toEqual({
    content: { meta: { schemaVersion: 2 }, first: RECORDS, second: RECORDS.slice(0, 2), third: [] },
    truncatedNames: ['second', 'third'],
  });
});
