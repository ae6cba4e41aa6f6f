import { useNavigation } from '@react-navigation/native';

import { findPayout } from '../../domain/edits/payouts';
import { useAppData } from '../../hooks/useAppStore';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';
import Notice from '../common/Notice';
import PayoutSection from '../payout/PayoutSection';

/** The payout check, statement and recalculation of a month. Each needs one workplace. */
export default function MonthActions({ scope, hasWorkedDays }) {
  const navigation = useNavigation();
  const appData = useAppData();
  if (scope.workplaceId === null) {
    const message = 'Choose one workplace for its pay statement and payout check.';
    return (
      hasWorkedDays && <Notice icon="information-circle-outline" tone="neutral" message={message} />
    );
  }
  return (
    <>
      {(hasWorkedDays || findPayout(appData, scope)) && <PayoutSection scope={scope} />}
      {hasWorkedDays && (
        <ListCard>
          <ListRow
            icon="receipt-outline"
            tone="warning"
            title="Pay statement"
            caption="What the salon owes you, line by line"
            onPress={() => navigation.navigate('Statement', scope)}
          />
          <ListRow
            icon="calculator-outline"
            title="Recalculate"
            caption="Use today’s rates or prices"
            onPress={() => navigation.navigate('Recalculate', scope)}
          />
        </ListCard>
      )}
    </>
  );
}
