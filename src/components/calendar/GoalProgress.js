import { calculateGoalProgress } from '../../domain/reports/calendar/goalProgress';
import { useAppData } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { describeGoalProgress } from '../../presenters/calendar/goal';
import { formatMonthName } from '../../utils/formatDate';
import { joinAccessibilityLabel } from '../../utils/formatText';
import LabelledGroup from '../common/LabelledGroup';
import Touchable from '../common/Touchable';
import GoalBar from './GoalBar';

/**
 * The progress of the month of `scope`, which is a control when it has `onPress`. While amounts are
 * hidden it renders nothing, since the bar alone would tell how the month is going.
 */
export default function GoalProgress({ scope, today, onPress }) {
  const { tw } = useTheme();
  const appData = useAppData();
  const { areAmountsHidden, formatYen, formatSpokenYen } = useYenFormatter();
  if (areAmountsHidden) return null;

  const progress = calculateGoalProgress(appData, scope, today);
  if (!progress) return <GoalBar startText={`No goal for ${formatMonthName(scope.period)}`} />;

  const { progressText, remainderText } = describeGoalProgress(progress, formatYen);
  const label = joinAccessibilityLabel(
    ...Object.values(describeGoalProgress(progress, formatSpokenYen)),
  );
  const bar = (
    <GoalBar
      progressPct={progress.progressPct}
      pacePct={progress.pacePct}
      startText={progressText}
      endText={remainderText}
    />
  );

  if (!onPress) return <LabelledGroup label={label}>{bar}</LabelledGroup>;
  return (
    <Touchable
      aria-label={label}
      accessibilityHint="Changes the goal"
      onPress={onPress}
      style={tw`-my-1.5 py-1.5`}
    >
      {bar}
    </Touchable>
  );
}
