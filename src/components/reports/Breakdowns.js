import { useAppData } from '../../hooks/useAppStore';
import {
  listCommissionByCourse,
  listCommissionByCustomerType,
  listExpensesByCategory,
  listTakeHomeByWorkplace,
} from '../../presenters/breakdownRows';
import BreakdownCard from './BreakdownCard';

const CUSTOMER_TYPE_COLORS = { free: 'muted', nominated: 'info', regular: 'gold' };

export default function Breakdowns({ scope, totals }) {
  const appData = useAppData();
  return (
    <>
      {scope.workplaceId === null && (
        <BreakdownCard
          title="Where you worked"
          caption="Treatments and take-home"
          rows={listTakeHomeByWorkplace(appData, scope)}
        />
      )}
      {totals.treatmentCount > 0 && (
        <>
          <BreakdownCard
            title="Who you saw"
            caption="Treatments and commission"
            rows={listCommissionByCustomerType(appData, scope)}
            getColor={(row) => CUSTOMER_TYPE_COLORS[row.key]}
          />
          <BreakdownCard
            title="What they booked"
            caption="Treatments and commission"
            rows={listCommissionByCourse(appData, scope)}
          />
        </>
      )}
      {totals.expensesYen > 0 && (
        <BreakdownCard
          title="What you spent on"
          rows={listExpensesByCategory(appData, scope)}
          getColor={() => 'gold'}
        />
      )}
    </>
  );
}
