import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import LedgerCard from '../../components/common/LedgerCard';
import ChoiceField from '../../components/forms/ChoiceField';
import TextField from '../../components/forms/TextField';
import FormScreen from '../../components/layout/FormScreen';
import PayoutNotice from '../../components/payout/PayoutNotice';
import { createTotalLine } from '../../domain/ledger';
import { checkPayout, comparePayout, findPayout } from '../../domain/payouts';
import { payoutFormSchema } from '../../domain/schemas/recordFormSchemas';
import { calculateTotals } from '../../domain/totals';
import { useActions, useAppData, useWorkplace } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { useScreenForm } from '../../hooks/useScreenForm';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { formatPeriod } from '../../utils/formatPeriod';
import { joinCaption, toInputText } from '../../utils/formatText';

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

  const screenForm = useScreenForm({
    getSchema: () => payoutFormSchema,
    getDefaultValues: () => ({
      expectedYen: dueWhenPaidYen,
      receivedYen: toInputText(storedCheck?.receivedYen),
    }),
    onSave(amounts) {
      savePayout({ ...scope, ...amounts });
      navigation.goBack();
    },
  });
  const { data: amounts } = payoutFormSchema.safeParse(
    useWatch({ control: screenForm.form.control }),
  );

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
        label="Amount received"
        unit="yen"
        hint="What the salon paid you, or what you kept from the customers’ cash."
        autoFocus={!storedCheck}
      />
      {amounts && <PayoutNotice differenceYen={comparePayout(amounts).differenceYen} />}
    </FormScreen>
  );
}
