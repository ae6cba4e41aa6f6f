import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { createContext } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';

import { useOverlays } from '../../hooks/useOverlays';

/** Holds the enclosing result of useScreenForm. */
export const ScreenFormContext = createContext(null);

const DISCARD_DIALOG = {
  icon: 'create-outline',
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** A component of its own, so that the first edit does not render the whole form again. */
function DiscardGuard({ canExit }) {
  const navigation = useNavigation();
  const { showDialog } = useOverlays();
  usePreventRemove(useFormState().isDirty, async ({ data }) => {
    if (canExit() || (await showDialog(DISCARD_DIALOG))) navigation.dispatch(data.action);
  });
  return null;
}

/** Provides a result of useScreenForm to its fields, and asks before edits are discarded. */
export default function ScreenFormProvider({ screenForm, children }) {
  // Without formState the context never changes, so a field renders only for its own subscriptions.
  const { formState, ...formMethods } = screenForm.form;
  return (
    <FormProvider {...formMethods}>
      <DiscardGuard canExit={screenForm.canExit} />
      <ScreenFormContext value={screenForm}>{children}</ScreenFormContext>
    </FormProvider>
  );
}
