import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '../../hooks/useTheme';

/** A decorative icon. The control around it carries the accessibility label. */
export default function Icon({ name, size = 20, color = 'accent' }) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
