export const BASIS_POINTS_PER_UNIT = 10000;

/** Converts a percentage with up to two decimals to an integer: 10.21 → 1021. */
export function toBasisPoints(ratePct) {
  return Math.round(ratePct * 100);
}

/** Returns floor(amountYen × ratePct / 100). In floating point, 11000 * 0.7 is below 7700. */
export function applyRate(amountYen, ratePct) {
  return Math.floor((amountYen * toBasisPoints(ratePct)) / BASIS_POINTS_PER_UNIT);
}

/** Adds two percentages without floating-point residue. */
export function addRates(firstPct, secondPct) {
  return (toBasisPoints(firstPct) + toBasisPoints(secondPct)) / 100;
}

/** Returns the floored amount for `minutes`, given the amount for `unitMinutes`. */
export function prorateAmount(unitAmountYen, minutes, unitMinutes) {
  return Math.floor((unitAmountYen * minutes) / unitMinutes);
}
