import { useAppData } from '../../hooks/useAppStore';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { listTakeHomeByWorkplace } from '../../presenters/breakdownRows';
import { formatDailyAverage } from '../../presenters/reportFigures';
import Disclosure from '../common/Disclosure';
import Ledger from '../common/Ledger';
import ListCard from '../common/ListCard';
import CourseBars from './CourseBars';
import ExpenseCategoryLedger from './ExpenseCategoryLedger';
import WeekdayBars from './WeekdayBars';

function WorkplaceLedger({ scope }) {
  const rows = listTakeHomeByWorkplace(useAppData(), scope);
  return <Ledger lines={rows.map((row) => ({ ...row, role: 'item' }))} />;
}

/** A breakdown is computed only while it is open. */
export default function Breakdowns({ report }) {
  const { formatYen } = useYenFormatter();
  const { scope, totals } = report;
  const sections = [
    totals.treatmentCount > 0 && (
      <Disclosure key="courses" isPlain title="Commission by course">
        <CourseBars scope={scope} />
      </Disclosure>
    ),
    totals.workedDayCount > 0 && (
      <Disclosure
        key="weekdays"
        isPlain
        title="Average take-home by weekday"
        caption={formatDailyAverage(report, formatYen)}
      >
        <WeekdayBars days={report.days} />
      </Disclosure>
    ),
    scope.workplaceId === null && report.hasRecords && (
      <Disclosure key="workplaces" isPlain title="Take-home by workplace">
        <WorkplaceLedger scope={scope} />
      </Disclosure>
    ),
    totals.expensesYen > 0 && (
      <Disclosure key="expenses" isPlain title="Expenses by category">
        <ExpenseCategoryLedger scope={scope} />
      </Disclosure>
    ),
  ].filter(Boolean);

  return sections.length > 0 && <ListCard>{sections}</ListCard>;
}
