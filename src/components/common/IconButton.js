import { useTheme } from '../../hooks/useTheme';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({ icon, label, color = 'text', size = 22, style, ...props }) {
  const { tw } = useTheme();
  return (
    <Touchable aria-label={label} style={[tw`w-11 items-center justify-center`, style]} {...props}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}
