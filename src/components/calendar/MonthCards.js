import { memo, useDeferredValue } from 'react';

import { getMonth } from '../../domain/dates';
import { listScopeWorkplaces } from '../../domain/reports/scopeWorkplaces';
import { useAppData } from '../../hooks/useAppStore';
import PayoutDifferences from './PayoutDifferences';
import TierProgressCard from './TierProgressCard';

const Cards = memo(function Cards({ month, workplaceId, today }) {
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

/**
 * The current month's steps, and any month's payout differences. They change after the grid above
 * them, which follows the finger.
 */
export default function MonthCards({ month, ...props }) {
  return <Cards month={useDeferredValue(month)} {...props} />;
}
