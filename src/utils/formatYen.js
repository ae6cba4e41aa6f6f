// Screens and components reach these through useYenFormatter, which can hide amounts.
import { formatInteger } from './formatText';

function getSign(amountYen) {
  return amountYen < 0 ? '−' : '';
}

/** 12345 → '¥12,345'; -1234 → '−¥1,234'. */
export function formatYen(amountYen) {
  return `${getSign(amountYen)}¥${formatInteger(Math.abs(amountYen))}`;
}

/** 12345 → '+¥12,345'. */
export function formatSignedYen(amountYen) {
  return `${amountYen > 0 ? '+' : ''}${formatYen(amountYen)}`;
}

/** 12345 → '12,345', for grids and tables. */
export function formatYenDigits(amountYen) {
  return `${getSign(amountYen)}${formatInteger(Math.abs(amountYen))}`;
}

/** 25000 → '25k'; 1500000 → '1.5M', for the round values of a chart axis. */
export function formatCompactYen(amountYen) {
  const magnitudeYen = Math.abs(amountYen);
  if (magnitudeYen >= 1e6) return `${getSign(amountYen)}${magnitudeYen / 1e6}M`;
  if (magnitudeYen >= 1e3) return `${getSign(amountYen)}${magnitudeYen / 1e3}k`;
  return formatYenDigits(amountYen);
}

/** -1234 → 'minus 1,234 yen', for screen readers. */
export function formatSpokenYen(amountYen) {
  return `${amountYen < 0 ? 'minus ' : ''}${formatInteger(Math.abs(amountYen))} yen`;
}

/** '12345' → '12,345'. Any other text of a yen input is returned as it was typed. */
export function formatYenInput(text) {
  return /^[1-9]\d*$/.test(text) ? formatInteger(text) : text;
}
