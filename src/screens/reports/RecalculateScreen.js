import { useForm } from 'react-hook-form';

import AppText from '../../components/common/AppText';
import ChoiceField from '../../components/forms/ChoiceField';
import DateField from '../../components/forms/DateField';
import FormScreen from '../../components/layout/FormScreen';
import TakeHomeComparison from '../../components/reports/TakeHomeComparison';
import { getFirstDate } from '../../domain/dates';
import { useActions, useWorkplace } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { describeRecalculation } from '../../presenters/paySettings/recalculation';
import { formatMonthName, formatMonthWithYear } from '../../utils/formatDate';
import { joinCaption } from '../../utils/formatText';

const SOURCE_CHOICES = [
  {
    value: 'both',
    title: 'Current rates and menu',
    caption: 'Everything as it is in Settings now',
  },
  {
    value: 'rates',
    title: 'Rates only',
    caption: 'Rates, steps, fees, withholding and salon rules',
  },
  {
    value: 'prices',
    title: 'Menu only',
    caption: 'Prices, fixed pay and option shares',
  },
];

/** Without changes the dialog has nothing to confirm, and only informs. */
function createPreviewDialog(preview, fromDate) {
  const dialog = { icon: 'calculator-outline', message: describeRecalculation(preview, fromDate) };
  if (!preview.hasChanges) return { ...dialog, title: 'Nothing would change' };
  return {
    ...dialog,
    title: `Recalculate ${formatMonthName(preview.period)}?`,
    content: <TakeHomeComparison comparison={preview} afterLabel="Recalculated" />,
    confirmLabel: 'Recalculate',
  };
}

/** Takes `{ workplaceId, period }` for a month. Nothing is typed here, so closing it never asks. */
export default function RecalculateScreen({ navigation, route }) {
  const { workplaceId, period: month } = route.params;
  const workplace = useWorkplace(workplaceId);
  const { previewRecalculation, recalculateFromDate } = useActions();
  const { showDialog, showToast } = useOverlays();
  const form = useForm({
    defaultValues: { workplaceId, fromDate: getFirstDate(month), source: 'both' },
  });

  async function confirmRecalculation({ fromDate, source }) {
    const request = {
      workplaceId,
      fromDate,
      shouldUseCurrentRates: source !== 'prices',
      shouldUseCurrentPrices: source !== 'rates',
    };
    if (!(await showDialog(createPreviewDialog(previewRecalculation(request), fromDate)))) return;
    recalculateFromDate(request);
    showToast({ message: `${formatMonthName(month)} recalculated`, canUndo: true });
    navigation.goBack();
  }

  return (
    <FormScreen
      screenForm={{
        form,
        submitForm: form.handleSubmit(confirmRecalculation),
        canExit: () => true,
      }}
      title="Recalculate"
      subtitle={joinCaption(formatMonthWithYear(month), workplace.name)}
      saveLabel="Preview"
    >
      <AppText color="muted">
        Logged records keep the rates and prices of their day. If those were wrong, correct them in
        Settings first, then recalculate here.
      </AppText>
      <DateField name="fromDate" label="From" hint="To the end of the month." isMonthFixed />
      <ChoiceField
        name="source"
        label="Recalculate with"
        choices={SOURCE_CHOICES}
        columnCount={1}
      />
    </FormScreen>
  );
}
