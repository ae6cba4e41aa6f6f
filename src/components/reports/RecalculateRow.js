import { useNavigation } from '@react-navigation/native';

import { listWorkplaces } from '../../domain/edits/workplaces';
import { filterWorkedWorkplaces } from '../../domain/reports/scopeWorkplaces';
import { useAppData } from '../../hooks/useAppStore';
import { usePickerSheet } from '../../hooks/usePickerSheet';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';
import WorkplacePicker from '../pickers/WorkplacePicker';

/** Asks for the workplace first when the month of `report` was worked at several. */
export default function RecalculateRow({ report: { scope, days } }) {
  const navigation = useNavigation();
  const openPicker = usePickerSheet();
  const workplaces = filterWorkedWorkplaces(listWorkplaces(useAppData()), days);

  function openRecalculate(workplaceId) {
    navigation.navigate('Recalculate', { period: scope.period, workplaceId });
  }

  function chooseWorkplace() {
    if (workplaces.length === 1) {
      openRecalculate(workplaces[0].id);
    } else {
      openPicker('Recalculate', WorkplacePicker, { workplaces, onPick: openRecalculate });
    }
  }

  return (
    <ListCard>
      <ListRow
        icon="calculator-outline"
        title="Recalculate"
        caption="Use today’s rates or prices"
        onPress={chooseWorkplace}
      />
    </ListCard>
  );
}
