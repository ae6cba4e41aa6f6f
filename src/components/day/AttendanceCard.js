import { isAttendancePaid } from '../../domain/pay/dayRules';
import { getPayTermsForDate } from '../../domain/pay/payTermsHistory';
import { useActions, useAppData } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { useRevealRecord } from '../../hooks/useRevealRecord';
import ListCard from '../common/ListCard';
import SwitchRow from '../common/SwitchRow';

/** For a `day` with no treatment. While off, it shows only where a guarantee or an allowance applies. */
export default function AttendanceCard({ day }) {
  const appData = useAppData();
  const { deleteAttendance, saveAttendance } = useActions();
  const { blockTouches, showToast } = useOverlays();
  const revealRecord = useRevealRecord();
  const isPaid = isAttendancePaid(getPayTermsForDate(appData, day));
  if (!day.attendance && !isPaid) return null;

  function setAttendance(isWorked) {
    blockTouches();
    if (isWorked) {
      saveAttendance(day);
      revealRecord(day);
    } else {
      deleteAttendance(day);
      if (day.attendance.startTime) showToast({ message: 'Shift hours removed', canUndo: true });
    }
  }

  return (
    <ListCard>
      <SwitchRow
        icon="time-outline"
        title="I worked, no customers"
        caption={isPaid ? 'Earns your guarantee or allowance' : 'Counts as a day worked'}
        isOn={Boolean(day.attendance)}
        onChange={setAttendance}
      />
    </ListCard>
  );
}
