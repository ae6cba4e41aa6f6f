import { joinCaption } from '../utils/formatText';

export function formatCourseCaption({ minutes, priceYen }, formatYen) {
  return joinCaption(`${minutes} min`, formatYen(priceYen));
}

export function formatOptionCaption({ priceYen, sharePct }, formatYen) {
  return joinCaption(formatYen(priceYen), `you keep ${sharePct}%`);
}
