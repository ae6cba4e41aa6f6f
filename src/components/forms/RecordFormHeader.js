import { useContext, useState } from 'react';

import { listWorkplaces } from '../../domain/edits/workplaces';
import { useAppData } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { usePickerSheet } from '../../hooks/usePickerSheet';
import { findById } from '../../utils/arrays';
import { createDeletionDialog } from '../overlays/createDeletionDialog';
import WorkplacePicker from '../pickers/WorkplacePicker';
import FormHeader from './FormHeader';
import { ScreenFormContext } from './ScreenFormProvider';
import { useFormField } from './useFormField';

/** Shows the form's workplace under the title. With several workplaces, a tap on it moves the record. */
export default function RecordFormHeader({ title, deletion, onWorkplaceChange }) {
  const { form, exitForm } = useContext(ScreenFormContext);
  const { showDialog } = useOverlays();
  const { value, setValue } = useFormField('workplaceId');
  const [initialWorkplaceId] = useState(value);
  const openPicker = usePickerSheet();
  const workplaces = listWorkplaces(useAppData()).filter(
    ({ id, archived }) => !archived || id === initialWorkplaceId,
  );

  function moveRecord(workplaceId) {
    if (workplaceId === value) return;
    setValue(workplaceId);
    onWorkplaceChange?.(form, { previousWorkplaceId: value, workplaceId });
  }

  async function confirmDeletion() {
    if (!(await showDialog(createDeletionDialog(deletion.noun, deletion.message)))) return;
    deletion.onConfirm();
    exitForm();
  }

  const pickerAction = {
    label: 'Workplace',
    onPress: () =>
      openPicker('Workplace', WorkplacePicker, { workplaces, value, onPick: moveRecord }),
  };
  return (
    <FormHeader
      title={title}
      subtitle={findById(workplaces, value).name}
      subtitleAction={workplaces.length > 1 ? pickerAction : undefined}
      deleteAction={deletion && { label: `Delete ${deletion.noun}`, onPress: confirmDeletion }}
    />
  );
}
