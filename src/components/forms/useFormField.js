import { useController, useFormContext } from 'react-hook-form';

/** Binds a control to field `name` of the enclosing form. A change clears the field's error. */
export function useFormField(name) {
  const { clearErrors } = useFormContext();
  const { field, fieldState } = useController({ name });

  function setValue(value) {
    field.onChange(value);
    if (fieldState.error) clearErrors(name);
  }

  return {
    value: field.value,
    setValue,
    errorMessage: fieldState.error?.message,
    validateField: field.onBlur,
    attachInput: field.ref,
  };
}
