import { View } from 'react-native';

import { getMonth, listMonths } from '../../domain/dates';
import { useTheme } from '../../hooks/useTheme';
import { formatMonthWithYear, formatShortMonth } from '../../utils/formatDate';
import PickerCell from './PickerCell';

/** The twelve months of `year`, as choices. */
export default function YearGrid({ year, value, today, onPick }) {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row flex-wrap`}>
      {listMonths(year).map((month) => (
        <View key={month} style={tw`w-1/4 p-1`}>
          <PickerCell
            text={formatShortMonth(month)}
            label={formatMonthWithYear(month)}
            isSelected={month === value}
            isCurrent={month === getMonth(today)}
            onPress={() => onPick(month)}
          />
        </View>
      ))}
    </View>
  );
}
