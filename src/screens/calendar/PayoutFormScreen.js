import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import LedgerCard from '../../components/common/LedgerCard';
import Notice from '../../components/common/Notice';
import ChoiceField from '../../components/forms/ChoiceField';
import TextField from '../../components/forms/TextField';
import FormScreen from '../../components/layout/FormScreen';
import { createPayoutFormSchema } from '../../components/payout/payoutFormSchema';
import PayoutNotice from '../../components/payout/PayoutNotice';
import { getPeriodUnit } from '../../domain/dates';
import { findPayout } from '../../domain/edits/payouts';
import { calculateTotals } from '../../domain/pay/totals';
import { checkPayout, comparePayout, sumDayPayouts } from '../../domain/reports/payoutCheck';
import { useActions, useAppData, useWorkplace } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { useScreenForm } from '../../hooks/useScreenForm';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { formatPeriod } from '../../presenters/formatPeriod';
import { createTotalLine } from '../../presenters/ledger';
import { joinCaption, toInputText } from '../../utils/formatText';

const RECEIVED_FIELD_TEXT = {
  label: 'Amount received',
  hint: 'What the salon paid you, or what you kept from the customers’ cash.',
};
const PAID_FIELD_TEXT = {
  label: 'Amount you paid the salon',
  hint: 'The salon’s fees were more than your pay.',
};

/** Takes `{ workplaceId, period }`, where the period is a day or a month. */
export default function PayoutFormScreen({ navigation, route: { params: scope } }) {
  const appData = useAppData();
  const workplace = useWorkplace(scope.workplaceId);
  const { savePayout, deletePayout } = useActions();
  const { showToast } = useOverlays();
  const { formatYen } = useYenFormatter();
  const totals = calculateTotals(appData, scope);
  const dueNowYen = totals.expectedPayoutYen;
  const [storedCheck] = useState(() => findPayout(appData, scope) && checkPayout(appData, scope));
  const dueWhenPaidYen = storedCheck?.expectedYen ?? dueNowYen;
  const isPaidToSalon = (storedCheck?.receivedYen ?? dueNowYen) < 0;
  const schema = createPayoutFormSchema({ isPaidToSalon });
  const paidByDayYen = getPeriodUnit(scope.period) === 'month' ? sumDayPayouts(appData, scope) : 0;

  const screenForm = useScreenForm({
    getSchema: () => schema,
    getDefaultValues: () => ({
      expectedYen: dueWhenPaidYen,
      receivedYen: toInputText(storedCheck && Math.abs(storedCheck.receivedYen)),
    }),
    onSave(amounts) {
      savePayout({ ...scope, ...amounts });
      navigation.goBack();
    },
  });
  const { data: amounts } = schema.safeParse(useWatch({ control: screenForm.form.control }));

  function removePayout() {
    deletePayout(scope);
    showToast({ message: 'Payout removed', canUndo: true });
    screenForm.exitForm();
  }

  return (
    <FormScreen
      screenForm={screenForm}
      title="Payout check"
      subtitle={joinCaption(formatPeriod(scope.period), workplace.name)}
      deleteAction={storedCheck && { label: 'Remove payout', onPress: removePayout }}
    >
      {dueWhenPaidYen === dueNowYen ? (
        <LedgerCard lines={[createTotalLine(totals, 'expectedPayoutYen', 'total')]} />
      ) : (
        <ChoiceField
          name="expectedYen"
          label="This day has changed since. Compare with"
          choices={[
            { value: dueWhenPaidYen, title: 'Due when paid', caption: formatYen(dueWhenPaidYen) },
            { value: dueNowYen, title: 'Due now', caption: formatYen(dueNowYen) },
          ]}
        />
      )}
      <TextField
        name="receivedYen"
        unit="yen"
        {...(isPaidToSalon ? PAID_FIELD_TEXT : RECEIVED_FIELD_TEXT)}
        autoFocus={!storedCheck}
      />
      {paidByDayYen > 0 && (
        <Notice
          icon="information-circle"
          tone="info"
          message={`Enter the whole month, including the ${formatYen(paidByDayYen)} already paid by day.`}
        />
      )}
      {amounts && <PayoutNotice payoutCheck={comparePayout(amounts)} />}
    </FormScreen>
  );
}
