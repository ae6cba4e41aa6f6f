import { TEMPLATE_ICONS } from '../constants/icons';
import { listActiveMenuItems } from '../domain/edits/menu';
import { getPayScheme } from '../domain/pay/payScheme';
import { formatQuantity, joinCaption } from '../utils/formatText';
import { PAY_SCHEME_LABELS } from './labels';

function formatRange(values, formatValue) {
  const bounds = new Set([Math.min(...values), Math.max(...values)]);
  return [...bounds].map(formatValue).join('–');
}

/** '50%', or '50–60%' when the rate depends on the customer type. */
export function formatRateRange({ rateFreePct, rateNominatedPct, rateRegularPct }) {
  return `${formatRange([rateFreePct, rateNominatedPct, rateRegularPct], String)}%`;
}

/** '¥2,230', or '¥1,120–¥3,350' when `courses` have more than one amount. */
function formatFixedPayRange(courses, formatYen) {
  const amountsYen = courses.flatMap((course) => Object.values(course.fixedPayYen));
  return formatRange(amountsYen, formatYen);
}

/** 'fixed pay ¥2,230', or null for a menu item that has no fixed pay in force. */
export function formatFixedPayCaption(item, workplace, formatYen) {
  if (!item.fixedPayYen || workplace.payMethod === 'hourly') return null;
  return `fixed pay ${formatFixedPayRange([item], formatYen)}`;
}

/** 'Share of sales · 50–60%', 'Fixed pay · ¥1,120–¥3,350' or 'Hourly · ¥2,400'. */
export function formatPaySummary(appData, workplace, formatYen) {
  const courses = listActiveMenuItems(appData, 'courses', workplace.id);
  const payScheme = getPayScheme(workplace, courses);
  const label = PAY_SCHEME_LABELS[payScheme];
  if (payScheme === 'hourly') return joinCaption(label, formatYen(workplace.hourlyRateYen));
  if (payScheme === 'fixed') return joinCaption(label, formatFixedPayRange(courses, formatYen));
  return joinCaption(label, formatRateRange(workplace));
}

/** Returns the ListRow props that present a workplace. */
export function getWorkplaceRowProps(appData, workplace, formatYen) {
  return {
    icon: TEMPLATE_ICONS[workplace.template],
    title: workplace.name,
    caption: formatPaySummary(appData, workplace, formatYen),
    ...(workplace.archived && { tone: 'neutral', badge: { label: 'Archived', tone: 'neutral' } }),
  };
}

/** Words a result of countWorkplaceRecords: '2 treatments and 1 expense'. */
export function formatWorkplaceRecordCounts({ treatmentCount, expenseCount, payItemCount }) {
  const treatmentsText = formatQuantity(treatmentCount, 'treatment');
  const expensesText = formatQuantity(expenseCount, 'expense');
  if (payItemCount === 0) return `${treatmentsText} and ${expensesText}`;
  return `${treatmentsText}, ${expensesText} and ${formatQuantity(payItemCount, 'record')} of other pay or salon charges`;
}
