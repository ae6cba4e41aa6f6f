import { getPayPeriodRange } from '../../domain/pay/payPeriods';
import { listStatementRanges } from '../../domain/reports/payout/statementDays';
import { formatDayAndMonth } from '../../utils/formatDate';

function formatRange({ firstDate, lastDate }) {
  const dates = [...new Set([firstDate, lastDate])];
  return dates.map(formatDayAndMonth).join(' to ');
}

/** 'Covers 16 September to 15 October', or null when a month's pay period is the calendar month. */
export function describePayPeriod(appData, scope) {
  const rangesText = listStatementRanges(appData, scope).map(formatRange).join(' and ');
  const isCalendarMonth = rangesText === formatRange(getPayPeriodRange(scope.period, null));
  return isCalendarMonth ? null : `Covers ${rangesText}`;
}
