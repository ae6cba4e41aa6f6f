import { listTaxYears } from '../../domain/reports/tax/taxYears';
import { useAppData, useToday } from '../../hooks/useAppStore';
import DividedList from '../common/DividedList';
import RadioRow from '../common/RadioRow';

export default function YearPicker({ value, onPick }) {
  const years = listTaxYears(useAppData(), useToday());
  return (
    <DividedList>
      {years.map((year) => (
        <RadioRow
          key={year}
          title={year}
          isSelected={year === value}
          onPress={() => onPick(year)}
        />
      ))}
    </DividedList>
  );
}
