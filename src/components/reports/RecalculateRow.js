import { useNavigation } from '@react-navigation/native';

import { listWorkplaces } from '../../domain/edits/workplaces';
import { filterWorkedWorkplaces } from '../../domain/reports/scopeWorkplaces';
import { useAppData } from '../../hooks/useAppStore';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';
import { useWorkplaceChoice } from '../pickers/useWorkplaceChoice';

/** Asks for the workplace first when the month of `report` was worked at several. */
export default function RecalculateRow({ report: { scope, days } }) {
  const navigation = useNavigation();
  const chooseWorkplace = useWorkplaceChoice();
  const workplaces = filterWorkedWorkplaces(listWorkplaces(useAppData()), days);

  function openRecalculate(workplaceId) {
    navigation.navigate('Recalculate', { period: scope.period, workplaceId });
  }

  return (
    <ListCard>
      <ListRow
        icon="calculator-outline"
        title="Recalculate"
        caption="Use today’s rates or prices"
        onPress={() => chooseWorkplace('Recalculate', { workplaces, onPick: openRecalculate })}
      />
    </ListCard>
  );
}
