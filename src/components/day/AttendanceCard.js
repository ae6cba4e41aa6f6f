import { isAttendancePaid } from '../../domain/pay/dayRules';
import { getPayTermsForDate } from '../../domain/pay/payTermsHistory';
import { useActions, useAppData } from '../../hooks/useAppStore';
import ListCard from '../common/ListCard';
import SwitchRow from '../common/SwitchRow';

/** For a `day` with no treatment. It shows nothing unless a guarantee or an allowance applies. */
export default function AttendanceCard({ day }) {
  const appData = useAppData();
  const { deleteAttendance, saveAttendance } = useActions();
  if (!day.attendance && !isAttendancePaid(getPayTermsForDate(appData, day))) return null;
  return (
    <ListCard>
      <SwitchRow
        icon="time-outline"
        title="I worked, no customers"
        caption="Counts your guarantee and allowance"
        isOn={Boolean(day.attendance)}
        onChange={(isOn) => (isOn ? saveAttendance(day) : deleteAttendance(day))}
      />
    </ListCard>
  );
}
