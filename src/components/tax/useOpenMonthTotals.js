import { useNavigation } from '@react-navigation/native';

import { listWorkplaces } from '../../domain/edits/workplaces';
import { useAppData } from '../../hooks/useAppStore';
import { useWorkplaceChoice } from '../pickers/useWorkplaceChoice';

/** Returns a function that opens the month totals of `year`. With several workplaces, it asks which. */
export function useOpenMonthTotals(year) {
  const navigation = useNavigation();
  const chooseWorkplace = useWorkplaceChoice();
  const workplaces = listWorkplaces(useAppData());

  function openForm(workplaceId) {
    navigation.navigate('MonthTotals', { period: year, workplaceId });
  }

  return function openMonthTotals() {
    chooseWorkplace('Which workplace paid you?', { workplaces, onPick: openForm });
  };
}
