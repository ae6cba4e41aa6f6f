import FormScreen from '../../components/layout/FormScreen';
import ShiftFields from '../../components/shift/ShiftFields';
import { shiftFormSchema } from '../../components/shift/shiftFormSchema';
import { getDay } from '../../domain/pay/days';
import { suggestShift } from '../../domain/reports/suggestions/shifts';
import { useActions, useAppData, useWorkplace } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { useRevealRecord } from '../../hooks/useRevealRecord';
import { useScreenForm } from '../../hooks/useScreenForm';
import { formatLongDate } from '../../utils/formatDate';
import { joinCaption } from '../../utils/formatText';

/** Takes `{ workplaceId, date }`. Saving hours also marks the day as worked. */
export default function ShiftFormScreen({ navigation, route }) {
  const { workplaceId, date } = route.params;
  const appData = useAppData();
  const workplace = useWorkplace(workplaceId);
  const { removeShiftHours, saveAttendance } = useActions();
  const { showToast } = useOverlays();
  const revealRecord = useRevealRecord();
  const day = getDay(appData, { workplaceId, date });

  const screenForm = useScreenForm({
    getSchema: () => shiftFormSchema,
    getDefaultValues: () => suggestShift(appData, day),
    onSave(shift) {
      saveAttendance({ workplaceId, date, ...shift });
      revealRecord(day);
      navigation.goBack();
    },
  });

  function removeHours() {
    removeShiftHours(day);
    showToast({ message: 'Shift hours removed', canUndo: true });
    screenForm.exitForm();
  }

  return (
    <FormScreen
      screenForm={screenForm}
      title="Shift hours"
      subtitle={joinCaption(formatLongDate(date), workplace.name)}
      deleteAction={
        day.attendance?.startTime && { label: 'Remove shift hours', onPress: removeHours }
      }
    >
      <ShiftFields day={day} />
    </FormScreen>
  );
}
