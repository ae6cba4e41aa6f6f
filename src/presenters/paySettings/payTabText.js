// The sentences of the Pay tab. `context` is as for a salon rule's formatExample.
import { listRateUses } from '../../domain/pay/payScheme';
import { calculateExample } from '../../domain/reports/payExample';
import { formatQuantity, joinCaption } from '../../utils/formatText';
import { formatRateRange } from '../workplaceSummary';
import { isSettingOn, SALON_RULES } from './settings';

const RATE_USE_LABELS = { extension: 'extensions', discount: 'discounts' };

export function formatPayExample({ terms, course, formatYen }) {
  const { commissionYen } = calculateExample(course, terms, { customerType: 'nominated' });
  return `A nominated ${course.name} pays ${formatYen(commissionYen)}`;
}

/** 'Your rate of 50% still applies to extensions and discounts.' */
export function formatRateUses({ terms }) {
  const useLabels = listRateUses(terms).map((rateUse) => RATE_USE_LABELS[rateUse]);
  return `Your rate of ${formatRateRange(terms)} still applies to ${useLabels.join(' and ')}.`;
}

export function formatFixedPayExceptions(fixedPayCourses) {
  const subject =
    fixedPayCourses.length === 1
      ? `${fixedPayCourses[0].name} has`
      : `${formatQuantity(fixedPayCourses.length, 'course')} have`;
  return `${subject} fixed pay instead. Change that under Courses.`;
}

/** Names the rules that are on, or a few that can be added. */
export function formatRulesSummary(context) {
  const activeRules = Object.values(SALON_RULES).filter((rule) => isSettingOn(rule, context));
  if (activeRules.length === 0) return 'Add a salon fee, a guarantee or a bonus';
  return joinCaption(...activeRules.map((rule) => rule.label));
}
