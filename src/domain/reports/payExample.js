import { listActiveMenuItems } from '../edits/menu';
import { calculateCommission } from '../pay/commission';
import { calculateDayPay } from '../pay/dayRules';
import { createCourseSnapshot } from '../pay/snapshots';

const FALLBACK_COURSE = { name: '60-minute course', minutes: 60, priceYen: 10000 };

/** Prefers a course that is paid by rate, since fixed pay would not show what a rate changes. */
export function getExampleCourse(appData, workplaceId) {
  const courses = listActiveMenuItems(appData, 'courses', workplaceId);
  return courses.find((course) => !course.fixedPayYen) ?? courses[0] ?? FALLBACK_COURSE;
}

/** Returns calculateCommission for a walk-in `course` before any tier, with `treatmentFields` set. */
export function calculateExample(course, payTerms, treatmentFields) {
  const treatment = {
    ...createCourseSnapshot(course),
    startTime: '12:00',
    customerType: 'free',
    optionSnap: [],
    extensionMinutes: 0,
    ...treatmentFields,
  };
  return calculateCommission(treatment, payTerms, 0);
}

/** Returns calculateDayPay for a day of `treatmentCount` walk-ins for `course`. */
export function calculateExampleDay(course, payTerms, treatmentCount) {
  const treatments = Array(treatmentCount).fill(calculateExample(course, payTerms));
  return calculateDayPay({ treatments, payTerms });
}

export function calculateExampleAllowance(payTerms, dayCount) {
  return payTerms.dailyAllowanceYen * dayCount;
}
