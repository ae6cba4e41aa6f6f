import { useEffect, useRef } from 'react';
import { FormProvider } from 'react-hook-form';

import { useAppData } from '../../hooks/useAppStore';
import { useScreenForm } from '../../hooks/useScreenForm';
import { createPayDraftSchema } from './payDraftSchema';
import { rebaseDraftValues, toDraftValues } from './payDraftValues';
import { DraftWorkplaceContext, PayDraftContext } from './usePayDraft';
import { usePaySettingsSave } from './usePaySettingsSave';

/** The course editor saves at once, so the draft's table of courses has to follow `stored`. */
function useMenuRebase(form, stored) {
  const previousRef = useRef(stored);
  useEffect(() => {
    const previous = previousRef.current;
    if (JSON.stringify(stored.fixedPayRows) === JSON.stringify(previous.fixedPayRows)) return;
    previousRef.current = stored;
    const values = rebaseDraftValues(form.getValues(), { previous, stored });
    form.reset(stored);
    form.reset(values, { keepDefaultValues: true });
  }, [form, stored]);
}

/** Holds the one draft of a workplace's name and pay, which its editor and its rule screens share. */
export default function PayDraftProvider({ workplace, children }) {
  const appData = useAppData();
  const storedValues = toDraftValues(appData, workplace);
  const saveFields = usePaySettingsSave(workplace.id);
  const screenForm = useScreenForm({
    getSchema: (values) => createPayDraftSchema(values, { appData, workplace }),
    getDefaultValues: () => storedValues,
    onSave: saveFields,
  });
  useMenuRebase(screenForm.form, storedValues);
  const { formState, ...formMethods } = screenForm.form;

  return (
    <DraftWorkplaceContext value={workplace}>
      <PayDraftContext value={screenForm}>
        <FormProvider {...formMethods}>{children}</FormProvider>
      </PayDraftContext>
    </DraftWorkplaceContext>
  );
}
