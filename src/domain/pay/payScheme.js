import { getCourseFixedPay } from './payTerms';

/** Returns those of a workplace's `courses` that are not archived and have fixed pay under `terms`. */
export function listFixedPayCourses(terms, courses) {
  return courses.filter((course) => !course.archived && getCourseFixedPay(terms, course));
}

/**
 * Returns 'hourly' for that payMethod. Under salesShare it returns 'fixed', 'mixed' or 'share', when
 * all, some or none of the workplace's unarchived `courses` have fixed pay.
 */
export function getPayScheme(terms, courses) {
  if (terms.payMethod === 'hourly') return 'hourly';
  const fixedPayCount = listFixedPayCourses(terms, courses).length;
  if (fixedPayCount === 0) return 'share';
  return fixedPayCount === courses.filter((course) => !course.archived).length ? 'fixed' : 'mixed';
}

/** Returns true when a course's `fixedPayYen`, which may be absent, has more than one amount. */
export function differsByCustomerType(fixedPayYen) {
  return new Set(Object.values(fixedPayYen ?? {})).size > 1;
}

/** Returns what the base rates of `terms` still price on a fixed-pay course: 'extension', 'discount'. */
export function listRateUses(terms) {
  return [
    terms.extensionPriceYen > 0 && terms.extensionFixedPayYen === null && 'extension',
    terms.discountPolicy === 'beforeRate' && 'discount',
  ].filter(Boolean);
}
