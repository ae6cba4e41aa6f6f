import { useOverlays } from '../../hooks/useOverlays';
import { useServices } from '../../hooks/useServices';
import PickerField from './PickerField';
import { pickPlatformTime } from './pickPlatformTime';
import { useFormField } from './useFormField';

export default function TimeField({ name, label }) {
  const { value, setValue } = useFormField(name);
  // An entry point may hand in another picker.
  const { pickTime = pickPlatformTime } = useServices();
  const { openSheet } = useOverlays();
  return (
    <PickerField
      label={label}
      icon="time-outline"
      valueText={value}
      onPress={() => pickTime({ time: value, onPick: setValue, openSheet })}
    />
  );
}
