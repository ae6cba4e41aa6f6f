import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { joinAccessibilityLabel } from '../../utils/formatText';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

/** A compact card that opens a screen. `leading` is the icon or marker before its title. */
export default function ShortcutTile({ leading, title, caption, warning, style, ...props }) {
  const { tw } = useTheme();
  return (
    <Touchable
      aria-label={joinAccessibilityLabel(title, caption, warning)}
      style={[tw`grow rounded-card border border-tintStrong bg-tintLight py-2 pl-2.5 pr-1`, style]}
      {...props}
    >
      <View style={tw`flex-row items-center gap-1`}>
        {leading}
        <AppText variant="label" color="accent" style={tw`-mr-1 flex-1`}>
          {title}
        </AppText>
        <Icon name="chevron-forward" size={14} color="muted" />
      </View>
      {caption && (
        <AppText variant="small" color="muted" numberOfLines={1}>
          {caption}
        </AppText>
      )}
      {warning && (
        <AppText variant="smallStrong" color="warning">
          {warning}
        </AppText>
      )}
    </Touchable>
  );
}
