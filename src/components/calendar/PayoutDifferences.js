import { useNavigation } from '@react-navigation/native';

import { listWorkplacePayouts } from '../../domain/reports/payout/workplacePayouts';
import { useAppData } from '../../hooks/useAppStore';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { describePayoutCheck } from '../../presenters/payout/formatPayout';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';

/** A row for each workplace whose payouts for the month differ from the records. It opens the statement. */
export default function PayoutDifferences({ scope }) {
  const navigation = useNavigation();
  const { formatYen } = useYenFormatter();
  const entries = listWorkplacePayouts(useAppData(), scope).filter(
    ({ payoutCheck }) => payoutCheck && payoutCheck.differenceYen !== 0,
  );
  if (entries.length === 0) return null;

  return (
    <ListCard>
      {entries.map((entry) => (
        <ListRow
          key={entry.workplace.id}
          icon="alert-circle-outline"
          tone="warning"
          title={describePayoutCheck(entry.payoutCheck, formatYen).text}
          caption={scope.workplaceId === null && entry.workplace.name}
          onPress={() => navigation.navigate('Statement', entry.scope)}
        />
      ))}
    </ListCard>
  );
}
