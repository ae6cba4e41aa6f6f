import { View } from 'react-native';

import BackupReminder from '../../components/calendar/BackupReminder';
import CalendarCard from '../../components/calendar/CalendarCard';
import TierProgressCard from '../../components/calendar/TierProgressCard';
import TodayBar from '../../components/calendar/TodayBar';
import WorkplaceSwitcher from '../../components/calendar/WorkplaceSwitcher';
import AmountVisibilityButton from '../../components/common/AmountVisibilityButton';
import EmptyCard from '../../components/common/EmptyCard';
import IconButton from '../../components/common/IconButton';
import ListCard from '../../components/common/ListCard';
import ListRow from '../../components/common/ListRow';
import HeaderBar from '../../components/layout/HeaderBar';
import Hero from '../../components/layout/Hero';
import HeroFigure from '../../components/layout/HeroFigure';
import Screen from '../../components/layout/Screen';
import PayoutNotice from '../../components/payout/PayoutNotice';
import { getMonth } from '../../domain/dates';
import { getActiveWorkplace } from '../../domain/edits/workplaces';
import { calculateTotals } from '../../domain/pay/totals';
import { checkPayout } from '../../domain/reports/payoutCheck';
import { useAppData, useToday } from '../../hooks/useAppStore';
import { useSelectedMonth } from '../../hooks/useSelectedMonth';
import { useTheme } from '../../hooks/useTheme';
import { formatMonthName } from '../../utils/formatDate';

export default function CalendarScreen({ navigation }) {
  const { tw } = useTheme();
  const appData = useAppData();
  const workplace = getActiveWorkplace(appData);
  const workplaceId = workplace.id;
  const today = useToday(workplace);
  const [month, selectMonth] = useSelectedMonth(today);

  const scope = { period: month, workplaceId };
  const totals = calculateTotals(appData, scope);
  const payoutCheck = checkPayout(appData, scope);

  const header = (
    <HeaderBar style={tw`pr-1.5`}>
      <WorkplaceSwitcher workplace={workplace} />
      <View style={tw`flex-row`}>
        <IconButton
          icon="search-outline"
          label="Search records"
          color="onPrimary"
          onPress={() => navigation.navigate('Records')}
        />
        <AmountVisibilityButton />
      </View>
    </HeaderBar>
  );

  const hero = (
    <Hero isOverlapped>
      <View style={tw`flex-row items-end gap-3`}>
        <HeroFigure
          label={`${formatMonthName(month)} take-home`}
          amountYen={totals.takeHomeYen}
          style={tw`flex-1`}
        />
        <HeroFigure
          label="Sales"
          variant="title"
          amountYen={totals.salesYen}
          style={tw`max-w-2/5 items-end pb-1.5`}
        />
      </View>
    </Hero>
  );

  return (
    <Screen
      header={header}
      hero={hero}
      footer={<TodayBar workplaceId={workplaceId} today={today} />}
    >
      <BackupReminder />
      <CalendarCard scope={scope} today={today} onMonthChange={selectMonth} />
      {payoutCheck && payoutCheck.differenceYen !== 0 && <PayoutNotice payoutCheck={payoutCheck} />}
      {totals.treatmentCount === 0 && (
        <EmptyCard message="No treatments yet — tap a day to add one." />
      )}
      {workplace.hasReviewedRates === false && (
        <ListCard>
          <ListRow
            icon="calculator-outline"
            tone="warning"
            title="Check these rates against your salon’s"
            onPress={() => navigation.navigate('WorkplaceEditor', { workplaceId })}
          />
        </ListCard>
      )}
      {month === getMonth(today) && <TierProgressCard scope={scope} />}
    </Screen>
  );
}
