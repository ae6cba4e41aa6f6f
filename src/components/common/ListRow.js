import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { joinAccessibilityLabel } from '../../utils/formatText';
import AppText from './AppText';
import Badge from './Badge';
import Caption from './Caption';
import Icon from './Icon';
import IconTile from './IconTile';
import Touchable from './Touchable';

/** A row of a list. With `onPress` it is a control, and ends in a chevron unless `trailing` is set. */
export default function ListRow({
  icon,
  tone,
  title,
  badge,
  caption,
  trailing,
  onPress,
  ...props
}) {
  const { tw } = useTheme();
  const rowStyle = tw`flex-row items-center gap-3 py-3`;
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={tw`flex-1`}>
        <View style={tw`flex-row flex-wrap items-center gap-x-2`}>
          <AppText
            variant="strong"
            color={tone === 'danger' ? 'danger' : 'text'}
            style={tw`shrink`}
          >
            {title}
          </AppText>
          {badge && <Badge {...badge} />}
        </View>
        {Boolean(caption) && <Caption>{caption}</Caption>}
      </View>
      {trailing}
    </>
  );

  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable
      aria-label={joinAccessibilityLabel(title, badge?.label, caption)}
      onPress={onPress}
      style={rowStyle}
      {...props}
    >
      {content}
      {trailing === undefined && <Icon name="chevron-forward" size={18} color="muted" />}
    </Touchable>
  );
}
