import { useNavigation } from '@react-navigation/native';

import { checkFiling } from '../../domain/reports/tax/taxFigures';
import { useAppData, useToday } from '../../hooks/useAppStore';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import {
  describeLargeExpenses,
  describeMonthsWithoutIncome,
  describeUnexplainedExpenses,
} from '../../presenters/tax/filingChecks';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';
import { useOpenMonthTotals } from './useOpenMonthTotals';

/** What to look at before filing the tax `figures`. It renders nothing when there is nothing. */
export default function FilingChecksCard({ figures }) {
  const navigation = useNavigation();
  const { formatYen } = useYenFormatter();
  const openMonthTotals = useOpenMonthTotals(figures.year);
  const checks = checkFiling(useAppData(), figures, useToday());

  function openRecords(kind) {
    navigation.navigate('Records', { period: figures.year, workplaceId: null, kind });
  }

  const rows = [
    checks.monthsWithoutIncome.length > 0 && {
      ...describeMonthsWithoutIncome(checks.monthsWithoutIncome),
      icon: 'alert-circle-outline',
      onPress: openMonthTotals,
    },
    checks.unexplainedExpenseCount > 0 && {
      ...describeUnexplainedExpenses(checks.unexplainedExpenseCount),
      icon: 'help-circle-outline',
      onPress: () => openRecords('unexplainedExpense'),
    },
    checks.largeExpenseCount > 0 && {
      ...describeLargeExpenses(checks.largeExpenseCount, formatYen),
      icon: 'pricetag-outline',
      onPress: () => openRecords('largeExpense'),
    },
  ].filter(Boolean);
  if (rows.length === 0) return null;

  return (
    <ListCard>
      {rows.map((row) => (
        <ListRow key={row.icon} tone="warning" {...row} />
      ))}
    </ListCard>
  );
}
