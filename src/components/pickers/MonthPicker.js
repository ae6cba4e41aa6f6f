import { useState } from 'react';

import { getMonth, getYear } from '../../domain/dates';
import Button from '../common/Button';
import PeriodStepper from './PeriodStepper';
import YearGrid from './YearGrid';

export default function MonthPicker({ value, today, onPick }) {
  const [year, setYear] = useState(getYear(value));
  return (
    <>
      <PeriodStepper period={year} onChange={setYear} />
      <YearGrid year={year} value={value} today={today} onPick={onPick} />
      <Button
        variant="outline"
        icon="today-outline"
        label="Today"
        onPress={() => onPick(getMonth(today))}
      />
    </>
  );
}
