import { useNavigation, useRoute } from '@react-navigation/native';

import { useRevealRecord } from '../../hooks/useRevealRecord';
import { useScreenForm } from '../../hooks/useScreenForm';
import { useWorkplaceFilter } from '../../hooks/useWorkplaceFilter';
import Screen from '../layout/Screen';
import RecordFormHeader from './RecordFormHeader';
import SaveButton from './SaveButton';
import ScreenFormProvider from './ScreenFormProvider';

/** Holds the form's state by itself, so that a change of it does not render `children` again. */
function RecordFormProvider({ getSchema, getDefaultValues, onSave, children }) {
  const navigation = useNavigation();
  const { shouldGoBack } = useRoute().params;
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

  return <ScreenFormProvider screenForm={screenForm}>{children}</ScreenFormProvider>;
}

/**
 * The form of a record that has a `workplaceId` and a `date`. `getSchema` and `getDefaultValues` are as
 * for useScreenForm. `deletion`, `{ noun, message, onConfirm }`, is set when a stored record is edited.
 * After `onSave(draft)` it opens the record's day, or goes back if the route has `shouldGoBack`.
 */
export default function RecordForm({
  title,
  deletion,
  footer = <SaveButton />,
  onWorkplaceChange,
  children,
  ...providerProps
}) {
  const header = (
    <RecordFormHeader title={title} deletion={deletion} onWorkplaceChange={onWorkplaceChange} />
  );
  return (
    <RecordFormProvider {...providerProps}>
      <Screen header={header} footer={footer}>
        {children}
      </Screen>
    </RecordFormProvider>
  );
}
