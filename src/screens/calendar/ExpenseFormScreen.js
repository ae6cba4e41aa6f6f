import BusinessUseField from '../../components/expense/BusinessUseField';
import CategoryField from '../../components/expense/CategoryField';
import { createExpenseFormSchema } from '../../components/expense/expenseFormSchema';
import PayeeField from '../../components/expense/PayeeField';
import DateField from '../../components/forms/DateField';
import MoreFields from '../../components/forms/MoreFields';
import RecordForm from '../../components/forms/RecordForm';
import TextField from '../../components/forms/TextField';
import YesterdayPrompt from '../../components/forms/YesterdayPrompt';
import RecurrenceFields from '../../components/recurrence/RecurrenceFields';
import { toRecurrenceValues } from '../../components/recurrence/recurrenceFormSchema';
import { findRecurrence } from '../../domain/edits/recurrences';
import { DEFAULT_BUSINESS_USE_PCT } from '../../domain/pay/businessUse';
import { useActions, useAppData } from '../../hooks/useAppStore';
import { useInitialRecord } from '../../hooks/useInitialRecord';
import { useOverlays } from '../../hooks/useOverlays';
import { useServices } from '../../hooks/useServices';
import { describeEntryDeletion } from '../../presenters/recurrences';
import { toInputText } from '../../utils/formatText';

function toFormValues({ amountYen, businessUsePct, ...fields }) {
  return {
    category: 'transport',
    payee: '',
    memo: '',
    ...fields,
    amountYen: toInputText(amountYen),
    businessUsePct: toInputText(businessUsePct, DEFAULT_BUSINESS_USE_PCT),
  };
}

/** Takes `{ expenseId }` to edit, or `{ workplaceId, date }` to add. */
export default function ExpenseFormScreen({ route }) {
  const storedExpense = useInitialRecord('expenses', route.params.expenseId);
  const recurrence = findRecurrence(useAppData(), storedExpense?.recurrenceId);
  const { clock } = useServices();
  const { saveExpense, deleteExpense } = useActions();
  const { showToast } = useOverlays();

  function saveDraft(draft) {
    saveExpense(draft);
    showToast({ message: 'Expense saved', amountYen: draft.amountYen });
  }

  function createDeletion(expense) {
    return {
      noun: 'expense',
      message: describeEntryDeletion(expense, recurrence),
      onConfirm() {
        deleteExpense(expense.id);
        showToast({ message: 'Expense deleted', canUndo: true });
      },
    };
  }

  return (
    <RecordForm
      title={storedExpense ? 'Edit expense' : 'New expense'}
      getSchema={() =>
        createExpenseFormSchema({ now: clock.getNow(), storedDate: storedExpense?.date })
      }
      getDefaultValues={() => ({
        ...toFormValues(storedExpense ?? route.params),
        ...toRecurrenceValues(recurrence),
      })}
      deletion={storedExpense && createDeletion(storedExpense)}
      onSave={saveDraft}
    >
      <DateField />
      {!storedExpense && <YesterdayPrompt />}
      <TextField name="amountYen" label="Amount" unit="yen" autoFocus={!storedExpense} />
      <CategoryField />
      <PayeeField />
      <TextField name="memo" label="Memo" placeholder="Optional" />
      <MoreFields
        title="More: used for work, every month"
        fieldNames={['businessUsePct', 'isRecurring']}
      >
        <BusinessUseField />
        <RecurrenceFields recurrence={recurrence} />
      </MoreFields>
    </RecordForm>
  );
}
