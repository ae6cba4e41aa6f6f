import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { SAVE_ERROR_MESSAGE } from '../presenters/messages';
import { useOverlays } from './useOverlays';
import { useServices } from './useServices';

/**
 * The behaviour that every form screen shares: it validates on blur and on Save, and saves once
 * however often Save is tapped. Pass the result to FormScreen or ScreenFormProvider.
 *
 * `getSchema(values)` returns the zod schema of the fields that are visible for `values`.
 * `onSave(parsedValues)` stores them and navigates away, or returns false when the user cancels the
 * save. `exitForm()` goes back without asking, for a form whose record was just deleted.
 */
export function useScreenForm({ getSchema, getDefaultValues, onSave }) {
  const navigation = useNavigation();
  const { errorReporter, haptics } = useServices();
  const { hideErrorToast, hideToast, showToast } = useOverlays();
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

  function exitForm() {
    isFinishedRef.current = true;
    navigation.goBack();
  }

  async function saveOnce(values) {
    if (isFinishedRef.current) return;
    isFinishedRef.current = true;
    Keyboard.dismiss();
    hideErrorToast();
    try {
      isFinishedRef.current = (await onSave(values)) !== false;
      if (isFinishedRef.current) haptics.playSaveFeedback();
    } catch (error) {
      isFinishedRef.current = false;
      errorReporter.reportError(error);
      showToast({ message: SAVE_ERROR_MESSAGE, isError: true });
    }
  }

  return {
    form,
    submitForm: () => form.handleSubmit(saveOnce)(),
    exitForm,
    canExit: () => isFinishedRef.current,
  };
}
