import { useTheme } from '../../hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  row: { textVariant: 'body', color: 'text' },
  text: { textVariant: 'strong', color: 'accent' },
};

/** The row that opens and closes detail. Disclosure adds the state and the content. */
export default function DisclosureButton({ title, variant = 'row', isOpen, onPress }) {
  const { tw } = useTheme();
  const { textVariant, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={title}
      aria-expanded={isOpen}
      onPress={onPress}
      style={tw`flex-row items-center gap-3 py-3`}
    >
      <AppText variant={textVariant} color={color} style={tw`flex-1`}>
        {title}
      </AppText>
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color={color} />
    </Touchable>
  );
}
