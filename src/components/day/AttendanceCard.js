import { isAttendancePaid } from '../../domain/pay/dayRules';
import { getPayTermsForDate } from '../../domain/pay/payTerms';
import { useActions, useAppData, useAppStore } from '../../hooks/useAppStore';
import ListCard from '../common/ListCard';
import SwitchRow from '../common/SwitchRow';

/** For a `day` with no treatment. It shows nothing unless a guarantee or an allowance applies. */
export default function AttendanceCard({ day }) {
  const appData = useAppData();
  const now = useAppStore((state) => state.now);
  const { addAttendance, deleteAttendance } = useActions();
  if (!day.attendance && !isAttendancePaid(getPayTermsForDate(appData, day, now))) return null;
  return (
    <ListCard>
      <SwitchRow
        icon="time-outline"
        title="I worked, no customers"
        caption="Counts your guarantee and allowance"
        isOn={Boolean(day.attendance)}
        onChange={(isOn) => (isOn ? addAttendance(day) : deleteAttendance(day))}
      />
    </ListCard>
  );
}
