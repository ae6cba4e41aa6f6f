import { useNavigation, useRoute } from '@react-navigation/native';

import { useOverlays } from '../../hooks/useOverlays';
import { useRevealRecord } from '../../hooks/useRevealRecord';
import { useScreenForm } from '../../hooks/useScreenForm';
import { useWorkplaceFilter } from '../../hooks/useWorkplaceFilter';
import FormScreen from '../layout/FormScreen';
import { createDeletionDialog } from '../overlays/createDeletionDialog';
import RecordFormHeader from './RecordFormHeader';

/**
 * The form of a record that has a `workplaceId` and a `date`. `getSchema` and `getDefaultValues` are as
 * for useScreenForm. `deletion`, `{ noun, message, onConfirm }`, is set when a stored record is edited.
 * After `onSave(draft)` it opens the record's day, or goes back if the route has `shouldGoBack`.
 *
 * The form's state lives here, below the screen, so that it does not render `children` again.
 */
export default function RecordForm({
  title,
  getSchema,
  getDefaultValues,
  deletion,
  footer,
  onSave,
  onWorkplaceChange,
  children,
}) {
  const navigation = useNavigation();
  const { shouldGoBack } = useRoute().params;
  const { showDialog } = useOverlays();
  const revealRecord = useRevealRecord();
  const isShowingAllWorkplaces = useWorkplaceFilter().workplaceId === null;
  const screenForm = useScreenForm({ getSchema, getDefaultValues, onSave: saveAndLeave });

  function saveAndLeave(draft) {
    onSave(draft);
    if (shouldGoBack) {
      navigation.goBack();
      return;
    }
    const { workplaceId, date } = draft;
    revealRecord({ workplaceId, date });
    navigation.popTo('DayDetail', {
      date,
      workplaceId: isShowingAllWorkplaces ? null : workplaceId,
    });
  }

  async function confirmDeletion() {
    if (!(await showDialog(createDeletionDialog(deletion.noun, deletion.message)))) return;
    deletion.onConfirm();
    screenForm.exitForm();
  }

  const header = (
    <RecordFormHeader
      title={title}
      deleteAction={deletion && { label: `Delete ${deletion.noun}`, onPress: confirmDeletion }}
      onWorkplaceChange={(move) => onWorkplaceChange?.(screenForm.form, move)}
    />
  );
  return (
    <FormScreen screenForm={screenForm} header={header} footer={footer}>
      {children}
    </FormScreen>
  );
}
