import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import AppText from '../common/AppText';
import WorkplaceMarker from '../workplace/WorkplaceMarker';

/** Screen readers skip it, because each cell's label names its workplaces. */
export default function WorkplaceLegend({ workplaces }) {
  const { tw } = useTheme();
  return (
    <View aria-hidden style={tw`flex-row flex-wrap justify-center gap-x-3 gap-y-0.5 p-1.5`}>
      {workplaces.map((workplace) => (
        <View key={workplace.id} style={tw`max-w-full flex-row items-center gap-1`}>
          <WorkplaceMarker workplace={workplace} size={8} />
          <AppText variant="small" color="muted" isCompact style={tw`shrink`}>
            {workplace.name}
          </AppText>
        </View>
      ))}
    </View>
  );
}
