import { useNavigation } from '@react-navigation/native';

import { getPeriodUnit } from '../../domain/dates';
import { findPayout } from '../../domain/edits/payouts';
import { calculatePayoutBalance } from '../../domain/reports/payout/payoutCheck';
import { useActions, useAppData } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';

const BUTTON_PROPS = {
  day: {
    form: { label: 'Another amount' },
    confirm: { label: 'Settled', icon: 'checkmark' },
  },
  month: { form: { label: 'Enter amount' }, confirm: { label: 'Same as expected' } },
};

/**
 * Enters or edits what was received for `scope`, a day or a month at one workplace. With `isPayoutDue`,
 * one tap confirms the expected amount.
 */
export default function PayoutButtons({ scope, isPayoutDue }) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const appData = useAppData();
  const { savePayout } = useActions();
  const { blockTouches, showToast } = useOverlays();
  const { haptics } = useServices();
  const openPayoutForm = () => navigation.navigate('PayoutForm', scope);

  function saveExpectedPayout() {
    const { balanceYen, uncheckedDailyDates } = calculatePayoutBalance(appData, scope);
    // The balance includes those days, and only the form names them.
    if (uncheckedDailyDates.length > 0) {
      openPayoutForm();
      return;
    }
    savePayout({ ...scope, receivedYen: balanceYen });
    blockTouches();
    haptics.playSaveFeedback();
    showToast({ message: 'Payout saved', canUndo: true });
  }

  const renderFormButton = (props) => (
    <Button variant="outline" onPress={openPayoutForm} {...props} />
  );

  if (findPayout(appData, scope)) {
    return renderFormButton({ icon: 'create-outline', label: 'Edit amount received' });
  }
  const periodUnit = getPeriodUnit(scope.period);
  if (!isPayoutDue) return renderFormButton({ label: `Enter a payment for the ${periodUnit}` });
  const { form, confirm } = BUTTON_PROPS[periodUnit];
  return (
    <ButtonRow>
      {renderFormButton(form)}
      <Button
        variant="outline"
        style={tw`bg-tintLight`}
        {...confirm}
        onPress={saveExpectedPayout}
      />
    </ButtonRow>
  );
}
