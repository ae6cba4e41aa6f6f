import { useNavigation } from '@react-navigation/native';

import { suggestPayItemDate } from '../../domain/reports/payout/statementDays';
import { useAppData, useToday, useWorkplace } from '../../hooks/useAppStore';
import { createPayItemLine } from '../../presenters/payItemLines';
import AddPayItemButton from '../payItem/AddPayItemButton';
import { getPayItemRoute } from '../payItem/getPayItemRoute';
import ReceiptSection from '../receipt/ReceiptSection';

/** The pay items behind a statement's lines. Their memos are private, so the PDF has only the sums. */
export default function StatementPayItems({ scope, payItems }) {
  const navigation = useNavigation();
  const appData = useAppData();
  const { workplaceId } = scope;
  const today = useToday(useWorkplace(workplaceId));

  function editPayItem(payItem) {
    const { name, params } = getPayItemRoute(payItem, { shouldGoBack: true });
    navigation.navigate(name, params);
  }

  function addPayItem() {
    const date = suggestPayItemDate(appData, scope, today);
    navigation.navigate('PayItemForm', { workplaceId, date, shouldGoBack: true });
  }

  const lines = payItems.map((payItem) => ({
    ...createPayItemLine(payItem),
    onPress: () => editPayItem(payItem),
  }));
  return (
    <>
      {lines.length > 0 && (
        <ReceiptSection section={{ title: 'Included above', lines, hasChevronColumn: true }} />
      )}
      <AddPayItemButton onPress={addPayItem} />
    </>
  );
}
