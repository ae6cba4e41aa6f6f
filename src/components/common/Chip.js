import { useTheme } from '../../hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** With `hasMenu` it ends in a caret, and shows no tick when selected. */
export default function Chip({ label, icon, isSelected, hasMenu, ...props }) {
  const { tw } = useTheme();
  const color = isSelected ? 'accent' : 'text';
  const visibleIcon = isSelected && !hasMenu ? 'checkmark' : icon;
  return (
    <Touchable
      aria-label={label}
      style={tw.style(
        'max-w-72 flex-row items-center gap-1 rounded-sheet border px-3.5 py-2',
        isSelected ? 'border-accent bg-tintLight' : 'border-border bg-surface',
      )}
      {...props}
    >
      {visibleIcon && <Icon name={visibleIcon} size={16} color={color} />}
      <AppText variant={isSelected ? 'strong' : 'body'} color={color} style={tw`shrink`}>
        {label}
      </AppText>
      {hasMenu && <Icon name="caret-down" size={12} color={color} />}
    </Touchable>
  );
}
