// Converts a workplace's stored pay to the values of its draft. Numbers are text, except in `rules`,
// which a rule's own form has already parsed.
import { listActiveMenuItems } from '../../domain/edits/menu';
import { RATE_FIELD_NAMES } from '../../domain/pay/commission';
import { getClosingDay } from '../../domain/pay/payPeriods';
import { differsByCustomerType, getPayScheme } from '../../domain/pay/payScheme';
import { getCurrentPayTerms } from '../../domain/pay/payTerms';
import { toInputText } from '../../utils/formatText';
import { mapValues, pickBy, pickKeys } from '../../utils/objects';
import { copyWalkInPay, toFixedPayTexts } from '../menu/fixedPayValues';
import { getRuleValues } from './ruleValues';
import { toTierValues } from './tierValues';

const NUMBER_FIELD_NAMES = [
  ...Object.values(RATE_FIELD_NAMES),
  'hourlyRateYen',
  'nominationFeeYen',
  'nominationFeeSharePct',
  'regularFeeYen',
  'regularFeeSharePct',
  'withholdingPct',
];

/** Returns the courses whose fixed pay the choice of Share ends. Archived ones follow the others. */
function listFixedPayCourseIds({ fixedPayByCourseId }, activeCourses) {
  if (!activeCourses.some((course) => course.fixedPayYen)) return [];
  return Object.keys(pickBy(fixedPayByCourseId, Boolean));
}

export function toDraftValues(appData, workplace) {
  const terms = getCurrentPayTerms(appData, workplace.id);
  const courses = listActiveMenuItems(appData, 'courses', workplace.id);
  return {
    ...mapValues(pickKeys(terms, NUMBER_FIELD_NAMES), (value) => toInputText(value)),
    ...toTierValues(terms),
    name: workplace.name,
    payScheme: getPayScheme(terms, courses),
    isPayByType: courses.some((course) => differsByCustomerType(course.fixedPayYen)),
    fixedPayRows: courses.map((course) => ({
      courseId: course.id,
      fixedPayYen: toFixedPayTexts(course.fixedPayYen),
    })),
    fixedPayCourseIds: listFixedPayCourseIds(terms, courses),
    payCycle: terms.payCycle,
    closingDay: getClosingDay(appData, workplace.id),
    withholdingOn: terms.withholdingOn,
    rules: getRuleValues(workplace),
  };
}

function findFixedPay({ fixedPayRows }, courseId) {
  return fixedPayRows.find((row) => row.courseId === courseId)?.fixedPayYen;
}

/**
 * Returns the draft's `values` after an edit of the menu changed the stored ones from `previous` to
 * `stored`. Typed amounts stay, unless that course's own fixed pay was saved since.
 */
export function rebaseDraftValues(values, { previous, stored }) {
  function rebaseRow({ courseId, fixedPayYen }) {
    const isUnchanged =
      JSON.stringify(fixedPayYen) === JSON.stringify(findFixedPay(previous, courseId));
    if (!isUnchanged) return { courseId, fixedPayYen };
    const typedPay = findFixedPay(values, courseId);
    return { courseId, fixedPayYen: values.isPayByType ? typedPay : copyWalkInPay(typedPay) };
  }

  const fixedPayRows = stored.fixedPayRows.map(rebaseRow);
  return {
    ...values,
    payScheme: values.payScheme === previous.payScheme ? stored.payScheme : values.payScheme,
    isPayByType: fixedPayRows.some((row) => differsByCustomerType(row.fixedPayYen)),
    fixedPayRows,
    fixedPayCourseIds: stored.fixedPayCourseIds,
  };
}
