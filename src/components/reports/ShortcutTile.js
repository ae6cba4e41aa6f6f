import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { joinAccessibilityLabel } from '../../utils/formatText';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

/** A compact card that opens a screen. `leading` is the icon or marker before its title. */
export default function ShortcutTile({
  leading,
  title,
  caption,
  captionColor = 'muted',
  ...props
}) {
  const { tw } = useTheme();
  return (
    <Touchable
      aria-label={joinAccessibilityLabel(title, caption)}
      style={tw`grow rounded-card border border-border bg-surface px-2.5 py-2`}
      {...props}
    >
      <View style={tw`flex-row items-center gap-1`}>
        {leading}
        <AppText variant="label" color="accent" numberOfLines={1} style={tw`flex-1`}>
          {title}
        </AppText>
      </View>
      <View style={tw`flex-row items-center`}>
        <AppText variant="small" color={captionColor} style={tw`flex-1`}>
          {caption}
        </AppText>
        <Icon name="chevron-forward" size={14} color="muted" />
      </View>
    </Touchable>
  );
}
