import ChoiceField from '../../components/forms/ChoiceField';
import DateField from '../../components/forms/DateField';
import RecordForm from '../../components/forms/RecordForm';
import TextField from '../../components/forms/TextField';
import YesterdayPrompt from '../../components/forms/YesterdayPrompt';
import { createPayItemFormSchema } from '../../components/payItem/payItemFormSchema';
import WithholdingField from '../../components/payItem/WithholdingField';
import RecurrenceFields from '../../components/recurrence/RecurrenceFields';
import { toRecurrenceValues } from '../../components/recurrence/recurrenceFormSchema';
import { PAY_ITEM_KINDS } from '../../domain/document/enums';
import { findRecurrence } from '../../domain/edits/recurrences';
import { useActions, useAppData } from '../../hooks/useAppStore';
import { useInitialRecord } from '../../hooks/useInitialRecord';
import { useOverlays } from '../../hooks/useOverlays';
import { useServices } from '../../hooks/useServices';
import { PAY_ITEM_KIND_LABELS } from '../../presenters/labels';
import { describeEntryDeletion } from '../../presenters/recurrences';
import { toInputText } from '../../utils/formatText';

const KIND_CAPTIONS = {
  otherIncome: '手当: a bonus, base wage or product sales',
  salonCharge: '控除: a room or system fee',
};

const KIND_CHOICES = PAY_ITEM_KINDS.map((kind) => ({
  value: kind,
  title: PAY_ITEM_KIND_LABELS[kind],
  caption: KIND_CAPTIONS[kind],
}));

function toFormValues({ kind = 'otherIncome', memo = '', amountYen, withholdingYen, ...fields }) {
  return {
    ...fields,
    kind,
    memo,
    amountYen: toInputText(amountYen),
    withholdingYen: toInputText(withholdingYen, 0),
  };
}

/** Takes `{ payItemId }` to edit, or `{ workplaceId, date }` to add. */
export default function PayItemFormScreen({ route }) {
  const storedPayItem = useInitialRecord('payItems', route.params.payItemId);
  const recurrence = findRecurrence(useAppData(), storedPayItem?.recurrenceId);
  const { clock } = useServices();
  const { savePayItem, deletePayItem } = useActions();
  const { showToast } = useOverlays();

  function saveDraft(draft) {
    savePayItem(draft);
    showToast({ message: `${PAY_ITEM_KIND_LABELS[draft.kind]} saved`, amountYen: draft.amountYen });
  }

  function createDeletion(payItem) {
    const label = PAY_ITEM_KIND_LABELS[payItem.kind];
    return {
      noun: label.toLowerCase(),
      message: describeEntryDeletion(payItem, recurrence),
      onConfirm() {
        deletePayItem(payItem.id);
        showToast({ message: `${label} deleted`, canUndo: true });
      },
    };
  }

  return (
    <RecordForm
      title={storedPayItem ? 'Edit pay or charge' : 'New pay or charge'}
      getSchema={({ kind }) =>
        createPayItemFormSchema({ kind, now: clock.getNow(), storedDate: storedPayItem?.date })
      }
      getDefaultValues={() => ({
        ...toFormValues(storedPayItem ?? route.params),
        ...toRecurrenceValues(recurrence),
      })}
      deletion={storedPayItem && createDeletion(storedPayItem)}
      onSave={saveDraft}
    >
      <DateField />
      {!storedPayItem && <YesterdayPrompt />}
      <ChoiceField name="kind" label="Kind" choices={KIND_CHOICES} />
      <TextField name="amountYen" label="Amount" unit="yen" autoFocus={!storedPayItem} />
      <WithholdingField />
      <TextField name="memo" label="Memo" placeholder="Optional" />
      <RecurrenceFields recurrence={recurrence} />
    </RecordForm>
  );
}
