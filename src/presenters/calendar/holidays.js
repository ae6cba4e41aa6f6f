import holidayJp from '@holiday-jp/holiday_jp';

/**
 * '2026-11-03' → 'National Culture Day 文化の日'; undefined when `date` is no Japanese public holiday.
 * Reads the table by local date string, because `holidayJp.between` parses dates as UTC.
 */
export function getHolidayName(date) {
  const holiday = holidayJp.holidays[date];
  return holiday && `${holiday.name_en} ${holiday.name}`;
}
