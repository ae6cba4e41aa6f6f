import { useNavigation } from '@react-navigation/native';

import { suggestPayItemDate } from '../../domain/reports/statementDays';
import { useAppData, useToday, useWorkplace } from '../../hooks/useAppStore';
import { createPayItemLine } from '../../presenters/payItemLines';
import AddPayItemButton from '../day/AddPayItemButton';
import ReceiptSection from '../receipt/ReceiptSection';

/** The pay items behind a statement's lines. Their memos are private, so the PDF has only the sums. */
export default function StatementPayItems({ scope, payItems }) {
  const navigation = useNavigation();
  const appData = useAppData();
  const { workplaceId } = scope;
  const today = useToday(useWorkplace(workplaceId));
  const openForm = (params) =>
    navigation.navigate('PayItemForm', { ...params, shouldGoBack: true });
  const lines = payItems.map((payItem) => ({
    ...createPayItemLine(payItem),
    onPress: () => openForm({ payItemId: payItem.id }),
  }));
  return (
    <>
      {lines.length > 0 && (
        <ReceiptSection section={{ title: 'Included above', lines, hasChevronColumn: true }} />
      )}
      <AddPayItemButton
        onPress={() => openForm({ workplaceId, date: suggestPayItemDate(appData, scope, today) })}
      />
    </>
  );
}
