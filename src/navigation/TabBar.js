import { Platform, View } from 'react-native';

import AppText from '../components/common/AppText';
import Icon from '../components/common/Icon';
import Touchable from '../components/common/Touchable';
import { useTheme } from '../hooks/useTheme';

const TAB_ICONS = { Calendar: 'calendar', Reports: 'stats-chart', Settings: 'settings' };

// VoiceOver has no trait for the tab role, so it would not announce a control.
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export default function TabBar({ state, navigation, insets }) {
  const { tw } = useTheme();
  return (
    <View
      role="tablist"
      style={[tw`flex-row border-t border-border bg-surface`, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'muted';
        return (
          <Touchable
            key={key}
            role={TAB_ROLE}
            aria-label={name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={tw`flex-1 items-center pb-1 pt-1.5`}
          >
            <View
              style={tw`h-8 w-13 items-center justify-center rounded-card bg-${isSelected ? 'tintLight' : 'surface'}`}
            >
              <Icon
                name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                size={22}
                color={color}
              />
            </View>
            <AppText variant={isSelected ? 'smallStrong' : 'small'} color={color} isCompact>
              {name}
            </AppText>
            <View
              style={tw`mt-0.5 h-[3px] w-6 rounded-full bg-${isSelected ? 'accent' : 'surface'}`}
            />
          </Touchable>
        );
      })}
    </View>
  );
}
