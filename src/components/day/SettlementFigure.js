import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { joinAccessibilityLabel } from '../../utils/formatText';
import Amount from '../common/Amount';
import Caption from '../common/Caption';
import LabelledGroup from '../common/LabelledGroup';
import WorkplaceMarker from '../workplace/WorkplaceMarker';

/** A settlement's headline in the hero. `workplace` is given only when the day shows several. */
export default function SettlementFigure({ headline: { label, amountYen }, workplace }) {
  const { tw } = useTheme();
  const { formatSpokenYen } = useYenFormatter();
  return (
    <LabelledGroup
      label={joinAccessibilityLabel(workplace?.name, label, formatSpokenYen(amountYen))}
      style={tw`items-end`}
    >
      <View style={tw`max-w-full flex-row items-center gap-1`}>
        {workplace && (
          <View style={tw`rounded-full bg-surface p-1`}>
            <WorkplaceMarker workplace={workplace} size={8} />
          </View>
        )}
        <Caption color="headerLabel" isCompact style={tw`shrink text-right`}>
          {label}
        </Caption>
      </View>
      <Amount amountYen={amountYen} variant="subheading" color="headerHighlight" isCompact />
    </LabelledGroup>
  );
}
