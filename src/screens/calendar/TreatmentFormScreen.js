import { useWatch } from 'react-hook-form';

import Grid from '../../components/common/Grid';
import DateField from '../../components/forms/DateField';
import SegmentedField from '../../components/forms/SegmentedField';
import TextField from '../../components/forms/TextField';
import TimeField from '../../components/forms/TimeField';
import WorkplaceField from '../../components/forms/WorkplaceField';
import YesterdayPrompt from '../../components/forms/YesterdayPrompt';
import FormScreen from '../../components/layout/FormScreen';
import { createDeletionDialog } from '../../components/overlays/createDeletionDialog';
import CommissionPreview from '../../components/treatment/CommissionPreview';
import CourseField from '../../components/treatment/CourseField';
import MoreFields from '../../components/treatment/MoreFields';
import OptionsField from '../../components/treatment/OptionsField';
import { useTreatmentForm } from '../../components/treatment/useTreatmentForm';
import { isExtensionPaid } from '../../domain/edits/treatmentDraft';
import { useActions } from '../../hooks/useAppStore';
import { useInitialRecord } from '../../hooks/useInitialRecord';
import { useOverlays } from '../../hooks/useOverlays';
import { formatRecalculation } from '../../presenters/formatRecalculation';
import { CUSTOMER_TYPE_LABELS, PAYMENT_METHOD_LABELS } from '../../presenters/labels';
import { formatLongDate } from '../../utils/formatDate';

/** Takes `{ treatmentId }` to edit, or `{ workplaceId, date }` to add. */
export default function TreatmentFormScreen({ navigation, route }) {
  const storedTreatment = useInitialRecord('treatments', route.params.treatmentId);
  const { saveTreatment, deleteTreatment } = useActions();
  const { showDialog, showToast } = useOverlays();
  const treatmentForm = useTreatmentForm({
    storedTreatment,
    initialDay: route.params,
    onSave: saveDraft,
  });
  const { form, workplace, menu, payTerms } = treatmentForm;
  const hasExtension = useWatch({ control: form.control, name: 'extensionMinutes' }) !== '';

  function saveDraft(draft) {
    const { treatment, recalculatedCount } = saveTreatment(draft);
    showToast({
      message: `${treatment.courseNameSnap} saved`,
      amountYen: treatment.commissionYen,
      detail: formatRecalculation(recalculatedCount),
    });
    navigation.popTo('DayDetail', { workplaceId: draft.workplaceId, date: draft.date });
  }

  async function confirmDeletion() {
    const { id, courseNameSnap, startTime, date } = storedTreatment;
    const message = `${courseNameSnap} at ${startTime} on ${formatLongDate(date)}.`;
    if (!(await showDialog(createDeletionDialog('treatment', message)))) return;
    const { recalculatedCount } = deleteTreatment(id);
    showToast({
      message: 'Treatment deleted',
      detail: formatRecalculation(recalculatedCount),
      canUndo: true,
    });
    treatmentForm.exitForm();
  }

  return (
    <FormScreen
      screenForm={treatmentForm}
      title={storedTreatment ? 'Edit treatment' : 'New treatment'}
      subtitle={workplace.name}
      scrollResetKey={workplace.id}
      deleteAction={storedTreatment && { label: 'Delete treatment', onPress: confirmDeletion }}
      footer={<CommissionPreview onSave={treatmentForm.submitForm} />}
    >
      <Grid>
        <DateField />
        <TimeField name="startTime" label="Start time" />
      </Grid>
      {!storedTreatment && <YesterdayPrompt />}
      <CourseField workplaceId={workplace.id} courses={menu.courses} />
      <SegmentedField name="customerType" label="Customer" labels={CUSTOMER_TYPE_LABELS} />
      {menu.options.length > 0 && <OptionsField options={menu.options} />}
      {(isExtensionPaid(payTerms) || hasExtension) && (
        <TextField name="extensionMinutes" label="Extension" unit="minutes" placeholder="0" />
      )}
      {payTerms.payCycle === 'daily' && (
        <SegmentedField
          name="paymentMethod"
          label="Customer paid by"
          labels={PAYMENT_METHOD_LABELS}
        />
      )}
      <TextField name="note" label="Note" placeholder="Optional" />
      <WorkplaceField onChange={treatmentForm.moveMenuChoices} />
      <MoreFields />
    </FormScreen>
  );
}
