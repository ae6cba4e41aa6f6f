import { useNavigation } from '@react-navigation/native';

import { listRecurrences } from '../../domain/edits/recurrences';
import { useAppData } from '../../hooks/useAppStore';
import { RECURRENCE_LABEL } from '../../presenters/recurrences';
import { formatQuantity } from '../../utils/formatText';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';

/** Opens the list of recurrences. It shows nothing when there are none. */
export default function RecurrencesLink() {
  const navigation = useNavigation();
  const recurrenceCount = listRecurrences(useAppData()).length;
  if (recurrenceCount === 0) return null;
  return (
    <ListCard>
      <ListRow
        icon="repeat-outline"
        title={RECURRENCE_LABEL}
        caption={`See or stop ${formatQuantity(recurrenceCount, 'repeat')}`}
        onPress={() => navigation.navigate('Recurrences')}
      />
    </ListCard>
  );
}
