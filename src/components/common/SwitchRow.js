import { Switch, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { joinAccessibilityLabel } from '../../utils/formatText';
import ListRow from './ListRow';

// The row's text extends the touch target. For a screen reader, the switch is the only control.
const TOUCH_ONLY_PROPS = {
  accessible: false,
  focusable: false,
  role: undefined,
  'aria-label': undefined,
};

export default function SwitchRow({ isOn, onChange, ...rowProps }) {
  const { tw, colors } = useTheme();
  return (
    <View style={tw`flex-row items-center gap-3`}>
      <View style={tw`flex-1`}>
        <ListRow
          trailing={null}
          onPress={() => onChange(!isOn)}
          {...TOUCH_ONLY_PROPS}
          {...rowProps}
        />
      </View>
      <Switch
        testID="switch"
        accessibilityLabel={joinAccessibilityLabel(rowProps.title, rowProps.caption)}
        value={isOn}
        trackColor={{ true: colors.primary, false: colors.switchTrack }}
        thumbColor={colors.onPrimary}
        ios_backgroundColor={colors.switchTrack}
        // On iOS the default is alignSelf: 'flex-start'.
        style={tw`self-center`}
        onValueChange={onChange}
      />
    </View>
  );
}
