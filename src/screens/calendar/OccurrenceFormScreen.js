import { z } from 'zod';

import Button from '../../components/common/Button';
import ListCard from '../../components/common/ListCard';
import ListRow from '../../components/common/ListRow';
import SwitchField from '../../components/forms/SwitchField';
import TextField from '../../components/forms/TextField';
import FormScreen from '../../components/layout/FormScreen';
import { createAmountsSchema } from '../../components/payItem/payItemFormSchema';
import WithholdingField from '../../components/payItem/WithholdingField';
import { useRecurrenceDeletion } from '../../components/recurrence/useRecurrenceDeletion';
import { getOccurrenceDate } from '../../domain/edits/recurrences';
import { useActions, useWorkplace } from '../../hooks/useAppStore';
import { useInitialRecord } from '../../hooks/useInitialRecord';
import { useOverlays } from '../../hooks/useOverlays';
import { useScreenForm } from '../../hooks/useScreenForm';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { describeRecurringEntry } from '../../presenters/recurrences';
import { formatDateWithYear, formatMonthName } from '../../utils/formatDate';
import { toInputText } from '../../utils/formatText';

/** Takes the `{ recurrenceId, month }` of a due occurrence, to correct, skip or stop it. */
export default function OccurrenceFormScreen({ navigation, route }) {
  const { recurrenceId, month } = route.params;
  const recurrence = useInitialRecord('recurrences', recurrenceId);
  const { workplaceId, entry } = recurrence;
  const workplace = useWorkplace(workplaceId);
  const { resolveOccurrences } = useActions();
  const { showToast } = useOverlays();
  const stopRecurrence = useRecurrenceDeletion();
  const { formatYen } = useYenFormatter();
  const { title, icon, tone, caption } = describeRecurringEntry(entry, formatYen);
  const date = getOccurrenceDate(recurrence, month);
  const monthName = formatMonthName(month);

  const screenForm = useScreenForm({
    getSchema: () => createAmountsSchema(entry.kind, { shouldKeepAmounts: z.boolean() }),
    getDefaultValues: () => ({
      kind: entry.kind,
      workplaceId,
      date,
      amountYen: toInputText(entry.amountYen),
      withholdingYen: toInputText(entry.withholdingYen, 0),
      shouldKeepAmounts: false,
    }),
    onSave({ shouldKeepAmounts, ...amounts }) {
      resolveOccurrences([{ recurrenceId, month, amounts, shouldKeepAmounts }]);
      showToast({ message: `${title} added`, amountYen: amounts.amountYen, canUndo: true });
      navigation.goBack();
    },
  });

  function skipMonth() {
    resolveOccurrences([{ recurrenceId, month, shouldSkip: true }]);
    showToast({ message: `${monthName} skipped`, canUndo: true });
    screenForm.exitForm();
  }

  function stopAndExit() {
    stopRecurrence(recurrenceId);
    screenForm.exitForm();
  }

  return (
    <FormScreen
      screenForm={screenForm}
      title={`${title} for ${monthName}`}
      subtitle={workplace.name}
      saveLabel="Add"
    >
      <ListCard>
        <ListRow icon={icon} tone={tone} title={formatDateWithYear(date)} caption={caption} />
      </ListCard>
      <TextField name="amountYen" label="Amount" unit="yen" />
      <WithholdingField />
      <ListCard>
        <SwitchField name="shouldKeepAmounts" title="Use this amount from now on" />
      </ListCard>
      <Button variant="outline" label={`Skip ${monthName}`} onPress={skipMonth} />
      <Button variant="dangerText" label="Stop repeating" onPress={stopAndExit} />
    </FormScreen>
  );
}
