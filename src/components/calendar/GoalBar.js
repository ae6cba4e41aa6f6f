import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import Caption from '../common/Caption';

/** A bar in the hero with a mark at `pacePct`, above a text at each end. */
export default function GoalBar({ progressPct = 0, pacePct = null, startText, endText }) {
  const { tw } = useTheme();
  const fillStyle = { width: `${Math.min(100, progressPct)}%` };
  return (
    <View style={tw`gap-1.5`}>
      <View style={tw`h-2 rounded-full bg-headerRule`}>
        <View style={[tw`h-full rounded-full bg-headerProgress`, fillStyle]} />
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
          {startText}
        </Caption>
        {endText && (
          <Caption color="headerLabel" isCompact>
            {endText}
          </Caption>
        )}
      </View>
    </View>
  );
}
