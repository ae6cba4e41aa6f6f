import { useYenFormatter } from '../../hooks/useYenFormatter';
import LabelledInput from './LabelledInput';
import { useFormField } from './useFormField';

const UNIT_PROPS = {
  yen: { inputMode: 'numeric', prefix: '¥' },
  percent: { inputMode: 'decimal', suffix: '%' },
  minutes: { inputMode: 'numeric', suffix: 'min' },
  count: { inputMode: 'numeric' },
};

/** A form's text input. `unit` selects the keypad and the unit sign of a number. */
export default function TextField({ name, unit, shouldShowError = true, ...props }) {
  const { value, setValue, errorMessage, validateField, attachInput } = useFormField(name);
  const { formatYenInput } = useYenFormatter();
  return (
    <LabelledInput
      ref={attachInput}
      value={value}
      unfocusedValue={unit === 'yen' ? formatYenInput(value) : value}
      isInvalid={Boolean(errorMessage)}
      errorMessage={shouldShowError ? errorMessage : undefined}
      onChangeText={setValue}
      onBlur={validateField}
      {...UNIT_PROPS[unit]}
      {...props}
    />
  );
}
