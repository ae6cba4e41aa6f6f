import { View } from 'react-native';

import { useToday, useWorkplace } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { describeRecurringEntry, formatNextOccurrence } from '../../presenters/recurrences';
import { joinAccessibilityLabel, joinCaption } from '../../utils/formatText';
import Caption from '../common/Caption';
import InlineAction from '../common/InlineAction';
import ListRow from '../common/ListRow';
import { useRecurrenceDeletion } from './useRecurrenceDeletion';
import { useWorkplaceCaption } from './useWorkplaceCaption';

export default function RecurrenceRow({ recurrence }) {
  const { tw } = useTheme();
  const { formatYen } = useYenFormatter();
  const today = useToday();
  const stopRecurrence = useRecurrenceDeletion();
  const { id, workplaceId, entry } = recurrence;
  const { title, icon, tone, caption } = describeRecurringEntry(entry, formatYen);
  const { archived } = useWorkplace(workplaceId);
  const detail = joinCaption(useWorkplaceCaption(workplaceId), caption);
  const stopButton = (
    <InlineAction
      label="Stop"
      aria-label={joinAccessibilityLabel(`Stop ${title}`, caption)}
      color="danger"
      onPress={() => stopRecurrence(id)}
    />
  );
  return (
    <View>
      <ListRow
        icon={icon}
        tone={tone}
        title={`${title} ${formatYen(entry.amountYen)}`}
        caption={
          archived
            ? 'Paused while its workplace is archived'
            : formatNextOccurrence(recurrence, today)
        }
        trailing={stopButton}
      />
      {detail !== '' && (
        <Caption numberOfLines={3} style={tw`-mt-3 mb-3 ml-13`}>
          {detail}
        </Caption>
      )}
    </View>
  );
}
