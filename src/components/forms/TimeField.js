import { useOverlays } from '../../hooks/useOverlays';
import { useServices } from '../../hooks/useServices';
import PickerField from './PickerField';
import { pickPlatformTime } from './pickPlatformTime';
import { useFormField } from './useFormField';

export default function TimeField({ name, label, ...props }) {
  const { value, setValue, errorMessage } = useFormField(name);
  // An entry point may hand in another picker.
  const { pickTime = pickPlatformTime } = useServices();
  const { openSheet } = useOverlays();
  return (
    <PickerField
      label={label}
      icon="time-outline"
      valueText={value}
      errorMessage={errorMessage}
      onPress={() => pickTime({ title: label, time: value, onPick: setValue, openSheet })}
      {...props}
    />
  );
}
