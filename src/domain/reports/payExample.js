// The figures of the examples that the pay settings show while they are edited.
import { listActiveMenuItems } from '../edits/menu';
import { calculateCommission } from '../pay/commission';
import { calculateDayPay, calculateRounding } from '../pay/dayRules';
import { getCourseFixedPay } from '../pay/payTerms';
import { createCourseSnapshot } from '../pay/snapshots';

const FALLBACK_COURSE = { name: '60-minute course', minutes: 60, priceYen: 10000 };

/**
 * Returns a course with the fixed pay that `payTerms` give it. It prefers one that is paid by rate, since
 * fixed pay would not show what a rate changes.
 */
export function getExampleCourse(appData, payTerms) {
  const courses = listActiveMenuItems(appData, 'courses', payTerms.workplaceId).map((course) => ({
    ...course,
    fixedPayYen: getCourseFixedPay(payTerms, course),
  }));
  return courses.find((course) => !course.fixedPayYen) ?? courses[0] ?? FALLBACK_COURSE;
}

/** Returns calculateCommission for a walk-in `course` at noon, with `treatmentFields` set. */
export function calculateExample(course, payTerms, { tierMeasure = 0, ...treatmentFields } = {}) {
  const treatment = {
    ...createCourseSnapshot(course),
    startTime: '12:00',
    customerType: 'free',
    optionSnap: [],
    extensionMinutes: 0,
    ...treatmentFields,
  };
  return calculateCommission(treatment, payTerms, tierMeasure);
}

/** Returns calculateDayPay for a day of `treatmentCount` walk-ins for `course`. */
export function calculateExampleDay(course, payTerms, { treatmentCount = 1, attendance } = {}) {
  const treatments = Array(treatmentCount).fill(calculateExample(course, payTerms));
  return calculateDayPay({ treatments, attendance, payTerms });
}

export function calculateExampleAllowance(payTerms, dayCount) {
  return payTerms.dailyAllowanceYen * dayCount;
}

export function calculateExampleRoundedPay(payTerms, dueYen) {
  return dueYen + calculateRounding(payTerms, dueYen);
}
