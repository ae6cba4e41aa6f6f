import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { listDaySummaryGroups } from '../../presenters/day/dayLines';
import { joinAccessibilityLabel } from '../../utils/formatText';
import Caption from '../common/Caption';
import LabelledGroup from '../common/LabelledGroup';

/** The line of totals under a day's take-home. When it is too wide, it wraps between its groups. */
export default function DaySummary({ totals }) {
  const { tw } = useTheme();
  const { formatSpokenYen, formatYen } = useYenFormatter();
  const rowStyle = tw`max-w-full flex-row flex-wrap gap-x-3.5`;

  const renderLine = ({ label, amountYen }) => (
    <LabelledGroup key={label} label={joinAccessibilityLabel(label, formatSpokenYen(amountYen))}>
      <Caption color="headerLabel" isCompact>{`${label} ${formatYen(amountYen)}`}</Caption>
    </LabelledGroup>
  );

  return (
    <View style={[rowStyle, tw`-mt-1.5`]}>
      {listDaySummaryGroups(totals).map((lines, index) => (
        <View key={index} style={rowStyle}>
          {lines.map(renderLine)}
        </View>
      ))}
    </View>
  );
}
