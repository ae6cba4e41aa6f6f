import { useNavigation } from '@react-navigation/native';

import { listUnarchivedWorkplaces } from '../../domain/edits/workplaces';
import { useAppData } from '../../hooks/useAppStore';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { formatPaySummary } from '../../presenters/workplaceSummary';
import { joinCaption } from '../../utils/formatText';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';

/**
 * Leads to a template's rates until they are saved or confirmed. With a null `workplaceId`, it shows the
 * first workplace that still has them.
 */
export default function RatesCheckCard({ workplaceId }) {
  const navigation = useNavigation();
  const appData = useAppData();
  const { formatYen } = useYenFormatter();
  const workplace = listUnarchivedWorkplaces(appData).find(
    ({ id, hasReviewedRates }) => hasReviewedRates === false && id === (workplaceId ?? id),
  );
  if (!workplace) return null;

  return (
    <ListCard>
      <ListRow
        icon="calculator-outline"
        tone="warning"
        title="Check these rates against your salon’s"
        caption={joinCaption(
          workplaceId === null && workplace.name,
          formatPaySummary(appData, workplace, formatYen),
        )}
        onPress={() => navigation.navigate('WorkplaceEditor', { workplaceId: workplace.id })}
      />
    </ListCard>
  );
}
