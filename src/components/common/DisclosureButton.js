import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { joinAccessibilityLabel } from '../../utils/formatText';
import AppText from './AppText';
import Caption from './Caption';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  row: { textVariant: 'body', color: 'text' },
  text: { textVariant: 'strong', color: 'accent' },
};

/** The row that opens and closes detail. Disclosure adds the state and the content. */
export default function DisclosureButton({ title, caption, variant = 'row', isOpen, onPress }) {
  const { tw } = useTheme();
  const { textVariant, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={joinAccessibilityLabel(title, caption)}
      aria-expanded={isOpen}
      onPress={onPress}
      style={tw`flex-row items-center gap-3 py-3`}
    >
      <View style={tw`flex-1`}>
        <AppText variant={textVariant} color={color}>
          {title}
        </AppText>
        {Boolean(caption) && <Caption>{caption}</Caption>}
      </View>
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color={color} />
    </Touchable>
  );
}
