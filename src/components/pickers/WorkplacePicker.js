import { useAppData } from '../../hooks/useAppStore';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { ALL_WORKPLACES_LABEL } from '../../presenters/labels';
import { getWorkplaceRowProps } from '../../presenters/workplaceSummary';
import AddRow from '../common/AddRow';
import DividedList from '../common/DividedList';
import RadioRow from '../common/RadioRow';

/** With `hasAllChoice` the first row picks null, for every workplace. `onAdd` adds a last row. */
export default function WorkplacePicker({ workplaces, value, hasAllChoice, onPick, onAdd }) {
  const appData = useAppData();
  const { formatYen } = useYenFormatter();
  return (
    <DividedList>
      {hasAllChoice && (
        <RadioRow
          icon="albums-outline"
          title={ALL_WORKPLACES_LABEL}
          caption="Everything you earn, together"
          isSelected={value === null}
          onPress={() => onPick(null)}
        />
      )}
      {workplaces.map((workplace) => (
        <RadioRow
          key={workplace.id}
          {...getWorkplaceRowProps(appData, workplace, formatYen)}
          isSelected={workplace.id === value}
          onPress={() => onPick(workplace.id)}
        />
      ))}
      {onAdd && <AddRow label="Add workplace" onPress={onAdd} />}
    </DividedList>
  );
}
