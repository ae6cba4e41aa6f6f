import { createChartScale } from '../../../src/components/charts/chartScale';

const FRAME = { width: 140, height: 130, padding: { top: 10, right: 10, bottom: 20, left: 10 } };

function createScale(values) {
  return createChartScale(
    FRAME,
    values.map((y) => ({ y })),
    12,
  );
}

test.each([
  [[644530], [0, 200000, 400000, 600000]],
  [
    [-4200, 6000],
    [0, 5000],
  ],
  [[-9000], [-7500, -5000, -2500, 0]],
  [[1], [0, 250, 500, 750, 1000]],
])('the ticks for %j are %j', (values, expected) => {
  expect(createScale(values).yTicks).toEqual(expected);
});

test('scaleX returns the centre of a slot', () => {
  expect([1, 12].map(createScale([5000]).scaleX)).toEqual([15, 125]);
});

test('scaleY raises the zero line above a negative value', () => {
  expect([3000, 0, -1000].map(createScale([-1000, 3000]).scaleY)).toEqual([10, 85, 110]);
});
