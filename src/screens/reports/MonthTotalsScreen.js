import Notice from '../../components/common/Notice';
import FormScreen from '../../components/layout/FormScreen';
import { monthTotalsFormSchema } from '../../components/tax/monthTotalsFormSchema';
import MonthTotalsTable from '../../components/tax/MonthTotalsTable';
import { listMonthTotals } from '../../domain/edits/monthTotals';
import { useActions, useAppData, useToday, useWorkplace } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { useScreenForm } from '../../hooks/useScreenForm';
import { joinCaption, toInputText } from '../../utils/formatText';

const MONTH_TOTAL_MEMO = 'Month before Tedori';

function toFormValues({ period, amountYen, withholdingYen }) {
  return {
    period,
    amountYen: toInputText(amountYen, 0),
    withholdingYen: toInputText(withholdingYen, 0),
  };
}

/** Takes `{ period, workplaceId }` for a year. */
export default function MonthTotalsScreen({ navigation, route: { params: scope } }) {
  const workplace = useWorkplace(scope.workplaceId);
  const months = listMonthTotals(useAppData(), scope, useToday());
  const { saveMonthTotals } = useActions();
  const { showToast } = useOverlays();
  const screenForm = useScreenForm({
    getSchema: () => monthTotalsFormSchema,
    getDefaultValues: () => ({ months: months.map(toFormValues) }),
    onSave(values) {
      saveMonthTotals({ workplaceId: workplace.id, months: values.months, memo: MONTH_TOTAL_MEMO });
      showToast({ message: 'Monthly totals saved', canUndo: true });
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      screenForm={screenForm}
      title="Months before Tedori"
      subtitle={joinCaption(scope.period, workplace.name)}
    >
      <Notice
        icon="information-circle-outline"
        tone="accent"
        message="Enter what you earned and did not log here, before tax withheld and salon fees."
      />
      <MonthTotalsTable months={months} />
    </FormScreen>
  );
}
