import { getPeriodUnit } from '../../domain/dates';
import { findMonthPayout } from '../../domain/reports/payout/monthPayout';
import { useAppData } from '../../hooks/useAppStore';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { describePayPeriod } from '../../presenters/payout/describePayPeriod';
import { describeMonthPayout } from '../../presenters/payout/formatPayout';
import Notice from '../common/Notice';

function describePeriod(appData, scope, formatYen) {
  if (getPeriodUnit(scope.period) === 'month') return describePayPeriod(appData, scope);
  const monthPayout = findMonthPayout(appData, scope);
  return monthPayout && describeMonthPayout(monthPayout, formatYen);
}

/** Names the dates that a month covers under a closing day, or the month's payout that a day adds to. */
export default function PayoutPeriodNotice({ scope }) {
  const { formatYen } = useYenFormatter();
  const message = describePeriod(useAppData(), scope, formatYen);
  return message ? <Notice icon="calendar-outline" tone="info" message={message} /> : null;
}
