import { memo } from 'react';

import { getMonth } from '../../domain/dates';
import { listScopeWorkplaces } from '../../domain/reports/scopeWorkplaces';
import { useAppData } from '../../hooks/useAppStore';
import PayoutDifferences from './PayoutDifferences';
import TierProgressCard from './TierProgressCard';

/** The cards below the grid: the current month's steps, and any month's payout differences. */
function MonthCards({ month, workplaceId, today }) {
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
}

export default memo(MonthCards);
