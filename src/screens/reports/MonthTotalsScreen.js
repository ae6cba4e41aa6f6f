import { useState } from 'react';

import Notice from '../../components/common/Notice';
import FormScreen from '../../components/layout/FormScreen';
import { createMonthTotalsFormSchema } from '../../components/tax/monthTotalsFormSchema';
import MonthTotalsTable from '../../components/tax/MonthTotalsTable';
import { listMonthTotals } from '../../domain/edits/monthTotals';
import { useActions, useAppData, useToday, useWorkplace } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { useScreenForm } from '../../hooks/useScreenForm';
import { joinCaption, toInputText } from '../../utils/formatText';

const CLOSING_DAY_DETAIL = 'Count from the 1st to the month’s end, not to your closing day.';

function toFormValues({ period, incomeYen, withholdingYen }) {
  return {
    period,
    incomeYen: toInputText(incomeYen, 0),
    withholdingYen: toInputText(withholdingYen, 0),
  };
}

/** Takes `{ period, workplaceId }` for a year. */
export default function MonthTotalsScreen({ navigation, route: { params: scope } }) {
  const workplace = useWorkplace(scope.workplaceId);
  const appData = useAppData();
  const today = useToday();
  // A month that ends while the form is open must not add a row without values.
  const [months] = useState(() => listMonthTotals(appData, scope, today));
  const { saveMonthTotals } = useActions();
  const { showToast } = useOverlays();
  const screenForm = useScreenForm({
    getSchema: () => createMonthTotalsFormSchema(months),
    getDefaultValues: () => ({ months: months.map(toFormValues) }),
    onSave(values) {
      saveMonthTotals({ workplaceId: workplace.id, months: values.months });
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
        message="Enter each month’s whole income, before tax withheld and salon fees. What you log in that month, now or later, counts as part of it."
        detail={workplace.closingDay ? CLOSING_DAY_DETAIL : undefined}
      />
      <MonthTotalsTable months={months} />
    </FormScreen>
  );
}
