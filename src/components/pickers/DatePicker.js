import { useState } from 'react';
import { View } from 'react-native';

import { getDayOfMonth, getMaxRecordDate, getMonth } from '../../domain/dates';
import { useAppStore } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { FUTURE_DATE_MESSAGE } from '../../presenters/messages';
import { formatSpokenDate } from '../../utils/formatDate';
import Notice from '../common/Notice';
import MonthGrid from './MonthGrid';
import PeriodStepper from './PeriodStepper';
import PickerCell from './PickerCell';

export default function DatePicker({ value, today, isMonthFixed, onPick }) {
  const { tw } = useTheme();
  const now = useAppStore((state) => state.now);
  const [month, setMonth] = useState(getMonth(value));
  const maxDate = getMaxRecordDate(now);

  function renderDate({ date, restDayColor, style }) {
    return (
      <View style={style}>
        <PickerCell
          text={getDayOfMonth(date)}
          label={formatSpokenDate(date)}
          color={restDayColor}
          isSelected={date === value}
          isCurrent={date === today}
          disabled={date > maxDate}
          onPress={() => onPick(date)}
        />
      </View>
    );
  }

  return (
    <>
      {!isMonthFixed && <PeriodStepper period={month} onChange={setMonth} />}
      {/* As tall as six weeks, so that the arrows stay under the finger from month to month. */}
      <View style={!isMonthFixed && tw`min-h-77`}>
        <MonthGrid month={month} renderDate={renderDate} />
      </View>
      {month >= getMonth(maxDate) && (
        <Notice icon="information-circle-outline" message={FUTURE_DATE_MESSAGE} />
      )}
    </>
  );
}
