import { z } from 'zod';

import { TEMPLATE_IDS } from '../../domain/document/enums';
import { useActions, useAppData } from '../../hooks/useAppStore';
import { useScreenForm } from '../../hooks/useScreenForm';
import { createWorkplaceNameInput } from '../forms/nameInputs';

export function useNewWorkplaceForm({ onAdded } = {}) {
  // There is no document at first run.
  const workplaces = useAppData()?.workplaces ?? [];
  const { addWorkplace } = useActions();
  return useScreenForm({
    getSchema: () =>
      z.object({ template: z.enum(TEMPLATE_IDS), name: createWorkplaceNameInput(workplaces) }),
    getDefaultValues: () => ({ template: 'mensEsthetic', name: '' }),
    onSave(values) {
      addWorkplace(values);
      onAdded?.(values);
    },
  });
}
