import { Fragment, memo } from 'react';
import { View } from 'react-native';

import { getWeekdayIndex, listDates } from '../../domain/dates';
import { useTheme } from '../../hooks/useTheme';
import { getHolidayName } from '../../presenters/holidays';
import { WEEKDAY_LABELS } from '../../presenters/labels';
import { createRange } from '../../utils/arrays';
import AppText from '../common/AppText';

const WEEK_LENGTH = WEEKDAY_LABELS.length;
const WEEKEND_COLORS = { 0: 'holiday', 6: 'saturday' };
const ROW_CLASSES = 'flex-row gap-[3px]';

/** Returns the weeks of `month` from Sunday. A day outside the month is undefined. */
function listWeeks(month) {
  const dates = listDates(month);
  const offset = getWeekdayIndex(dates[0]);
  const weekCount = Math.ceil((offset + dates.length) / WEEK_LENGTH);
  return createRange(0, weekCount).map((weekIndex) =>
    createRange(weekIndex * WEEK_LENGTH - offset, WEEK_LENGTH).map((index) => dates[index]),
  );
}

function getRestDayColor(date, weekdayIndex) {
  return getHolidayName(date) ? 'holiday' : WEEKEND_COLORS[weekdayIndex];
}

const WeekdayHeadings = memo(function WeekdayHeadings() {
  const { tw } = useTheme();
  return (
    <View aria-hidden style={tw.style(ROW_CLASSES)}>
      {WEEKDAY_LABELS.map((label, weekdayIndex) => (
        <AppText
          key={label}
          variant="small"
          color={WEEKEND_COLORS[weekdayIndex] ?? 'muted'}
          isCompact
          style={tw`flex-1 text-center`}
        >
          {label}
        </AppText>
      ))}
    </View>
  );
});

/**
 * Lays out a month. `renderDate(date, restDayColor)` returns a cell with `flex: 1`, and gets a colour
 * role on a Saturday, a Sunday and a public holiday.
 */
export default function MonthGrid({ month, renderDate }) {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-[3px] p-px`}>
      <WeekdayHeadings />
      {listWeeks(month).map((week, weekIndex) => (
        <View key={weekIndex} style={tw.style(ROW_CLASSES)}>
          {week.map((date, weekdayIndex) => (
            <Fragment key={weekdayIndex}>
              {date ? (
                renderDate(date, getRestDayColor(date, weekdayIndex))
              ) : (
                <View style={tw`flex-1`} />
              )}
            </Fragment>
          ))}
        </View>
      ))}
    </View>
  );
}
