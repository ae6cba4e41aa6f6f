import { useState } from 'react';

import Button from '../../components/common/Button';
import ButtonRow from '../../components/common/ButtonRow';
import LedgerCard from '../../components/common/LedgerCard';
import Notice from '../../components/common/Notice';
import SaveButton from '../../components/forms/SaveButton';
import FormScreen from '../../components/layout/FormScreen';
import PayoutFields from '../../components/payout/PayoutFields';
import { payoutFormSchema, toPayoutFormValues } from '../../components/payout/payoutFormSchema';
import PayoutPeriodNotice from '../../components/payout/PayoutPeriodNotice';
import { findPayout } from '../../domain/edits/payouts';
import { calculatePayoutBalance } from '../../domain/reports/payout/payoutCheck';
import { useActions, useAppData, useWorkplace } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { useScreenForm } from '../../hooks/useScreenForm';
import { formatPeriod } from '../../presenters/formatPeriod';
import { describeUncheckedDates } from '../../presenters/payout/formatPayout';
import { listBalanceLines } from '../../presenters/payout/payoutLines';
import { joinCaption } from '../../utils/formatText';

/** Takes `{ workplaceId, period }`, where the period is a day or a month. */
export default function PayoutFormScreen({ navigation, route: { params: scope } }) {
  const appData = useAppData();
  const workplace = useWorkplace(scope.workplaceId);
  const { savePayout, deletePayout } = useActions();
  const { showToast } = useOverlays();
  const [storedPayout] = useState(() => findPayout(appData, scope));
  const balance = calculatePayoutBalance(appData, scope);
  const { balanceYen, receivedByDayYen, uncheckedDailyDates } = balance;
  const hasUncheckedDays = uncheckedDailyDates.length > 0;

  const screenForm = useScreenForm({
    getSchema: () => payoutFormSchema,
    getDefaultValues: () => toPayoutFormValues(storedPayout, balanceYen),
    onSave({ receivedYen }) {
      savePayout({ ...scope, receivedYen });
      showToast({ message: 'Payout saved', canUndo: true });
      navigation.goBack();
    },
  });

  function submitExpectedPayout() {
    screenForm.form.reset(toPayoutFormValues({ receivedYen: balanceYen }, balanceYen));
    screenForm.submitForm();
  }

  function removePayout() {
    deletePayout(scope);
    showToast({ message: 'Payout removed', canUndo: true });
    screenForm.exitForm();
  }

  const footer = (
    <ButtonRow>
      <Button variant="outline" label="Same as expected" onPress={submitExpectedPayout} />
      <SaveButton />
    </ButtonRow>
  );

  return (
    <FormScreen
      screenForm={screenForm}
      footer={footer}
      title="Payout check"
      subtitle={joinCaption(formatPeriod(scope.period), workplace.name)}
      deleteAction={storedPayout && { label: 'Remove payout', onPress: removePayout }}
    >
      <PayoutPeriodNotice scope={scope} />
      <LedgerCard lines={listBalanceLines(balance)} />
      {hasUncheckedDays && (
        <Notice icon="alert-circle" message={describeUncheckedDates(uncheckedDailyDates)} />
      )}
      <PayoutFields
        scope={scope}
        isTopUp={receivedByDayYen !== 0}
        // The keyboard would scroll the unchecked days out of view.
        autoFocus={!storedPayout && !hasUncheckedDays}
      />
    </FormScreen>
  );
}
