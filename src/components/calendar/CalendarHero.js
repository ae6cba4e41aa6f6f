import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { getMonth } from '../../domain/dates';
import { getGoalYen } from '../../domain/edits/goals';
import { useAppData } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { formatMonthName } from '../../utils/formatDate';
import Caption from '../common/Caption';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import Hero from '../layout/Hero';
import HeroFigure from '../layout/HeroFigure';
import DatedAheadNote from '../reports/DatedAheadNote';
import { useCalendarMonth } from './CalendarMonthContext';
import GoalProgress from './GoalProgress';

/** Sits in the corner above Sales, so that an unset goal takes no room. */
function SetGoalButton({ onPress }) {
  const { tw } = useTheme();
  return (
    <Touchable aria-label="Set a goal" onPress={onPress} style={tw`absolute right-5 top-0`}>
      <View style={tw`flex-row items-center gap-1 pt-1`}>
        <Icon name="flag-outline" size={14} color="headerHighlight" />
        <Caption color="headerHighlight" isCompact>
          Set a goal
        </Caption>
      </View>
    </Touchable>
  );
}

export default function CalendarHero() {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const appData = useAppData();
  const { scope, today, totals, datedAheadYen } = useCalendarMonth();
  const month = scope.period;
  const currentMonth = getMonth(today);
  // With a current goal every month has a bar, so that the arrows below it stay under the finger.
  const hasGoalBar = [month, currentMonth].some((period) => getGoalYen(appData, period) !== null);
  // A past month keeps its goal, and a later one inherits the current month's.
  const isGoalEditable = month === currentMonth;
  const openGoalForm = () => navigation.navigate('GoalForm', { startMonth: currentMonth });

  return (
    <Hero isOverlapped>
      <View style={tw`min-h-17 flex-row items-end gap-3`}>
        <HeroFigure
          label={`${formatMonthName(month)} take-home`}
          amountYen={totals.takeHomeYen}
          style={tw`flex-1`}
        />
        <HeroFigure
          label="Sales"
          variant="title"
          amountYen={totals.salesYen}
          style={tw`max-w-2/5 items-end pb-0.5`}
        />
      </View>
      <DatedAheadNote amountYen={datedAheadYen} />
      {hasGoalBar && (
        <GoalProgress
          scope={scope}
          today={today}
          onPress={isGoalEditable ? openGoalForm : undefined}
        />
      )}
      {!hasGoalBar && isGoalEditable && <SetGoalButton onPress={openGoalForm} />}
    </Hero>
  );
}
