import Caption from '../../components/common/Caption';
import EmptyCard from '../../components/common/EmptyCard';
import ListCard from '../../components/common/ListCard';
import Screen from '../../components/layout/Screen';
import TitleHeader from '../../components/layout/TitleHeader';
import RecurrenceRow from '../../components/recurrence/RecurrenceRow';
import { listRecurrences } from '../../domain/edits/recurrences';
import { useAppData } from '../../hooks/useAppStore';
import { RECURRENCE_LABEL } from '../../presenters/recurrences';

export default function RecurrencesScreen() {
  const recurrences = listRecurrences(useAppData());
  return (
    <Screen header={<TitleHeader title={RECURRENCE_LABEL} />}>
      {recurrences.length === 0 ? (
        <EmptyCard message="Nothing repeats." />
      ) : (
        <ListCard>
          {recurrences.map((recurrence) => (
            <RecurrenceRow key={recurrence.id} recurrence={recurrence} />
          ))}
        </ListCard>
      )}
      <Caption>
        To start a repeat, turn on “{RECURRENCE_LABEL}” in an expense, other pay or a salon charge.
        The calendar offers each month when it is due.
      </Caption>
    </Screen>
  );
}
