import {
  formatCompactYen,
  formatSignedYen,
  formatSpokenYen,
  formatYen,
  formatYenDigits,
  formatYenInput,
} from '../../src/utils/formatYen';

test.each([
  [0, '¥0'],
  [-0, '¥0'],
  [999, '¥999'],
  [9999999, '¥9,999,999'],
  [-1234, '−¥1,234'],
])('formatYen(%d) is %s', (amountYen, expectedText) => {
  expect(formatYen(amountYen)).toBe(expectedText);
});

test.each([
  [13000, '+¥13,000'],
  [0, '¥0'],
  [-500, '−¥500'],
])('formatSignedYen(%d) is %s', (amountYen, expectedText) => {
  expect(formatSignedYen(amountYen)).toBe(expectedText);
});

test.each([
  [33920, '33,920'],
  [-4200, '−4,200'],
])('formatYenDigits(%d) is %s', (amountYen, expectedText) => {
  expect(formatYenDigits(amountYen)).toBe(expectedText);
});

test.each([
  [500, '500'],
  [25000, '25k'],
  [-2500, '−2.5k'],
  [1500000, '1.5M'],
])('formatCompactYen(%d) is %s', (amountYen, expectedText) => {
  expect(formatCompactYen(amountYen)).toBe(expectedText);
});

test.each([
  [33920, '33,920 yen'],
  [-1234, 'minus 1,234 yen'],
])('formatSpokenYen(%d) is %s', (amountYen, expectedText) => {
  expect(formatSpokenYen(amountYen)).toBe(expectedText);
});

test.each([
  ['1120', '1,120'],
  ['', ''],
  ['0120', '0120'],
  ['1,2000', '1,2000'],
  ['1.2000', '1.2000'],
])('formatYenInput(%j) is %j', (text, expectedText) => {
  expect(formatYenInput(text)).toBe(expectedText);
});
