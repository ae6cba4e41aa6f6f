import { suggestPayItemDate } from '../../domain/reports/statementDays';
import { useAppData, useToday, useWorkplace } from '../../hooks/useAppStore';
import ListCard from '../common/ListCard';
import AddPayItemButton from '../day/AddPayItemButton';
import PayItemRow from '../day/PayItemRow';

/** The other pay and salon charges behind a statement's lines, and the way to add one. */
export default function StatementPayItems({ scope, payItems }) {
  const appData = useAppData();
  const { workplaceId } = scope;
  const date = suggestPayItemDate(appData, scope, useToday(useWorkplace(workplaceId)));
  return (
    <>
      {payItems.length > 0 && (
        <ListCard>
          {payItems.map((payItem) => (
            <PayItemRow key={payItem.id} payItem={payItem} isOnStatement />
          ))}
        </ListCard>
      )}
      <AddPayItemButton params={{ workplaceId, date, shouldGoBack: true }} />
    </>
  );
}
