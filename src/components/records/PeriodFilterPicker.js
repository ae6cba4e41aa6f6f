import { useState } from 'react';

import { getYear } from '../../domain/dates';
import { formatPeriodFilter } from '../../presenters/records/recordFilters';
import DividedList from '../common/DividedList';
import RadioRow from '../common/RadioRow';
import PeriodStepper from '../pickers/PeriodStepper';
import YearGrid from '../pickers/YearGrid';

/** Picks a month, a year, or null for any time. */
export default function PeriodFilterPicker({ value, today, onPick }) {
  const [year, setYear] = useState(getYear(value ?? today));
  return (
    <>
      <PeriodStepper period={year} onChange={setYear} />
      <YearGrid year={year} value={value} today={today} onPick={onPick} />
      <DividedList>
        <RadioRow
          icon="calendar-outline"
          title={`All of ${year}`}
          isSelected={value === year}
          onPress={() => onPick(year)}
        />
        <RadioRow
          icon="infinite-outline"
          title={formatPeriodFilter(null)}
          isSelected={!value}
          onPress={() => onPick(null)}
        />
      </DividedList>
    </>
  );
}
