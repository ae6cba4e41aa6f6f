import { useNavigation } from '@react-navigation/native';

import { listUnarchivedWorkplaces } from '../../domain/edits/workplaces';
import { useActions, useAppData } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { usePickerSheet } from '../../hooks/usePickerSheet';
import WorkplacePicker from '../pickers/WorkplacePicker';
import WorkplaceButton from '../workplace/WorkplaceButton';

export default function WorkplaceSwitcher({ workplace }) {
  const navigation = useNavigation();
  const workplaces = listUnarchivedWorkplaces(useAppData());
  const { activateWorkplace } = useActions();
  const { closeSheet } = useOverlays();
  const openPicker = usePickerSheet();

  function openAddWorkplace() {
    closeSheet();
    navigation.navigate('AddWorkplace');
  }

  function openSwitcher() {
    openPicker('Workplace', WorkplacePicker, {
      workplaces,
      value: workplace.id,
      onPick: activateWorkplace,
      onAdd: openAddWorkplace,
    });
  }

  return <WorkplaceButton name={workplace.name} onPress={openSwitcher} />;
}
