import { useWatch } from 'react-hook-form';

import { findRecurrence, isLatestOccurrence, isUnrepeated } from '../../domain/edits/recurrences';
import { useAppData } from '../../hooks/useAppStore';
import { formatNextOccurrence, RECURRENCE_LABEL } from '../../presenters/recurrences';
import ListCard from '../common/ListCard';
import SwitchField from '../forms/SwitchField';

/** The `isRecurring` switch of an expense or a pay item. Its caption says what Save will do. */
export default function RecurrenceField({ storedRecord }) {
  const [isRecurring, date] = useWatch({ name: ['isRecurring', 'date'] });
  const recurrence = findRecurrence(useAppData(), storedRecord?.recurrenceId);

  function getCaption() {
    if (!isRecurring) {
      return recurrence
        ? 'Saving stops the repeat. What it added stays.'
        : 'For an amount that repeats.';
    }
    if (!recurrence || isUnrepeated(recurrence)) {
      return `${formatNextOccurrence({ startDate: date })}. The calendar asks before it adds one.`;
    }
    return isLatestOccurrence(recurrence, storedRecord)
      ? `${formatNextOccurrence(recurrence)}, with the details above.`
      : 'A change here is for this month only.';
  }

  return (
    <ListCard>
      <SwitchField name="isRecurring" title={RECURRENCE_LABEL} caption={getCaption()} />
    </ListCard>
  );
}
