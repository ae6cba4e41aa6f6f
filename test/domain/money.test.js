import { addRates, applyRate, prorateAmount } from '../../src/domain/money';

describe('applyRate', () => {
  test.each([
    [11000, 70, 7700],
    [10000, 57, 5700],
    [10000, 0.29, 29],
  ])('loses no yen to floating point: %i at %d%% is %i', (amountYen, ratePct, expectedYen) => {
    expect(applyRate(amountYen, ratePct)).toBe(expectedYen);
  });

  test.each([
    [1650, 33.33, 549],
    [222222, 10.21, 22688],
    [9999999, 99.99, 9998999],
  ])('rounds down: %i at %d%% is %i', (amountYen, ratePct, expectedYen) => {
    expect(applyRate(amountYen, ratePct)).toBe(expectedYen);
  });
});

test('addRates leaves no floating-point residue', () => {
  expect(addRates(50.1, 0.2)).toBe(50.3);
});

test('prorateAmount rounds down', () => {
  expect(prorateAmount(1000, 20, 30)).toBe(666);
});
