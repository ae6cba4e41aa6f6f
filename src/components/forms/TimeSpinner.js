import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import Button from '../common/Button';

// iOS has no is24Hour option; the locale selects the hour format.
const LOCALE_WITH_24_HOUR_CLOCK = 'en-GB';

export default function TimeSpinner({ initialDate, onConfirm }) {
  const { tw, colors, isDark } = useTheme();
  const [date, setDate] = useState(initialDate);

  return (
    <View style={tw`gap-4`}>
      <DateTimePicker
        testID="time-spinner"
        mode="time"
        display="spinner"
        locale={LOCALE_WITH_24_HOUR_CLOCK}
        themeVariant={isDark ? 'dark' : 'light'}
        textColor={colors.text}
        style={tw`self-center`}
        value={date}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
      />
      <Button label="Done" onPress={() => onConfirm(date)} />
    </View>
  );
}
