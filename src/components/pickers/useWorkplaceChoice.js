import { usePickerSheet } from '../../hooks/usePickerSheet';
import WorkplacePicker from './WorkplacePicker';

/** Returns `chooseWorkplace(title, { workplaces, onPick })`, which asks only when there are several. */
export function useWorkplaceChoice() {
  const openPicker = usePickerSheet();

  return function chooseWorkplace(title, { workplaces, onPick }) {
    if (workplaces.length === 1) {
      onPick(workplaces[0].id);
    } else {
      openPicker(title, WorkplacePicker, { workplaces, onPick });
    }
  };
}
