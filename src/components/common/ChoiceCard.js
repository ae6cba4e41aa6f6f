import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { joinAccessibilityLabel } from '../../utils/formatText';
import AppText from './AppText';
import Caption from './Caption';
import Icon from './Icon';
import IconTile from './IconTile';
import Touchable from './Touchable';

export default function ChoiceCard({ icon, title, caption, isSelected, onPress }) {
  const { tw } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinAccessibilityLabel(title, caption)}
      onPress={onPress}
      style={tw.style(
        'grow rounded-button border px-3 py-2.5',
        isSelected ? 'border-accent bg-tintLight' : 'border-border bg-surface',
      )}
    >
      {icon && (
        <View style={tw`mb-2 mt-0.5`}>
          <IconTile icon={icon} tone={isSelected ? 'selected' : 'accent'} />
        </View>
      )}
      <AppText variant="strong" color={isSelected ? 'accent' : 'text'} style={!icon && tw`pr-4`}>
        {title}
      </AppText>
      {caption && <Caption>{caption}</Caption>}
      {isSelected && (
        <View style={tw`absolute right-2 top-2`}>
          <Icon name="checkmark-circle" />
        </View>
      )}
    </Touchable>
  );
}
