// Courses and options belong to one workplace, so a treatment that moves needs those of the other.
import { findById } from '../../utils/arrays';

/**
 * Returns the item of `targetItems` with the name of `item`. Where either menu has several of that name,
 * the minutes must match too, and then one with the same price wins.
 */
function findMatchingItem(item, { sourceItems, targetItems }) {
  const hasSameName = ({ name }) => name === item.name;
  const candidates = targetItems.filter(hasSameName);
  if (candidates.length === 1 && sourceItems.filter(hasSameName).length === 1) return candidates[0];
  const matches = candidates.filter(({ minutes }) => minutes === item.minutes);
  return matches.find(({ priceYen }) => priceYen === item.priceYen) ?? matches[0];
}

/**
 * Maps `{ courseId, optionIds }` from `sourceMenu` to `targetMenu`, both results of getSelectableMenu.
 * An item without a match is dropped. `isExact` is false then, and when the course's minutes differ.
 */
export function matchMenuChoices(sourceMenu, targetMenu, { courseId, optionIds }) {
  const courses = { sourceItems: sourceMenu.courses, targetItems: targetMenu.courses };
  const options = { sourceItems: sourceMenu.options, targetItems: targetMenu.options };
  const course = findById(sourceMenu.courses, courseId);
  const matchingCourse = course && findMatchingItem(course, courses);
  const matchingOptionIds = new Set(
    optionIds.flatMap(
      (id) => findMatchingItem(findById(sourceMenu.options, id), options)?.id ?? [],
    ),
  );
  const hasSameMinutes = Boolean(matchingCourse) && matchingCourse.minutes === course.minutes;
  return {
    courseId: matchingCourse?.id ?? null,
    optionIds: [...matchingOptionIds],
    isExact: hasSameMinutes && matchingOptionIds.size === optionIds.length,
  };
}
