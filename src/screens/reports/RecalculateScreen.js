import { useForm } from 'react-hook-form';

import AppText from '../../components/common/AppText';
import TakeHomeComparison from '../../components/common/TakeHomeComparison';
import ChoiceField from '../../components/forms/ChoiceField';
import DateField from '../../components/forms/DateField';
import FormScreen from '../../components/layout/FormScreen';
import { getFirstDate } from '../../domain/dates';
import { useActions, useWorkplace } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { formatLongDate, formatMonthName, formatMonthWithYear } from '../../utils/formatDate';
import { joinCaption } from '../../utils/formatText';

const SOURCE_CHOICES = [
  {
    value: 'rates',
    title: 'Current rates',
    caption: 'Rates, steps, fees, withholding and salon rules',
  },
  {
    value: 'prices',
    title: 'Current prices',
    caption: 'Courses and options as they are on the menu now',
  },
  { value: 'both', title: 'Both', caption: 'Current rates and current prices' },
];

/** Takes `{ workplaceId, period }` for a month. Nothing is typed here, so closing it never asks. */
export default function RecalculateScreen({ navigation, route }) {
  const { workplaceId, period: month } = route.params;
  const workplace = useWorkplace(workplaceId);
  const { previewRecalculation, recalculateFromDate } = useActions();
  const { showDialog, showToast } = useOverlays();
  const form = useForm({
    defaultValues: { workplaceId, fromDate: getFirstDate(month), source: 'rates' },
  });

  async function confirmRecalculation({ fromDate, source }) {
    const request = {
      workplaceId,
      fromDate,
      shouldUseCurrentRates: source !== 'prices',
      shouldUseCurrentPrices: source !== 'rates',
    };
    const isConfirmed = await showDialog({
      icon: 'calculator-outline',
      title: `Recalculate ${formatMonthName(month)}?`,
      message: `Records from ${formatLongDate(fromDate)} to the end of the month change. Other months stay as they are.`,
      content: (
        <TakeHomeComparison comparison={previewRecalculation(request)} afterLabel="Recalculated" />
      ),
      confirmLabel: 'Recalculate',
    });
    if (!isConfirmed) return;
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
