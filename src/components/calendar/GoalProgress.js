import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { describeGoalProgress } from '../../presenters/goal';
import { joinAccessibilityLabel } from '../../utils/formatText';
import Caption from '../common/Caption';
import LabelledGroup from '../common/LabelledGroup';
import Touchable from '../common/Touchable';

/**
 * Shows a result of calculateGoalProgress, and is a control when it has `onPress`. While amounts are
 * hidden it renders nothing, since the bar alone would tell how the month is going.
 */
export default function GoalProgress({ progress, onPress }) {
  const { tw } = useTheme();
  const { areAmountsHidden, formatYen, formatSpokenYen } = useYenFormatter();
  if (areAmountsHidden) return null;

  const { progressPct, pacePct } = progress;
  const { progressText, remainderText } = describeGoalProgress(progress, formatYen);
  const label = joinAccessibilityLabel(
    ...Object.values(describeGoalProgress(progress, formatSpokenYen)),
  );
  const content = (
    <>
      <View style={tw`mb-1.5 h-2 rounded-full bg-headerRule`}>
        <View
          style={[
            tw`h-full rounded-full bg-headerProgress`,
            { width: `${Math.min(100, progressPct)}%` },
          ]}
        />
        {pacePct !== null && (
          <View
            style={[
              tw`absolute -top-1 -ml-0.5 h-4 w-0.5 rounded-full bg-onPrimary`,
              { left: `${pacePct}%` },
            ]}
          />
        )}
      </View>
      <View style={tw`flex-row flex-wrap justify-between gap-x-2`}>
        <Caption color="headerLabel" isCompact>
          {progressText}
        </Caption>
        <Caption color="headerLabel" isCompact>
          {remainderText}
        </Caption>
      </View>
    </>
  );

  if (!onPress) return <LabelledGroup label={label}>{content}</LabelledGroup>;
  return (
    <Touchable
      aria-label={label}
      accessibilityHint="Changes the goal"
      onPress={onPress}
      style={tw`-my-1.5 py-1.5`}
    >
      {content}
    </Touchable>
  );
}
