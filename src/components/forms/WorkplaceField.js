import { useFormState } from 'react-hook-form';

import { listWorkplaces } from '../../domain/edits/workplaces';
import { useAppData } from '../../hooks/useAppStore';
import { usePickerSheet } from '../../hooks/usePickerSheet';
import { findById } from '../../utils/arrays';
import WorkplacePicker from '../pickers/WorkplacePicker';
import PickerField from './PickerField';
import { useFormField } from './useFormField';

/** Moves a record to another workplace. It shows nothing when there is only one. */
export default function WorkplaceField({ onChange }) {
  const { value, setValue } = useFormField('workplaceId');
  const { defaultValues } = useFormState();
  const openPicker = usePickerSheet();
  const workplaces = listWorkplaces(useAppData()).filter(
    ({ id, archived }) => !archived || id === defaultValues.workplaceId,
  );
  if (workplaces.length < 2) return null;

  function moveRecord(workplaceId) {
    if (workplaceId === value) return;
    setValue(workplaceId);
    onChange?.(workplaceId);
  }

  return (
    <PickerField
      label="Workplace"
      valueText={findById(workplaces, value).name}
      onPress={() =>
        openPicker('Workplace', WorkplacePicker, { workplaces, value, onPick: moveRecord })
      }
    />
  );
}
