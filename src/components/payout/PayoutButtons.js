import { useNavigation } from '@react-navigation/native';

import { findPayout } from '../../domain/edits/payouts';
import { calculateTotals } from '../../domain/pay/totals';
import { isPayoutPeriod } from '../../domain/reports/payoutCheck';
import { useActions, useAppData } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import Caption from '../common/Caption';

/** Enters or edits what was received for `scope`, a day or a month at one workplace. */
export default function PayoutButtons({ scope }) {
  const navigation = useNavigation();
  const appData = useAppData();
  const { savePayout } = useActions();
  const { blockTouches, showToast } = useOverlays();
  const openPayoutForm = () => navigation.navigate('PayoutForm', scope);

  function saveExpectedPayout() {
    savePayout({ ...scope, receivedYen: calculateTotals(appData, scope).expectedPayoutYen });
    blockTouches();
    showToast({ message: 'Payout checked', canUndo: true });
  }

  if (findPayout(appData, scope)) {
    return (
      <Button
        variant="outline"
        icon="create-outline"
        label="Edit amount received"
        onPress={openPayoutForm}
      />
    );
  }
  if (!isPayoutPeriod(appData, scope)) {
    return <Caption>Under daily pay, open a day on the calendar to check its payout.</Caption>;
  }
  return (
    <ButtonRow>
      <Button variant="outline" label="Enter amount" onPress={openPayoutForm} />
      <Button label="Same as expected" onPress={saveExpectedPayout} />
    </ButtonRow>
  );
}
