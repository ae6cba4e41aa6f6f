import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { Platform } from 'react-native';

import TimeSpinner from './TimeSpinner';

// The pickers take a Date. This day has no daylight saving transition, so every HH:mm exists.
const REFERENCE_DATE = '2024-01-10';

/** Opens the platform's picker at `time` (HH:mm). Calls onPick only when the user confirms. */
export function pickPlatformTime({ title, time, onPick, openSheet }) {
  const initialDate = dayjs(`${REFERENCE_DATE}T${time}`).toDate();
  const confirmDate = (date) => onPick(dayjs(date).format('HH:mm'));

  if (Platform.OS === 'android') {
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: true,
      value: initialDate,
      onValueChange: (_event, date) => confirmDate(date),
    });
    return;
  }

  openSheet({
    title,
    hasOwnGestures: true,
    renderContent: (closeSheet) => (
      <TimeSpinner
        initialDate={initialDate}
        onConfirm={(date) => {
          confirmDate(date);
          closeSheet();
        }}
      />
    ),
  });
}
