import {
  formatQuantity,
  formatInteger,
  joinAccessibilityLabel,
  joinCaption,
  toInputText,
} from '../../src/utils/formatText';

test.each([
  [100, '100'],
  [1000, '1,000'],
  [123456789012, '123,456,789,012'],
])('formatInteger(%i) is %s', (value, expectedText) => {
  expect(formatInteger(value)).toBe(expectedText);
});

test.each([
  [0, '0 courses'],
  [1, '1 course'],
  [1200, '1,200 courses'],
])('formatQuantity(%i) is %s', (count, expectedText) => {
  expect(formatQuantity(count, 'course')).toBe(expectedText);
});

test('joinCaption skips absent parts', () => {
  expect(joinCaption('60 min', false, undefined, 'Regular')).toBe('60 min · Regular');
});

test('joinAccessibilityLabel skips absent parts', () => {
  expect(joinAccessibilityLabel('Friday', '', 'today')).toBe('Friday, today');
});

test.each([
  [0, undefined, '0'],
  [null, undefined, ''],
  [0, 0, ''],
  [undefined, 0, ''],
])('toInputText(%s, %s) is %j', (value, blankValue, expectedText) => {
  expect(toInputText(value, blankValue)).toBe(expectedText);
});
