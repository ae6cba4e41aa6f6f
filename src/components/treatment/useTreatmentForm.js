import { useEffect, useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import { getSelectableMenu, matchMenuChoices } from '../../domain/edits/menu';
import { DRAFT_DEFAULTS, getDraftPayTerms } from '../../domain/edits/treatmentDraft';
import {
  suggestCourseAndCustomer,
  suggestStartTime,
} from '../../domain/reports/treatmentSuggestions';
import { useAppData } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { useScreenForm } from '../../hooks/useScreenForm';
import { useServices } from '../../hooks/useServices';
import { findById } from '../../utils/arrays';
import { toInputText } from '../../utils/formatText';
import { createTreatmentFormSchema } from './treatmentFormSchema';

function toFormValues(treatment) {
  const { extensionMinutes, discountYen, adjustmentYen, ...fields } = {
    ...DRAFT_DEFAULTS,
    ...treatment,
  };
  return {
    ...fields,
    extensionMinutes: toInputText(extensionMinutes, 0),
    discountYen: toInputText(discountYen, 0),
    adjustmentKind: adjustmentYen < 0 ? 'penalty' : 'bonus',
    adjustmentAmountYen: toInputText(Math.abs(adjustmentYen), 0),
  };
}

function suggestTreatment(appData, { workplaceId, date }) {
  const startTime = suggestStartTime(appData, findById(appData.workplaces, workplaceId), date);
  return { workplaceId, date, startTime, ...suggestCourseAndCustomer(appData, workplaceId) };
}

/**
 * The form that edits `storedTreatment`, or adds a treatment on `initialDay`. Besides the result of
 * useScreenForm, it returns the workplace, menu and pay terms for the form's present choices.
 */
export function useTreatmentForm({ storedTreatment, initialDay, onSave }) {
  const appData = useAppData();
  const { clock } = useServices();
  const { showToast } = useOverlays();
  const screenForm = useScreenForm({
    getSchema: () =>
      createTreatmentFormSchema({
        appData,
        now: clock.getNow(),
        storedDate: storedTreatment?.date,
      }),
    getDefaultValues: () => toFormValues(storedTreatment ?? suggestTreatment(appData, initialDay)),
    onSave,
  });
  const { control, getFieldState, getValues, resetField, setValue } = screenForm.form;
  const [workplaceId, date] = useWatch({ control, name: ['workplaceId', 'date'] });
  const workplace = findById(appData.workplaces, workplaceId);

  // A new treatment's start time follows its date and workplace until the user sets it.
  useEffect(() => {
    if (storedTreatment || getFieldState('startTime').isDirty) return;
    resetField('startTime', { defaultValue: suggestStartTime(appData, workplace, date) });
  }, [appData, workplace, date, storedTreatment, getFieldState, resetField]);

  const menu = useMemo(
    () => getSelectableMenu(appData, workplaceId, storedTreatment),
    [appData, workplaceId, storedTreatment],
  );

  /** Courses and options belong to one workplace, so a move keeps only those that it also has. */
  function moveMenuChoices(nextWorkplaceId) {
    const choices = getValues();
    const nextMenu = getSelectableMenu(appData, nextWorkplaceId, storedTreatment);
    const isMovingBack = storedTreatment?.workplaceId === nextWorkplaceId;
    const { courseId, optionIds } = isMovingBack
      ? storedTreatment
      : matchMenuChoices(menu, nextMenu, choices);
    if (!isMovingBack && (!courseId || optionIds.length < choices.optionIds.length)) {
      showToast({
        message: 'This workplace has another menu. Check the course and options.',
        isError: true,
      });
    }
    setValue('courseId', courseId, { shouldDirty: true, shouldValidate: true });
    setValue('optionIds', optionIds, { shouldDirty: true });
  }

  const payTerms = getDraftPayTerms(appData, { id: storedTreatment?.id, workplaceId, date });
  return { ...screenForm, workplace, menu, payTerms, moveMenuChoices };
}
