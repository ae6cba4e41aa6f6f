import { useTheme } from '../../hooks/useTheme';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';

/** A day or a month in a picker. `isCurrent` outlines today, or the month of today. */
export default function PickerCell({ text, label, color, isSelected, isCurrent, ...props }) {
  const { tw } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      style={tw.style(
        'items-center justify-center rounded-field',
        isSelected && 'bg-primary',
        isCurrent && !isSelected && 'border border-accent',
      )}
      {...props}
    >
      <AppText
        variant={isSelected || isCurrent ? 'strong' : 'body'}
        color={isSelected ? 'onPrimary' : color}
        isCompact
      >
        {text}
      </AppText>
    </Touchable>
  );
}
