import { useNavigation } from '@react-navigation/native';

import { usePickerSheet } from '../../hooks/usePickerSheet';
import { ALL_WORKPLACES_LABEL } from '../../presenters/labels';
import { joinCaption } from '../../utils/formatText';
import YearPicker from './YearPicker';

/** Returns the TitleHeader props of a subtitle that shows `year` and changes the route's `period`. */
export function useYearSubtitle(year) {
  const navigation = useNavigation();
  const openPicker = usePickerSheet();

  function openYearPicker() {
    openPicker('Year', YearPicker, {
      value: year,
      onPick: (period) => navigation.setParams({ period }),
    });
  }

  return {
    subtitle: joinCaption(ALL_WORKPLACES_LABEL, year),
    subtitleAction: { label: 'Year', onPress: openYearPicker },
  };
}
