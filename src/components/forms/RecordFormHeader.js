import { useState } from 'react';

import { listWorkplaces } from '../../domain/edits/workplaces';
import { useAppData } from '../../hooks/useAppStore';
import { usePickerSheet } from '../../hooks/usePickerSheet';
import { findById } from '../../utils/arrays';
import WorkplacePicker from '../pickers/WorkplacePicker';
import FormHeader from './FormHeader';
import { useFormField } from './useFormField';

/** Shows the form's workplace under the title. With several workplaces, a tap on it moves the record. */
export default function RecordFormHeader({ onWorkplaceChange, ...props }) {
  const { value, setValue } = useFormField('workplaceId');
  const [initialWorkplaceId] = useState(value);
  const openPicker = usePickerSheet();
  const workplaces = listWorkplaces(useAppData()).filter(
    ({ id, archived }) => !archived || id === initialWorkplaceId,
  );

  function moveRecord(workplaceId) {
    if (workplaceId === value) return;
    setValue(workplaceId);
    onWorkplaceChange({ previousWorkplaceId: value, workplaceId });
  }

  const pickerAction = {
    label: 'Workplace',
    onPress: () =>
      openPicker('Workplace', WorkplacePicker, { workplaces, value, onPick: moveRecord }),
  };
  return (
    <FormHeader
      subtitle={findById(workplaces, value).name}
      subtitleAction={workplaces.length > 1 ? pickerAction : undefined}
      {...props}
    />
  );
}
