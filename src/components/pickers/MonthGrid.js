import { Fragment, memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { getWeekdayIndex, listDates } from '../../domain/dates';
import { useTheme } from '../../hooks/useTheme';
import { getHolidayName } from '../../presenters/calendar/holidays';
import { WEEKDAY_LABELS } from '../../presenters/labels';
import AppText from '../common/AppText';

const WEEKEND_COLORS = { 0: 'holiday', 6: 'saturday' };
// A seventh, rounded down so that Saturday cannot wrap to the next row.
const COLUMN_WIDTH_PCT = 14.28;
const COLUMN_GAP_PCT = 0.88;

const styles = StyleSheet.create({
  cell: {
    width: `${COLUMN_WIDTH_PCT - COLUMN_GAP_PCT}%`,
    marginHorizontal: `${COLUMN_GAP_PCT / 2}%`,
  },
});

const WeekdayHeadings = memo(function WeekdayHeadings() {
  const { tw } = useTheme();
  return (
    <View aria-hidden style={tw`w-full flex-row`}>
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
 * Lays out a month from Sunday. `renderDate({ date, restDayColor, style })` returns a cell that has
 * `style`. `restDayColor` is a colour role on a Saturday, a Sunday and a public holiday. The cells
 * are one wrapping row, so a change of month moves them instead of mounting new ones.
 */
export default function MonthGrid({ month, renderDate }) {
  const { tw } = useTheme();
  const dates = listDates(month);
  const firstWeekdayIndex = getWeekdayIndex(dates[0]);

  function renderCell(date, index) {
    const weekdayIndex = (firstWeekdayIndex + index) % WEEKDAY_LABELS.length;
    const restDayColor = getHolidayName(date) ? 'holiday' : WEEKEND_COLORS[weekdayIndex];
    return (
      <Fragment key={index}>{renderDate({ date, restDayColor, style: styles.cell })}</Fragment>
    );
  }

  return (
    <View style={tw`flex-row flex-wrap gap-y-[3px] py-px`}>
      <WeekdayHeadings />
      {firstWeekdayIndex > 0 && (
        <View style={{ width: `${firstWeekdayIndex * COLUMN_WIDTH_PCT}%` }} />
      )}
      {dates.map(renderCell)}
    </View>
  );
}
