import { View } from 'react-native';

import { MAX_CLOSING_DAY } from '../../domain/document/limits';
import { useTheme } from '../../hooks/useTheme';
import { formatClosingDay } from '../../presenters/paySettings/closingDay';
import { createRange } from '../../utils/arrays';
import Caption from '../common/Caption';
import RadioRow from '../common/RadioRow';
import PickerCell from '../pickers/PickerCell';

/** Picks a day of the month, or null for its end. */
export default function ClosingDayPicker({ value, onPick }) {
  const { tw } = useTheme();
  return (
    <>
      <Caption>
        The last day that a month’s pay covers. With the 15th, October’s pay is for 16 September to
        15 October.
      </Caption>
      <RadioRow
        title={formatClosingDay(null)}
        isSelected={value === null}
        onPress={() => onPick(null)}
      />
      <View style={tw`flex-row flex-wrap border-t border-border pt-2`}>
        {createRange(1, MAX_CLOSING_DAY).map((closingDay) => (
          <View key={closingDay} style={tw`w-[14.28%]`}>
            <PickerCell
              text={closingDay}
              label={formatClosingDay(closingDay)}
              isSelected={closingDay === value}
              onPress={() => onPick(closingDay)}
            />
          </View>
        ))}
      </View>
    </>
  );
}
