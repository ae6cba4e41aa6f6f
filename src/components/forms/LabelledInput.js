import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { TEXT_VARIANTS } from '../../theme/typography';
import AppText from '../common/AppText';
import Caption from '../common/Caption';
import Field from './Field';

function getBorderClasses({ isInvalid, isFocused }) {
  if (isInvalid) return 'border-2 border-danger px-[11px]';
  return isFocused ? 'border-2 border-accent px-[11px]' : 'border border-border px-3';
}

/**
 * A text input that never rewrites or truncates what is typed. `unfocusedValue` replaces `value`
 * while the input is not focused. Other props go to TextInput.
 */
export default function LabelledInput({
  label,
  hint,
  errorMessage,
  isInvalid = Boolean(errorMessage),
  prefix,
  suffix,
  value,
  unfocusedValue = value,
  onBlur,
  ...inputProps
}) {
  const { tw, colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function endEditing() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <View
        style={tw.style(
          'min-h-12 flex-row items-center gap-1 rounded-field bg-surface',
          getBorderClasses({ isInvalid, isFocused }),
        )}
      >
        {prefix && <AppText color="muted">{prefix}</AppText>}
        <TextInput
          aria-label={label}
          value={isFocused ? value : unfocusedValue}
          maxFontSizeMultiplier={TEXT_VARIANTS.input.maxScale}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          autoComplete="off"
          returnKeyType="done"
          style={[TEXT_VARIANTS.input.style, tw`min-h-11 min-w-0 flex-1 p-0 text-text`]}
          onFocus={() => setIsFocused(true)}
          onBlur={endEditing}
          {...inputProps}
        />
        {suffix && <Caption>{suffix}</Caption>}
      </View>
    </Field>
  );
}
