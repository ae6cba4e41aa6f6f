import { useWatch } from 'react-hook-form';

import { getYear } from '../../domain/dates';
import { useToday, useWorkplace } from '../../hooks/useAppStore';
import { usePickerSheet } from '../../hooks/usePickerSheet';
import { formatDateWithYear, formatAbbreviatedDate } from '../../utils/formatDate';
import DatePicker from '../pickers/DatePicker';
import PickerField from './PickerField';
import { useFormField } from './useFormField';

/** The form also has a `workplaceId`. With `isMonthFixed`, the date stays within its month. */
export default function DateField({ name = 'date', label = 'Date', isMonthFixed, ...props }) {
  const { value, setValue, errorMessage } = useFormField(name);
  const openPicker = usePickerSheet();
  const today = useToday(useWorkplace(useWatch({ name: 'workplaceId' })));
  const isThisYear = getYear(value) === getYear(today);
  return (
    <PickerField
      label={label}
      icon="calendar-outline"
      valueText={isThisYear ? formatAbbreviatedDate(value) : formatDateWithYear(value)}
      errorMessage={errorMessage}
      onPress={() =>
        openPicker(label, DatePicker, { value, today, isMonthFixed, onPick: setValue })
      }
      {...props}
    />
  );
}
