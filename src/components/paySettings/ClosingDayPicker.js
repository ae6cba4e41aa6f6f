import { View } from 'react-native';

import { MAX_CLOSING_DAY } from '../../domain/document/limits';
import { useTheme } from '../../hooks/useTheme';
import { formatClosingDay } from '../../presenters/paySettings/closingDay';
import { createRange } from '../../utils/arrays';
import Caption from '../common/Caption';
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
      <View role="radiogroup" aria-label="Day of the month" style={tw`flex-row flex-wrap`}>
        {[...createRange(1, MAX_CLOSING_DAY), null].map((closingDay) => (
          <View key={String(closingDay)} style={closingDay ? tw`w-[14.28%]` : tw`w-full pt-1`}>
            <PickerCell
              text={closingDay ?? formatClosingDay(null)}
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
