import { useNavigation } from '@react-navigation/native';

import { useAppData } from '../../hooks/useAppStore';
import { listExpensesByCategory } from '../../presenters/reports/breakdownRows';
import Ledger from '../common/Ledger';

/** A line for each category that has expenses in `scope`. It opens their records. */
export default function ExpenseCategoryLedger({ scope }) {
  const navigation = useNavigation();
  const lines = listExpensesByCategory(useAppData(), scope).map(({ key: category, ...row }) => ({
    ...row,
    role: 'item',
    onPress: () => navigation.navigate('Records', { ...scope, kind: 'expense', category }),
  }));
  return <Ledger lines={lines} hasChevronColumn />;
}
