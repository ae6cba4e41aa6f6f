import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { listUnarchivedWorkplaces } from '../../domain/edits/workplaces';
import { useAppData } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { usePickerSheet } from '../../hooks/usePickerSheet';
import { useTheme } from '../../hooks/useTheme';
import { useWorkplaceFilter } from '../../hooks/useWorkplaceFilter';
import AmountVisibilityButton from '../common/AmountVisibilityButton';
import IconButton from '../common/IconButton';
import HeaderBar from '../layout/HeaderBar';
import WorkplacePicker from '../pickers/WorkplacePicker';
import WorkplaceButton from '../workplace/WorkplaceButton';

export default function CalendarHeader() {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const workplaces = listUnarchivedWorkplaces(useAppData());
  const { workplaceId, selectWorkplace } = useWorkplaceFilter();
  const { closeSheet } = useOverlays();
  const openPicker = usePickerSheet();

  function openAddWorkplace() {
    closeSheet();
    navigation.navigate('AddWorkplace');
  }

  function openWorkplacePicker() {
    openPicker('Workplace', WorkplacePicker, {
      workplaces,
      value: workplaceId,
      hasAllChoice: workplaces.length > 1,
      onPick: selectWorkplace,
      onAdd: openAddWorkplace,
    });
  }

  return (
    <HeaderBar style={tw`pr-1.5`}>
      <WorkplaceButton workplaceId={workplaceId} onPress={openWorkplacePicker} />
      <View style={tw`flex-row`}>
        <IconButton
          icon="search-outline"
          label="Search records"
          color="onPrimary"
          onPress={() => navigation.navigate('Records')}
        />
        <AmountVisibilityButton />
      </View>
    </HeaderBar>
  );
}
