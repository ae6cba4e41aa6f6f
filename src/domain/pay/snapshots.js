import { calculateSales } from './sales';

/** Returns the fields that a treatment copies from its course. */
export function createCourseSnapshot(course) {
  return {
    courseNameSnap: course.name,
    coursePriceSnap: course.priceYen,
    courseMinutesSnap: course.minutes,
    courseFixedPaySnap: course.fixedPayYen ?? null,
  };
}

/** Returns the entry that a treatment's `optionSnap` copies from an option. */
export function createOptionSnapshot({ name, priceYen, sharePct }) {
  return { name, priceYen, sharePct };
}

/** Returns `course` as it was when `treatment` was logged, or unchanged if it used another. */
export function applyCourseSnapshot(course, treatment) {
  if (treatment?.courseId !== course.id) return course;
  return {
    ...course,
    name: treatment.courseNameSnap,
    priceYen: treatment.coursePriceSnap,
    minutes: treatment.courseMinutesSnap,
    fixedPayYen: treatment.courseFixedPaySnap,
  };
}

/** Returns `option` as it was when `treatment` was logged, or unchanged if it was not selected. */
export function applyOptionSnapshot(option, treatment) {
  if (!treatment?.optionIds.includes(option.id)) return option;
  return { ...option, ...treatment.optionSnap[treatment.optionIds.indexOf(option.id)] };
}

/** Returns `treatment` with its discount and its card payment lowered to what its prices allow. */
export function clampToPrices(treatment, terms) {
  const clamped = { ...treatment };
  if (clamped.discountYen > clamped.coursePriceSnap) clamped.discountYen = clamped.coursePriceSnap;
  const salesYen = calculateSales(clamped, terms);
  if (clamped.cardSalesYen > salesYen) clamped.cardSalesYen = salesYen;
  return clamped;
}
