import { useActions } from '../../hooks/useAppStore';
import { useScreenForm } from '../../hooks/useScreenForm';
import { newWorkplaceFormSchema } from './workplaceFormSchemas';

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
