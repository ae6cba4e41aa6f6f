import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { SAVE_ERROR_MESSAGE } from '../constants/messages';
import { useOverlays } from './useOverlays';
import { useServices } from './useServices';

const DISCARD_DIALOG = {
  icon: 'create-outline',
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/**
 * The behaviour that every form screen shares: it validates on blur and on Save, saves once however
 * often Save is tapped, and asks before it discards edits.
 *
 * `getSchema(values)` returns the zod schema of the fields that are visible for `values`.
 * `onSave(parsedValues)` stores them and navigates away. `exitForm()` goes back without the question,
 * for a form whose record was just deleted.
 */
export function useScreenForm({ getSchema, getDefaultValues, onSave }) {
  const navigation = useNavigation();
  const { errorReporter, haptics } = useServices();
  const { hideToast, showDialog, showToast } = useOverlays();
  const isFinishedRef = useRef(false);
  const [defaultValues] = useState(getDefaultValues);
  const form = useForm({
    defaultValues,
    mode: 'onBlur',
    reValidateMode: 'onBlur',
    resolver: (values, ...rest) => zodResolver(getSchema(values))(values, ...rest),
  });

  // An earlier toast's Undo could remove the record that this form edits.
  useEffect(() => {
    hideToast();
  }, [hideToast]);

  usePreventRemove(form.formState.isDirty, async ({ data }) => {
    if (isFinishedRef.current || (await showDialog(DISCARD_DIALOG))) {
      navigation.dispatch(data.action);
    }
  });

  function exitForm() {
    isFinishedRef.current = true;
    navigation.goBack();
  }

  async function saveOnce(values) {
    if (isFinishedRef.current) return;
    isFinishedRef.current = true;
    Keyboard.dismiss();
    try {
      await onSave(values);
      haptics.playSaveFeedback();
    } catch (error) {
      isFinishedRef.current = false;
      errorReporter.reportError(error);
      showToast({ message: SAVE_ERROR_MESSAGE, isError: true });
    }
  }

  return { form, submitForm: () => form.handleSubmit(saveOnce)(), exitForm };
}
