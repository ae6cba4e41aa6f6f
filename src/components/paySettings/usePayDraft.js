import { createContext, useContext } from 'react';
import { useWatch } from 'react-hook-form';

import { getCurrentPayTerms, mergePayTerms } from '../../domain/pay/payTerms';
import { getExampleCourse } from '../../domain/reports/payExample';
import { useAppData } from '../../hooks/useAppStore';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { parseValidFields } from './payDraftSchema';

export const PayDraftContext = createContext(null);

/** Returns the draft's result of useScreenForm, with its `workplace`. */
export function usePayDraft() {
  return useContext(PayDraftContext);
}

/**
 * Returns `{ terms, course, formatYen, isComplete }`, which a live example needs. `terms` are those of the
 * draft, with its dayCutoffHour; a card that has an invalid input gives its stored values.
 */
export function useExampleContext() {
  const { form, workplace } = usePayDraft();
  const appData = useAppData();
  const { formatYen } = useYenFormatter();
  const { fields, isComplete } = parseValidFields(useWatch({ control: form.control }));
  const terms = {
    ...mergePayTerms(appData, getCurrentPayTerms(appData, workplace.id), fields),
    dayCutoffHour: fields.dayCutoffHour,
  };
  return { terms, course: getExampleCourse(appData, terms), formatYen, isComplete };
}
