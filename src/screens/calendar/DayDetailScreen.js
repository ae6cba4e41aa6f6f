import { View } from 'react-native';

import AmountVisibilityButton from '../../components/common/AmountVisibilityButton';
import Button from '../../components/common/Button';
import ButtonRow from '../../components/common/ButtonRow';
import EmptyCard from '../../components/common/EmptyCard';
import ListCard from '../../components/common/ListCard';
import Notice from '../../components/common/Notice';
import Section from '../../components/common/Section';
import AddAgainSection from '../../components/day/AddAgainSection';
import AttendanceCard from '../../components/day/AttendanceCard';
import DayHero from '../../components/day/DayHero';
import DayPaySections from '../../components/day/DayPaySections';
import ExpenseRow from '../../components/day/ExpenseRow';
import TreatmentRow from '../../components/day/TreatmentRow';
import Screen from '../../components/layout/Screen';
import TitleHeader from '../../components/layout/TitleHeader';
import { getMaxRecordDate, getYear } from '../../domain/dates';
import { getDay } from '../../domain/pay/days';
import { useAppData, useAppStore, useToday, useWorkplace } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { buildLedger } from '../../presenters/ledger';
import { FUTURE_DATE_MESSAGE } from '../../presenters/messages';
import { formatLongDate } from '../../utils/formatDate';
import { joinCaption } from '../../utils/formatText';

export default function DayDetailScreen({ navigation, route }) {
  const { date } = route.params;
  const { tw } = useTheme();
  const appData = useAppData();
  const workplaceId = route.params.workplaceId ?? appData.meta.activeWorkplaceId;
  const workplace = useWorkplace(workplaceId);
  const isOtherYear = getYear(date) !== getYear(useToday(workplace));
  const canAddRecords = useAppStore((state) => date <= getMaxRecordDate(state.now));
  const scope = { period: date, workplaceId };
  const ledger = buildLedger(appData, scope);
  const day = getDay(appData, { workplaceId, date });
  const { treatments, expenses } = day;

  const header = (
    <TitleHeader
      title={formatLongDate(date)}
      subtitle={joinCaption(isOtherYear && getYear(date), workplace.name)}
      action={<AmountVisibilityButton />}
    />
  );

  const footer = canAddRecords ? (
    <ButtonRow>
      <Button
        variant="outline"
        icon="add"
        label="Expense"
        aria-label="Add expense"
        onPress={() => navigation.navigate('ExpenseForm', { workplaceId, date })}
      />
      <Button
        icon="add"
        label="Treatment"
        aria-label="Add treatment"
        onPress={() => navigation.navigate('TreatmentForm', { workplaceId, date })}
      />
    </ButtonRow>
  ) : (
    <Notice icon="information-circle-outline" message={FUTURE_DATE_MESSAGE} />
  );

  return (
    <Screen header={header} hero={<DayHero totals={ledger.totals} />} footer={footer}>
      <Section title="Treatments" count={treatments.length}>
        {treatments.length > 0 ? (
          <ListCard>
            {treatments.map((treatment) => (
              <TreatmentRow key={treatment.id} treatment={treatment} />
            ))}
          </ListCard>
        ) : (
          <EmptyCard message="No treatments on this day." />
        )}
        {treatments.length === 0 && canAddRecords && <AttendanceCard day={day} />}
      </Section>
      {expenses.length > 0 && (
        <Section title="Expenses" count={expenses.length}>
          <ListCard>
            {expenses.map((expense) => (
              <ExpenseRow key={expense.id} expense={expense} />
            ))}
          </ListCard>
        </Section>
      )}
      {canAddRecords && <AddAgainSection workplace={workplace} date={date} />}
      <DayPaySections scope={scope} ledger={ledger} />
      {/* Lets the last section scroll clear of the toast that a chip brings up. */}
      <View style={tw`h-12`} />
    </Screen>
  );
}
