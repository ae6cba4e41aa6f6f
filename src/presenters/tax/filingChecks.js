// Each function returns the `{ title, caption }` of one result of checkFiling.
import { offsetPeriod } from '../../domain/dates';
import { LARGE_EXPENSE_YEN } from '../../domain/reports/tax/expenseChecks';
import { formatMonthName } from '../../utils/formatDate';
import { formatQuantity } from '../../utils/formatText';

function formatMonths(months) {
  const names = months.map(formatMonthName);
  if (months.length <= 2) return `in ${names.join(' or ')}`;
  const areConsecutive = offsetPeriod(months[0], months.length - 1) === months.at(-1);
  return areConsecutive ? `from ${names[0]} to ${names.at(-1)}` : `in ${months.length} months`;
}

export function describeMonthsWithoutIncome(months) {
  return {
    title: `No income ${formatMonths(months)}`,
    caption: 'Add monthly totals from before Tedori',
  };
}

export function describeUnexplainedExpenses(count) {
  return {
    title: `${formatQuantity(count, '“Other” expense')} ${count === 1 ? 'has' : 'have'} no memo`,
    caption: `Your books need to say what ${count === 1 ? 'it was' : 'they were'}`,
  };
}

export function describeLargeExpenses(count, formatYen) {
  return {
    title: `${formatQuantity(count, 'item')} of ${formatYen(LARGE_EXPENSE_YEN)} or more`,
    caption: 'No depreciation 減価償却 is applied',
  };
}
