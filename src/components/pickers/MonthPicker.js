import { useState } from 'react';
import { View } from 'react-native';

import { getMonth, getYear, listMonths } from '../../domain/dates';
import { useTheme } from '../../hooks/useTheme';
import { formatMonthWithYear, formatShortMonth } from '../../utils/formatDate';
import Button from '../common/Button';
import PeriodStepper from './PeriodStepper';
import PickerCell from './PickerCell';

export default function MonthPicker({ value, today, onPick }) {
  const { tw } = useTheme();
  const [year, setYear] = useState(getYear(value));
  return (
    <>
      <PeriodStepper period={year} onChange={setYear} />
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
      <Button
        variant="outline"
        icon="today-outline"
        label="Today"
        onPress={() => onPick(getMonth(today))}
      />
    </>
  );
}
