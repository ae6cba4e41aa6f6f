import { createContext, useContext } from 'react';
import { useWatch } from 'react-hook-form';

import { getCurrentPayTerms, mergePayTerms } from '../../domain/pay/payTerms';
import { getExampleCourse } from '../../domain/reports/payExample';
import { useAppData } from '../../hooks/useAppStore';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { parseValidFields } from './payDraftSchema';

// The first changes on every render of the form. With the workplace in a context of its own, the cards
// do not render with it.
export const PayDraftContext = createContext(null);
export const DraftWorkplaceContext = createContext(null);

/** Returns the draft's result of useScreenForm. */
export function usePayDraft() {
  return useContext(PayDraftContext);
}

/** Returns the stored workplace that the draft edits. */
export function useDraftWorkplace() {
  return useContext(DraftWorkplaceContext);
}

/**
 * Returns `{ terms, course, formatYen, isComplete }`, which a live example needs. `terms` are those of the
 * draft, with its dayCutoffHour; a card that has an invalid input gives its stored values.
 */
export function useExampleContext() {
  const workplace = useDraftWorkplace();
  const appData = useAppData();
  const { formatYen } = useYenFormatter();
  const { fields, isComplete } = parseValidFields(useWatch());
  const terms = {
    ...mergePayTerms(appData, getCurrentPayTerms(appData, workplace.id), fields),
    dayCutoffHour: fields.dayCutoffHour,
  };
  return { terms, course: getExampleCourse(appData, terms), formatYen, isComplete };
}
