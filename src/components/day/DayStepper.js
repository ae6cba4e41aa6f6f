import { AccessibilityInfo, View } from 'react-native';

import { getYear, offsetPeriod } from '../../domain/dates';
import { useToday } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { getHolidayName } from '../../presenters/calendar/holidays';
import { formatLongDate, formatSpokenDate } from '../../utils/formatDate';
import AppText from '../common/AppText';
import Caption from '../common/Caption';
import IconButton from '../common/IconButton';

/** The date, and its public holiday, between two arrows that keep their position. */
export default function DayStepper({ date, onChange }) {
  const { tw } = useTheme();
  const isThisYear = getYear(date) === getYear(useToday());
  const holidayName = getHolidayName(date);

  function stepDate(offset) {
    const nextDate = offsetPeriod(date, offset);
    onChange(nextDate);
    AccessibilityInfo.announceForAccessibility(formatSpokenDate(nextDate));
  }

  return (
    <View style={tw`-mx-3.5 -mb-2 -mt-1 flex-row items-start`}>
      <IconButton
        icon="chevron-back"
        label="Previous day"
        color="onPrimary"
        onPress={() => stepDate(-1)}
      />
      <View style={tw`flex-1 py-2.5`}>
        <AppText role="heading" color="onPrimary" isCompact style={tw`text-center`}>
          {isThisYear ? formatLongDate(date) : `${formatLongDate(date)} ${getYear(date)}`}
        </AppText>
        {holidayName && (
          <Caption color="headerHighlight" isCompact style={tw`text-center`}>
            {holidayName}
          </Caption>
        )}
      </View>
      <IconButton
        icon="chevron-forward"
        label="Next day"
        color="onPrimary"
        onPress={() => stepDate(1)}
      />
    </View>
  );
}
