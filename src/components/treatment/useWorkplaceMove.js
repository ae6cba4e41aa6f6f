import { useRef } from 'react';

import { getSelectableMenu } from '../../domain/edits/menu';
import { matchMenuChoices } from '../../domain/edits/menuMatching';
import { suggestCourseAndCustomer } from '../../domain/reports/suggestions/treatmentSuggestions';
import { useAppData } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';

/**
 * Returns the treatment form's `onWorkplaceChange`. Courses and options belong to one workplace, so a
 * move keeps those that the other also has. Moving back restores what was chosen there.
 */
export function useWorkplaceMove(storedTreatment) {
  const appData = useAppData();
  const { hideErrorToast, showToast } = useOverlays();
  const choicesByWorkplaceIdRef = useRef(new Map());

  function suggestChoices(workplaceId) {
    return { courseId: suggestCourseAndCustomer(appData, workplaceId).courseId, optionIds: [] };
  }

  function moveChoices(choices, { previousWorkplaceId, workplaceId }) {
    const isSuggestion =
      !storedTreatment &&
      choices.optionIds.length === 0 &&
      choices.courseId === suggestChoices(previousWorkplaceId).courseId;
    const matches = matchMenuChoices(
      getSelectableMenu(appData, previousWorkplaceId, storedTreatment),
      getSelectableMenu(appData, workplaceId, storedTreatment),
      choices,
    );
    if (matches.isExact) return matches;
    if (isSuggestion) return suggestChoices(workplaceId);

    showToast({
      message: 'This workplace has another menu. Check the course and options.',
      isError: true,
    });
    return matches;
  }

  return function moveTreatment({ getValues, setValue }, move) {
    hideErrorToast();
    const { courseId, optionIds } = getValues();
    const choicesByWorkplaceId = choicesByWorkplaceIdRef.current;
    choicesByWorkplaceId.set(move.previousWorkplaceId, { courseId, optionIds });
    const choices =
      choicesByWorkplaceId.get(move.workplaceId) ?? moveChoices({ courseId, optionIds }, move);

    setValue('shouldUseCurrentTerms', false, { shouldDirty: true });
    setValue('optionIds', choices.optionIds, { shouldDirty: true });
    setValue('courseId', choices.courseId, { shouldDirty: true, shouldValidate: true });
  };
}
