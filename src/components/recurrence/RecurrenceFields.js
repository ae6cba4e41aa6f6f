import { useWatch } from 'react-hook-form';

import { isUnrepeated } from '../../domain/edits/recurrences';
import { useToday } from '../../hooks/useAppStore';
import { describeRecurrenceChoice, RECURRENCE_LABEL } from '../../presenters/recurrences';
import ListCard from '../common/ListCard';
import SwitchField from '../forms/SwitchField';

/** Makes an expense or a pay item repeat. `recurrence` is the stored record's, if it has one. */
export default function RecurrenceFields({ recurrence }) {
  const today = useToday();
  const [isRecurring, date] = useWatch({ name: ['isRecurring', 'date'] });
  return (
    <ListCard>
      <SwitchField
        name="isRecurring"
        title={RECURRENCE_LABEL}
        caption={describeRecurrenceChoice(recurrence, { isRecurring, date }, today)}
      />
      {isRecurring && recurrence && !isUnrepeated(recurrence) && (
        <SwitchField
          name="shouldUpdateRecurrence"
          title="Use these details from now on"
          caption="Otherwise only this month changes."
        />
      )}
    </ListCard>
  );
}
