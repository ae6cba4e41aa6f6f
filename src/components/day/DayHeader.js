import { listUnarchivedWorkplaces } from '../../domain/edits/workplaces';
import { useAppData } from '../../hooks/useAppStore';
import { usePickerSheet } from '../../hooks/usePickerSheet';
import { ALL_WORKPLACES_LABEL } from '../../presenters/labels';
import AmountVisibilityButton from '../common/AmountVisibilityButton';
import TitleHeader from '../layout/TitleHeader';
import WorkplacePicker from '../pickers/WorkplacePicker';

/** `workplace` is the one that new records go to. With `isAllWorkplaces` it can be changed here. */
export default function DayHeader({ workplace, isAllWorkplaces, onWorkplaceChange }) {
  const appData = useAppData();
  const openPicker = usePickerSheet();
  const action = <AmountVisibilityButton />;
  if (!isAllWorkplaces) return <TitleHeader title={workplace.name} action={action} />;

  function pickWorkplace() {
    openPicker('Add records to', WorkplacePicker, {
      workplaces: listUnarchivedWorkplaces(appData),
      value: workplace.id,
      onPick: onWorkplaceChange,
    });
  }

  return (
    <TitleHeader
      title={ALL_WORKPLACES_LABEL}
      subtitle={`Adding to ${workplace.name}`}
      subtitleAction={{ label: 'Workplace', onPress: pickWorkplace }}
      action={action}
    />
  );
}
