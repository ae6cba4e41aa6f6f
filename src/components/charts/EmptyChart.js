import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { EMPTY_PERIOD_MESSAGE } from '../../presenters/messages';
import AppText from '../common/AppText';
import Caption from '../common/Caption';
import IconTile from '../common/IconTile';

export default function EmptyChart() {
  const { tw } = useTheme();
  return (
    <View style={tw`min-h-30 items-center justify-center gap-1 px-4 pb-3`}>
      <IconTile icon="stats-chart-outline" size={48} />
      <AppText variant="strong" style={tw`mt-1 text-center`}>
        {EMPTY_PERIOD_MESSAGE}
      </AppText>
      <Caption style={tw`text-center`}>What you log on the calendar shows up here.</Caption>
    </View>
  );
}
