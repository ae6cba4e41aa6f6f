import { useState } from 'react';

import Grid from '../../components/common/Grid';
import DateField from '../../components/forms/DateField';
import MoreFields from '../../components/forms/MoreFields';
import RecordForm from '../../components/forms/RecordForm';
import TextField from '../../components/forms/TextField';
import YesterdayPrompt from '../../components/forms/YesterdayPrompt';
import AdjustmentFields from '../../components/treatment/AdjustmentFields';
import CommissionPreview from '../../components/treatment/CommissionPreview';
import MenuFields from '../../components/treatment/MenuFields';
import SalonRuleFields from '../../components/treatment/SalonRuleFields';
import StartTimeField from '../../components/treatment/StartTimeField';
import { createTreatmentFormSchema } from '../../components/treatment/treatmentFormSchema';
import { suggestTreatment, toFormValues } from '../../components/treatment/treatmentFormValues';
import { useWorkplaceMove } from '../../components/treatment/useWorkplaceMove';
import { useActions, useAppData } from '../../hooks/useAppStore';
import { useInitialRecord } from '../../hooks/useInitialRecord';
import { useOverlays } from '../../hooks/useOverlays';
import { useServices } from '../../hooks/useServices';
import { formatRecalculation } from '../../presenters/treatment/formatRecalculation';
import { formatLongDate } from '../../utils/formatDate';

/** Takes `{ treatmentId }` to edit, or `{ workplaceId, date }` to add. */
export default function TreatmentFormScreen({ route }) {
  const appData = useAppData();
  const storedTreatment = useInitialRecord('treatments', route.params.treatmentId);
  const { clock } = useServices();
  const [openedAt] = useState(() => clock.getNow());
  const { saveTreatment, deleteTreatment } = useActions();
  const { showToast } = useOverlays();
  const moveTreatment = useWorkplaceMove(storedTreatment);

  function getSchema({ paymentMethod }) {
    const storedDate = storedTreatment?.date;
    return createTreatmentFormSchema({ appData, now: clock.getNow(), storedDate, paymentMethod });
  }

  function getDefaultValues() {
    return toFormValues(storedTreatment ?? suggestTreatment(appData, route.params, openedAt));
  }

  function saveDraft(draft) {
    const { treatment, ...recalculation } = saveTreatment(draft);
    showToast({
      message: `${treatment.courseNameSnap} saved`,
      amountYen: treatment.commissionYen,
      detail: formatRecalculation(recalculation),
    });
  }

  function createDeletion({ id, courseNameSnap, startTime, date }) {
    return {
      noun: 'treatment',
      message: `${courseNameSnap} at ${startTime} on ${formatLongDate(date)}.`,
      onConfirm() {
        const detail = formatRecalculation(deleteTreatment(id));
        showToast({ message: 'Treatment deleted', detail, canUndo: true });
      },
    };
  }

  return (
    <RecordForm
      title={storedTreatment ? 'Edit treatment' : 'New treatment'}
      getSchema={getSchema}
      getDefaultValues={getDefaultValues}
      deletion={storedTreatment && createDeletion(storedTreatment)}
      footer={<CommissionPreview />}
      onSave={saveDraft}
      onWorkplaceChange={moveTreatment}
    >
      <Grid>
        <DateField isLabelHidden />
        <StartTimeField storedTreatment={storedTreatment} openedAt={openedAt} />
      </Grid>
      {!storedTreatment && <YesterdayPrompt />}
      <MenuFields storedTreatment={storedTreatment} />
      <SalonRuleFields storedTreatment={storedTreatment} />
      <TextField name="note" label="Note" placeholder="Optional" />
      <MoreFields
        title="More: discount, bonus, penalty"
        fieldNames={['discountYen', 'adjustmentAmountYen']}
      >
        <AdjustmentFields />
      </MoreFields>
    </RecordForm>
  );
}
