import { memo, useDeferredValue } from 'react';

import { getMonth } from '../../domain/dates';
import { listScopeWorkplaces } from '../../domain/reports/scopeWorkplaces';
import { useAppData } from '../../hooks/useAppStore';
import EmptyCard from '../common/EmptyCard';
import { useCalendarMonth } from './CalendarMonthContext';
import PayoutDifferences from './PayoutDifferences';
import TierProgressCard from './TierProgressCard';

/** The current month's steps, and any month's payout differences. */
const WorkplaceCards = memo(function WorkplaceCards({ month, workplaceId, today }) {
  const scope = { period: month, workplaceId };
  const workplaces = listScopeWorkplaces(useAppData(), scope).filter(({ archived }) => !archived);
  return (
    <>
      {month === getMonth(today) &&
        workplaces.map((workplace) => (
          <TierProgressCard
            key={workplace.id}
            workplace={workplace}
            month={month}
            shouldNameWorkplace={workplaceId === null}
          />
        ))}
      <PayoutDifferences scope={scope} />
    </>
  );
});

/** The cards under the grid. Those that calculate follow a change of month after the grid is drawn. */
export default function MonthCards() {
  const { scope, today, totals } = useCalendarMonth();
  const deferredMonth = useDeferredValue(scope.period);
  return (
    <>
      {totals.treatmentCount === 0 && (
        <EmptyCard message="No treatments yet — tap a day to add one." />
      )}
      <WorkplaceCards month={deferredMonth} workplaceId={scope.workplaceId} today={today} />
    </>
  );
}
