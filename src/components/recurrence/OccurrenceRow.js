import { useNavigation } from '@react-navigation/native';

import { useYenFormatter } from '../../hooks/useYenFormatter';
import { describeRecurringEntry, formatDuplicateWarning } from '../../presenters/recurrences';
import { formatDateWithYear } from '../../utils/formatDate';
import { joinAccessibilityLabel, joinCaption } from '../../utils/formatText';
import Caption from '../common/Caption';
import IconTile from '../common/IconTile';
import RecordRow from '../common/RecordRow';
import { useWorkplaceCaption } from './useWorkplaceCaption';

export default function OccurrenceRow({ occurrence }) {
  const navigation = useNavigation();
  const { formatYen } = useYenFormatter();
  const { recurrenceId, workplaceId, month, date } = occurrence;
  const { title, icon, tone, caption, signedAmountYen } = describeRecurringEntry(
    occurrence,
    formatYen,
  );
  const dateCaption = joinCaption(formatDateWithYear(date), useWorkplaceCaption(workplaceId));
  const warning = occurrence.duplicateDate && formatDuplicateWarning(occurrence);
  return (
    <RecordRow
      label={joinAccessibilityLabel(title, dateCaption, caption, warning)}
      leading={<IconTile icon={icon} tone={tone} />}
      title={title}
      amountYen={signedAmountYen}
      onPress={() => navigation.navigate('OccurrenceForm', { recurrenceId, month })}
    >
      <Caption numberOfLines={2}>{joinCaption(dateCaption, caption)}</Caption>
      {warning && <Caption color="warning">{warning}</Caption>}
    </RecordRow>
  );
}
