import { useNavigation } from '@react-navigation/native';

import { useAppData } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { describeShift } from '../../presenters/day/shift';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

/** Shows the hours of `day` and its take-home an hour, and opens the form that sets them. */
export default function ShiftButton({ day }) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const { formatYen } = useYenFormatter();
  const { workplaceId, date, payTerms } = day;
  const shiftText = describeShift(useAppData(), day, formatYen);
  const promptText = payTerms?.hourlyGuaranteeYen
    ? 'Add hours for your guarantee'
    : 'Add shift hours';
  return (
    <Touchable
      aria-label={shiftText ? `Shift hours, ${shiftText}` : promptText}
      onPress={() => navigation.navigate('ShiftForm', { workplaceId, date })}
      style={tw`-my-2.5 shrink flex-row items-center gap-1`}
    >
      <Icon name="time-outline" size={17} />
      <AppText color="accent" style={tw`shrink`}>
        {shiftText ?? promptText}
      </AppText>
    </Touchable>
  );
}
