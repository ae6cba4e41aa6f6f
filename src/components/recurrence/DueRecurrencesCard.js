import { findDueOccurrences } from '../../domain/reports/calendar/dueOccurrences';
import { useActions, useAppData, useToday } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { useServices } from '../../hooks/useServices';
import { describeDueOccurrences, RECURRENCE_LABEL } from '../../presenters/recurrences';
import Button from '../common/Button';
import Card from '../common/Card';
import DividedList from '../common/DividedList';
import OccurrenceRow from './OccurrenceRow';

/** Lists what is due at every workplace, and adds it in one tap. With nothing due, it shows nothing. */
export default function DueRecurrencesCard() {
  const { resolveOccurrences } = useActions();
  const { blockTouches, showToast } = useOverlays();
  const { haptics } = useServices();
  const due = findDueOccurrences(useAppData(), useToday());
  if (due.dueCount === 0) return null;

  const { caption, buttonLabel, resultMessage } = describeDueOccurrences(due);

  function resolveListedOccurrences() {
    resolveOccurrences(
      due.occurrences.map(({ recurrenceId, month, duplicateDate }) => ({
        recurrenceId,
        month,
        shouldSkip: Boolean(duplicateDate),
      })),
    );
    blockTouches();
    haptics.playSaveFeedback();
    showToast({ message: resultMessage, canUndo: true });
  }

  return (
    <Card title={RECURRENCE_LABEL} caption={caption}>
      <DividedList>
        {due.occurrences.map((occurrence) => (
          <OccurrenceRow
            key={`${occurrence.recurrenceId} ${occurrence.month}`}
            occurrence={occurrence}
          />
        ))}
      </DividedList>
      <Button variant="outline" label={buttonLabel} onPress={resolveListedOccurrences} />
    </Card>
  );
}
