import { View } from 'react-native';

import { getWeekdayIndex, listDates } from '../../domain/dates';
import { useTheme } from '../../hooks/useTheme';
import { createRange } from '../../utils/arrays';
import AppText from '../common/AppText';

const WEEKDAYS = [
  { label: 'Sun', color: 'danger' },
  { label: 'Mon' },
  { label: 'Tue' },
  { label: 'Wed' },
  { label: 'Thu' },
  { label: 'Fri' },
  { label: 'Sat', color: 'info' },
];

/** Returns the weeks of `month` from Sunday. A day outside the month is undefined. */
function listWeeks(month) {
  const dates = listDates(month);
  const offset = getWeekdayIndex(dates[0]);
  const weekCount = Math.ceil((offset + dates.length) / WEEKDAYS.length);
  return createRange(0, weekCount).map((weekIndex) =>
    createRange(weekIndex * WEEKDAYS.length - offset, WEEKDAYS.length).map((index) => dates[index]),
  );
}

/** Lays out a month. `renderDate(date, weekendColor)` gets a colour role on Saturday and Sunday. */
export default function MonthGrid({ month, renderDate }) {
  const { tw } = useTheme();
  return (
    <View>
      <View aria-hidden style={tw`flex-row pb-1`}>
        {WEEKDAYS.map(({ label, color = 'muted' }) => (
          <AppText
            key={label}
            variant="small"
            color={color}
            isCompact
            style={tw`flex-1 text-center`}
          >
            {label}
          </AppText>
        ))}
      </View>
      {listWeeks(month).map((week, weekIndex) => (
        <View key={weekIndex} style={tw`flex-row`}>
          {week.map((date, weekdayIndex) => (
            <View key={weekdayIndex} style={tw`flex-1`}>
              {date && renderDate(date, WEEKDAYS[weekdayIndex].color)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
