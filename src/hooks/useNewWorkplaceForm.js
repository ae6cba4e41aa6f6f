import { newWorkplaceFormSchema } from '../domain/schemas/settingsFormSchemas';
import { useActions } from './useAppStore';
import { useScreenForm } from './useScreenForm';

export function useNewWorkplaceForm({ onAdded } = {}) {
  const { addWorkplace } = useActions();
  return useScreenForm({
    getSchema: () => newWorkplaceFormSchema,
    getDefaultValues: () => ({ template: 'mensEsthetic', name: '' }),
    onSave(values) {
      addWorkplace(values);
      onAdded?.(values);
    },
  });
}
