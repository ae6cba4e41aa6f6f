import { useNavigation } from '@react-navigation/native';

import { listWorkplaces } from '../../domain/edits/workplaces';
import { useAppData } from '../../hooks/useAppStore';
import { usePickerSheet } from '../../hooks/usePickerSheet';
import WorkplacePicker from '../pickers/WorkplacePicker';

/** Returns a function that opens the month totals of `year`. With several workplaces, it asks which. */
export function useOpenMonthTotals(year) {
  const navigation = useNavigation();
  const openPicker = usePickerSheet();
  const workplaces = listWorkplaces(useAppData());

  function openForm(workplaceId) {
    navigation.navigate('MonthTotals', { period: year, workplaceId });
  }

  return function openMonthTotals() {
    if (workplaces.length === 1) {
      openForm(workplaces[0].id);
    } else {
      openPicker('Which workplace paid you?', WorkplacePicker, { workplaces, onPick: openForm });
    }
  };
}
