import { offsetPeriod } from '../../domain/dates';
import { calculateTotals } from '../../domain/pay/totals';
import { createRange } from '../../utils/arrays';
import { formatMonthName } from '../../utils/formatDate';
import { formatInteger, formatQuantity } from '../../utils/formatText';
import { hasAmount } from '../ledger';

const RECENT_MONTH_COUNT = 3;

function describeProgress({ progressPct, goalYen, hasOtherWorkplaces }, formatYen) {
  const percentText = `${formatInteger(progressPct)}%`;
  return hasOtherWorkplaces
    ? `All workplaces: ${percentText} of ${formatYen(goalYen)}`
    : `${percentText} of your ${formatYen(goalYen)} goal`;
}

function describeRemainder({ remainingYen, remainingDayCount, isMonthOver }, formatYen) {
  if (remainingYen === 0) return 'Goal reached';
  if (isMonthOver) return `${formatYen(remainingYen)} short`;
  if (remainingDayCount === null) return `${formatYen(remainingYen)} to go`;
  return `About ${formatQuantity(remainingDayCount, 'more day')}`;
}

function describePace({ progressPct, pacePct }) {
  if (pacePct === null) return null;
  return progressPct < pacePct ? 'behind today’s pace' : 'on pace';
}

/** Words a result of calculateGoalProgress. `paceText` is the text alternative of the pace mark. */
export function describeGoalProgress(progress, formatYen) {
  return {
    progressText: describeProgress(progress, formatYen),
    remainderText: describeRemainder(progress, formatYen),
    paceText: describePace(progress),
  };
}

/** Returns a ledger line for each of the last months before `month` that has a take-home. */
export function listRecentMonthLines(appData, month) {
  return createRange(1, RECENT_MONTH_COUNT)
    .map((offset) => offsetPeriod(month, -offset))
    .map((period) => ({
      label: formatMonthName(period),
      amountYen: calculateTotals(appData, { period, workplaceId: null }).takeHomeYen,
      role: 'item',
    }))
    .filter(hasAmount);
}
