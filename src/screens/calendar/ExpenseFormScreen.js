import BusinessUseField from '../../components/expense/BusinessUseField';
import CategoryField from '../../components/expense/CategoryField';
import { createExpenseFormSchema } from '../../components/expense/expenseFormSchema';
import PayeeField from '../../components/expense/PayeeField';
import DateField from '../../components/forms/DateField';
import RecordForm from '../../components/forms/RecordForm';
import TextField from '../../components/forms/TextField';
import YesterdayPrompt from '../../components/forms/YesterdayPrompt';
import RecurrenceField from '../../components/recurrence/RecurrenceField';
import { findRecurrence } from '../../domain/edits/recurrences';
import { DEFAULT_BUSINESS_USE_PCT } from '../../domain/pay/businessUse';
import { useActions, useAppData } from '../../hooks/useAppStore';
import { useInitialRecord } from '../../hooks/useInitialRecord';
import { useOverlays } from '../../hooks/useOverlays';
import { useServices } from '../../hooks/useServices';
import { EXPENSE_CATEGORY_DETAILS } from '../../presenters/expenseCategories';
import { formatLongDate } from '../../utils/formatDate';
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
  const isRecurring = Boolean(findRecurrence(useAppData(), storedExpense?.recurrenceId));
  const { clock } = useServices();
  const { saveExpense, deleteExpense } = useActions();
  const { showToast } = useOverlays();

  function saveDraft(draft) {
    saveExpense(draft);
    showToast({ message: 'Expense saved', amountYen: draft.amountYen });
  }

  function createDeletion({ id, category, date }) {
    return {
      noun: 'expense',
      message: `${EXPENSE_CATEGORY_DETAILS[category].label} on ${formatLongDate(date)}.`,
      onConfirm() {
        deleteExpense(id);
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
      getDefaultValues={() => ({ ...toFormValues(storedExpense ?? route.params), isRecurring })}
      deletion={storedExpense && createDeletion(storedExpense)}
      onSave={saveDraft}
    >
      <DateField />
      {!storedExpense && <YesterdayPrompt />}
      <TextField name="amountYen" label="Amount" unit="yen" autoFocus={!storedExpense} />
      <CategoryField />
      <PayeeField />
      <TextField name="memo" label="Memo" placeholder="Optional" />
      <BusinessUseField />
      <RecurrenceField storedRecord={storedExpense} />
    </RecordForm>
  );
}
