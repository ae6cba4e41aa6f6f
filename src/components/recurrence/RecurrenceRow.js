import { useWorkplace } from '../../hooks/useAppStore';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { describeEntry, formatNextOccurrence } from '../../presenters/recurrences';
import { joinAccessibilityLabel, joinCaption } from '../../utils/formatText';
import InlineAction from '../common/InlineAction';
import ListRow from '../common/ListRow';
import { useRecurrenceDeletion } from './useRecurrenceDeletion';
import { useWorkplaceCaption } from './useWorkplaceCaption';

export default function RecurrenceRow({ recurrence }) {
  const { formatYen } = useYenFormatter();
  const stopRecurrence = useRecurrenceDeletion();
  const { id, workplaceId, entry } = recurrence;
  const { title, icon, tone, caption } = describeEntry(entry, formatYen);
  const { archived } = useWorkplace(workplaceId);
  const captionLines = [
    joinCaption(useWorkplaceCaption(workplaceId), caption),
    archived ? 'Paused while its workplace is archived' : formatNextOccurrence(recurrence),
  ];
  const stopButton = (
    <InlineAction
      label="Stop"
      aria-label={joinAccessibilityLabel(`Stop ${title}`, caption)}
      color="danger"
      onPress={() => stopRecurrence(id)}
    />
  );
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={joinCaption(title, formatYen(entry.amountYen))}
      caption={captionLines.filter(Boolean).join('\n')}
      trailing={stopButton}
    />
  );
}
