import { useWatch } from 'react-hook-form';

import { createExpenseFormSchema } from '../../components/expense/expenseFormSchema';
import ChoiceField from '../../components/forms/ChoiceField';
import DateField from '../../components/forms/DateField';
import TextField from '../../components/forms/TextField';
import WorkplaceField from '../../components/forms/WorkplaceField';
import YesterdayPrompt from '../../components/forms/YesterdayPrompt';
import FormScreen from '../../components/layout/FormScreen';
import { createDeletionDialog } from '../../components/overlays/createDeletionDialog';
import { useActions, useWorkplace } from '../../hooks/useAppStore';
import { useInitialRecord } from '../../hooks/useInitialRecord';
import { useOverlays } from '../../hooks/useOverlays';
import { useScreenForm } from '../../hooks/useScreenForm';
import { useServices } from '../../hooks/useServices';
import { EXPENSE_CATEGORY_DETAILS } from '../../presenters/expenseCategories';
import { formatLongDate } from '../../utils/formatDate';
import { toInputText } from '../../utils/formatText';

const CATEGORY_CHOICES = Object.entries(EXPENSE_CATEGORY_DETAILS).map(
  ([value, { label, icon }]) => ({ value, title: label, icon }),
);

function toFormValues({ amountYen, ...fields }) {
  return { category: 'transport', memo: '', ...fields, amountYen: toInputText(amountYen) };
}

/** Takes `{ expenseId }` to edit, or `{ workplaceId, date }` to add. */
export default function ExpenseFormScreen({ navigation, route }) {
  const storedExpense = useInitialRecord('expenses', route.params.expenseId);
  const { clock } = useServices();
  const { saveExpense, deleteExpense } = useActions();
  const { showDialog, showToast } = useOverlays();
  const screenForm = useScreenForm({
    getSchema: () =>
      createExpenseFormSchema({ now: clock.getNow(), storedDate: storedExpense?.date }),
    getDefaultValues: () => toFormValues(storedExpense ?? route.params),
    onSave(draft) {
      saveExpense(draft);
      showToast({ message: 'Expense saved', amountYen: draft.amountYen });
      navigation.popTo('DayDetail', { workplaceId: draft.workplaceId, date: draft.date });
    },
  });
  const workplace = useWorkplace(
    useWatch({ control: screenForm.form.control, name: 'workplaceId' }),
  );

  async function confirmDeletion() {
    const { id, category, date } = storedExpense;
    const message = `${EXPENSE_CATEGORY_DETAILS[category].label} on ${formatLongDate(date)}.`;
    if (!(await showDialog(createDeletionDialog('expense', message)))) return;
    deleteExpense(id);
    showToast({ message: 'Expense deleted', canUndo: true });
    screenForm.exitForm();
  }

  return (
    <FormScreen
      screenForm={screenForm}
      title={storedExpense ? 'Edit expense' : 'New expense'}
      subtitle={workplace.name}
      deleteAction={storedExpense && { label: 'Delete expense', onPress: confirmDeletion }}
    >
      <DateField />
      {!storedExpense && <YesterdayPrompt />}
      <TextField name="amountYen" label="Amount" unit="yen" autoFocus={!storedExpense} />
      <ChoiceField name="category" label="Category" choices={CATEGORY_CHOICES} />
      <TextField name="memo" label="Memo" placeholder="Optional" />
      <WorkplaceField />
    </FormScreen>
  );
}
