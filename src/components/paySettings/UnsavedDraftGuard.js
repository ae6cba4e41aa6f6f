import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';

import { useOverlays } from '../../hooks/useOverlays';
import { usePayDraft } from './usePayDraft';

const UNSAVED_DIALOG = {
  icon: 'create-outline',
  title: 'Save your changes?',
  message: 'Your edits to this workplace are not saved yet.',
  confirmLabel: 'Save',
  cancelLabel: 'Keep editing',
  dangerAction: { label: 'Discard', value: 'discard' },
};

/** Offers to save when the editor is left with edits. `onSaving` brings any invalid input into view. */
export default function UnsavedDraftGuard({ onSaving }) {
  const navigation = useNavigation();
  const { canExit, submitForm } = usePayDraft();
  const { showDialog } = useOverlays();

  usePreventRemove(useFormState().isDirty, async ({ data }) => {
    const answer = canExit() ? 'discard' : await showDialog(UNSAVED_DIALOG);
    if (answer === 'discard') {
      // The editor's own stack would take a back action as closing the list of rules.
      navigation.getParent().dispatch(data.action);
    } else if (answer) {
      onSaving();
      await submitForm();
    }
  });
  return null;
}
