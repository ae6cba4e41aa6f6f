import { View } from 'react-native';

import { isPayableDay } from '../../domain/pay/days';
import { useTheme } from '../../hooks/useTheme';
import { formatQuantity } from '../../utils/formatText';
import AppText from '../common/AppText';
import Disclosure from '../common/Disclosure';
import EmptyCard from '../common/EmptyCard';
import ListCard from '../common/ListCard';
import AttendanceCard from './AttendanceCard';
import DayLedger from './DayLedger';
import ExpenseRow from './ExpenseRow';
import PayItemRow from './PayItemRow';
import SettlementCard from './SettlementCard';
import ShiftButton from './ShiftButton';
import TreatmentRow from './TreatmentRow';

/** One workplace's records, shift, settlement and totals. `section` is from buildDayOverview. */
export default function WorkplaceDay({ section: { day, settlement }, canAddRecords }) {
  const { tw } = useTheme();
  const { treatments, payItems, expenses } = day;
  const hasTreatments = treatments.length > 0;
  return (
    <>
      <View style={tw`flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 px-0.5`}>
        <AppText role="heading" variant="title">
          {hasTreatments ? formatQuantity(treatments.length, 'treatment') : 'Treatments'}
        </AppText>
        {canAddRecords && <ShiftButton day={day} />}
      </View>
      {hasTreatments ? (
        <ListCard>
          {treatments.map((treatment) => (
            <TreatmentRow key={treatment.id} treatment={treatment} />
          ))}
        </ListCard>
      ) : (
        <EmptyCard message="No treatments on this day." />
      )}
      {!hasTreatments && canAddRecords && <AttendanceCard day={day} />}
      {payItems.length + expenses.length > 0 && (
        <ListCard>
          {payItems.map((payItem) => (
            <PayItemRow key={payItem.id} payItem={payItem} />
          ))}
          {expenses.map((expense) => (
            <ExpenseRow key={expense.id} expense={expense} />
          ))}
        </ListCard>
      )}
      {settlement && <SettlementCard day={day} settlement={settlement} />}
      {isPayableDay(day) && (
        <Disclosure title="How it adds up">
          <DayLedger day={day} />
        </Disclosure>
      )}
    </>
  );
}
