import { joinAccessibilityLabel } from '../../utils/formatText';
import Chip from './Chip';

/** Shows a filter's `value` and opens its picker. `isActive` marks a filter that narrows the list. */
export default function FilterChip({ label, value, isActive, onPress }) {
  return (
    <Chip
      aria-label={joinAccessibilityLabel(label, value)}
      label={value}
      isSelected={isActive}
      hasMenu
      onPress={onPress}
    />
  );
}
