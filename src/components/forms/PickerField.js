import { useTheme } from '../../hooks/useTheme';
import { joinAccessibilityLabel } from '../../utils/formatText';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import Field from './Field';

/** Looks like a text input, shows `valueText`, and opens a picker. A hidden label is still spoken. */
export default function PickerField({
  label,
  isLabelHidden,
  valueText,
  icon = 'chevron-down',
  hint,
  errorMessage,
  onPress,
}) {
  const { tw } = useTheme();
  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} errorMessage={errorMessage}>
      <Touchable
        aria-label={joinAccessibilityLabel(label, valueText)}
        onPress={onPress}
        style={tw.style(
          'min-h-12 flex-row items-center gap-1 rounded-field bg-surface px-3 py-2',
          errorMessage ? 'border-2 border-danger' : 'border border-border',
        )}
      >
        <AppText variant="input" style={tw`flex-1`}>
          {valueText}
        </AppText>
        <Icon name={icon} size={18} color="muted" />
      </Touchable>
    </Field>
  );
}
