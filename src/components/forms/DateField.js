import { getYear } from '../../domain/dates';
import { useToday } from '../../hooks/useAppStore';
import { useFormField } from '../../hooks/useFormField';
import { usePickerSheet } from '../../hooks/usePickerSheet';
import { formatDateWithYear, formatShortDate } from '../../utils/formatDate';
import DatePicker from '../pickers/DatePicker';
import PickerField from './PickerField';

/** With `isMonthFixed`, the date stays within its month. */
export default function DateField({ name = 'date', label = 'Date', hint, isMonthFixed }) {
  const { value, setValue, errorMessage } = useFormField(name);
  const openPicker = usePickerSheet();
  const isThisYear = getYear(value) === getYear(useToday());
  return (
    <PickerField
      label={label}
      hint={hint}
      icon="calendar-outline"
      valueText={isThisYear ? formatShortDate(value) : formatDateWithYear(value)}
      errorMessage={errorMessage}
      onPress={() => openPicker(label, DatePicker, { value, isMonthFixed, onPick: setValue })}
    />
  );
}
