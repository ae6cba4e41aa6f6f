import { memo, useDeferredValue } from 'react';

import { useAppData } from '../../hooks/useAppStore';
import { listTakeHomeByWorkplace } from '../../presenters/reports/breakdownRows';
import Disclosure from '../common/Disclosure';
import Ledger from '../common/Ledger';
import ListCard from '../common/ListCard';
import CoursesCard from './CoursesCard';
import ExpenseCategoryLedger from './ExpenseCategoryLedger';
import WeekdaysCard from './WeekdaysCard';

function WorkplaceLedger({ scope }) {
  const rows = listTakeHomeByWorkplace(useAppData(), scope);
  return <Ledger lines={rows.map((row) => ({ ...row, role: 'item' }))} />;
}

const BreakdownCards = memo(function BreakdownCards({
  period,
  workplaceId,
  hasRecords,
  hasExpenses,
}) {
  const scope = { period, workplaceId };
  const disclosures = [
    workplaceId === null && hasRecords && (
      <Disclosure key="workplaces" isPlain title="Take-home by workplace">
        <WorkplaceLedger scope={scope} />
      </Disclosure>
    ),
    hasExpenses && (
      <Disclosure key="expenses" isPlain title="Expenses by category">
        <ExpenseCategoryLedger scope={scope} />
      </Disclosure>
    ),
  ].filter(Boolean);

  return (
    <>
      <CoursesCard scope={scope} />
      <WeekdaysCard scope={scope} />
      {disclosures.length > 0 && <ListCard>{disclosures}</ListCard>}
    </>
  );
});

/** The cards below the first screen. They follow a change of period after that screen is drawn. */
export default function Breakdowns({ report: { scope, totals, hasRecords } }) {
  return (
    <BreakdownCards
      period={useDeferredValue(scope.period)}
      workplaceId={scope.workplaceId}
      hasRecords={hasRecords}
      hasExpenses={totals.expensesYen > 0}
    />
  );
}
