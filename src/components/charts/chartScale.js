import { createRange } from '../../utils/arrays';

// Keeps the ticks on whole yen when the values are tiny.
const MIN_AXIS_YEN = 1000;
const MAX_TICK_INTERVAL_COUNT = 4;
const TICK_STEP_FACTORS = [1, 2, 2.5, 5, 10];

/** Returns the multiples of a round step from `minYen` to `maxYen`. */
function listTicks(minYen, maxYen) {
  const minStepYen = (maxYen - minYen) / MAX_TICK_INTERVAL_COUNT;
  const magnitudeYen = 10 ** Math.floor(Math.log10(minStepYen));
  const stepYen =
    magnitudeYen * TICK_STEP_FACTORS.find((factor) => magnitudeYen * factor >= minStepYen);
  const firstIndex = Math.ceil(minYen / stepYen);
  const tickCount = Math.floor(maxYen / stepYen) - firstIndex + 1;
  return createRange(firstIndex, tickCount).map((index) => index * stepYen);
}

/** Returns Victory's `domain` for `points`, and the functions that place a value where Victory does. */
export function createChartScale({ width, height, padding }, points, slotCount) {
  const values = points.map((point) => point.y);
  const minYen = Math.min(0, ...values);
  const maxYen = Math.max(MIN_AXIS_YEN, ...values);
  const plotWidth = width - padding.left - padding.right;
  const plotHeight = height - padding.top - padding.bottom;
  return {
    domain: { x: [0.5, slotCount + 0.5], y: [minYen, maxYen] },
    yTicks: listTicks(minYen, maxYen),
    scaleX: (x) => padding.left + ((x - 0.5) / slotCount) * plotWidth,
    scaleY: (y) => padding.top + ((maxYen - y) / (maxYen - minYen)) * plotHeight,
  };
}
